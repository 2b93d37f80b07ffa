/** Resolves once what has been rendered is on screen. */
export const afterFrame = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

// Safari has no idle callbacks.
const nextIdle = () =>
  new Promise((resolve) => (globalThis.requestIdleCallback ?? setTimeout)(resolve));

/** Runs steps in turn, each when the app has nothing else to do. Returns what stops them. */
export function whenIdle(steps: (() => unknown)[]): () => void {
  let stopped = false;
  void (async () => {
    for (const step of steps) {
      await nextIdle();
      if (stopped) return;
      await step();
    }
  })();
  return () => void (stopped = true);
}
