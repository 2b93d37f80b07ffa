export const printAsync = jest.fn();
