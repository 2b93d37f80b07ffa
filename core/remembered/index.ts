/** Keeps the results of a slow, pure function for up to `limit` different inputs. */
export function remembered<Input, Result>(
  limit: number,
  compute: (input: Input) => Result,
  keyOf: (input: Input) => string = (input) =>
    typeof input === 'string' ? input : JSON.stringify(input),
) {
  const results = new Map<string, Result>();
  return (input: Input): Result => {
    const key = keyOf(input);
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size >= limit) results.clear();
    const result = compute(input);
    results.set(key, result);
    return result;
  };
}
