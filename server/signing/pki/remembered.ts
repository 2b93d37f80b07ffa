/** Keeps the results of a slow, pure function for up to `limit` different inputs. */
export function remembered<Input, Result>(
  limit: number,
  compute: (input: Input) => Result,
  keyOf: (input: Input) => string = JSON.stringify,
) {
  const results = new Map<string, Result>();
  return (input: Input): Result => {
    const key = keyOf(input);
    const result = results.get(key) ?? compute(input);
    results.delete(key);
    results.set(key, result);
    const [leastRecent = key] = results.keys();
    if (results.size > limit) results.delete(leastRecent);
    return result;
  };
}
