export const speak = jest.fn();
export const stop = jest.fn();
