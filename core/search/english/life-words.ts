export const LIFE_WORDS = '';
