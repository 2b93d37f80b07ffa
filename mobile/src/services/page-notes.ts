// A phone keeps its screens alive under a link, so there is nothing to note for the way back.
export const notePage: (path: string, note: unknown) => void = () => {};
export const takeReturnNote: <Note>(path: string) => Note | undefined = () => undefined;
