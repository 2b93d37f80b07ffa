const CAPACITY = 5000;

/** Caches a reading of text: a person's reports repeat the same few names and units for years. */
export function remembered<T extends object>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let reading = known.get(text);
    if (!reading) {
      if (known.size >= CAPACITY) known.clear();
      reading = read(text);
      known.set(text, reading);
    }
    return reading;
  };
}
