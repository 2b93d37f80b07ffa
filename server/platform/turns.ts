/** Returns a function that runs the tasks of one key one after another, within this process. */
export function takingTurns() {
  const lastOf = new Map<string, Promise<unknown>>();
  return async <Result>(key: string, task: () => Promise<Result>): Promise<Result> => {
    const turn = lastOf.get(key)?.then(task, task) ?? task();
    lastOf.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastOf.get(key) === turn) lastOf.delete(key);
    }
  };
}
