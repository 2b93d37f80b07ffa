export { dateLocale, readDay } from './cell-date';
export { cleanText, isFormulaError, isPlaceholder, oneLine, plainWords } from './cell-text';
export { hasMarkup } from './html';
export { decodeText, isWorkbook, readSheets, writeSheet } from './files';
export { isBlank, SHEET_LIMITS, SheetError, TOO_MANY_COLUMNS } from './sheet';
export type { Cell, Sheet } from './sheet';
