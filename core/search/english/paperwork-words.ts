export const PAPERWORK_WORDS = '';
