import writeWorkbook from 'write-excel-file/node';
import { isError, readCatalogBytes, type CatalogFile, type ReadOptions } from '../files';

export const read = (content: string | Uint8Array, options: Partial<ReadOptions> = {}) =>
  readCatalogBytes(Buffer.from(content), { locale: 'en', ...options });

export const errorsOf = ({ problems }: CatalogFile) => problems.filter(isError);

export const workbook = (sheets: Record<string, (string | number | Date | null)[][]>) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
