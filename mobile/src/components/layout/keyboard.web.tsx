// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider, Fragment as KeyboardRoom } from 'react';

export const useKeyboardOpen = (): boolean => false;
