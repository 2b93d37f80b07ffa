/** Runs an `import()` of the app's own code. A phone has all of it at hand. */
export const loadCode = <Code>(load: () => Promise<Code>): Promise<Code> => load();
