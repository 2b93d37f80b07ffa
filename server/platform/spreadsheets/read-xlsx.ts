import { MB } from '@govproc/core/limits';
import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { joinLongCells } from './long-cells';
import { SHEET_LIMITS, SheetError, TOO_MANY_CELLS, type Cell, type Sheet } from './sheet';

const isXml = ({ name }: UnzipFileInfo) => /\.(?:xml|rels)$/.test(name);

/** fflate never unpacks past the size that an entry declares, so the declared sizes bound memory. */
function checkUnpackedSize(bytes: Uint8Array) {
  let total = 0;
  unzipSync(bytes, {
    filter(entry) {
      if (entry.size > entry.originalSize * 1.1 + 1024)
        throw new Error('an entry has a false size');
      if (isXml(entry)) total += entry.originalSize;
      return false;
    },
  });
  if (total > SHEET_LIMITS.unpackedMB * MB) {
    throw new SheetError(
      'too_large',
      `The workbook unpacks to more than ${SHEET_LIMITS.unpackedMB} MB`,
    );
  }
}

const bufferOf = (part: Uint8Array) => Buffer.from(part.buffer, part.byteOffset, part.length);

/** The reader fills in every cell up to the farthest one, however few of them hold anything. */
function cellsSpanned(part: Uint8Array): number {
  const xml = bufferOf(part).toString('latin1');
  let [rows, columns] = [0, 1];
  const places =
    /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,500}\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;
  for (const [tag, letters = '', row] of xml.matchAll(places)) {
    rows = Math.max(rows, Number(row));
    if (tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    columns = Math.max(columns, column);
  }
  return rows <= SHEET_LIMITS.rows && columns <= SHEET_LIMITS.columns ? rows * columns : Infinity;
}

/** The reader takes a formula's error, such as `#REF!`, for an empty cell. */
function withErrorsAsText(part: Uint8Array<ArrayBuffer>) {
  if (!bufferOf(part).includes(' t="e"')) return part;
  const xml = bufferOf(part).toString();
  return Buffer.from(xml.replace(/(<(?:\w+:)?c\b[^<>]{0,500} t=)"e"/g, '$1"str"'));
}

const PERCENT_FORMATS = ['9', '10'];

/** The places, among a workbook's cell styles, of those that show a number as a percentage. */
function percentStyles(part: Uint8Array = new Uint8Array()): Set<string> {
  const xml = bufferOf(part).toString();
  const idOf = (tag: string) => /\snumFmtId="(\d+)"/.exec(tag)?.[1] ?? '0';
  const custom = (xml.match(/<(?:\w+:)?numFmt\s[^<>]*>/g) ?? []).filter((tag) =>
    // A quoted or escaped sign is only printed, and does not multiply by a hundred.
    tag.replace(/&quot;.*?&quot;|\\./g, '').includes('%'),
  );
  const formats = [...PERCENT_FORMATS, ...custom.map(idOf)];
  const styles = xml.split(/<\/?(?:\w+:)?cellXfs\b/)[1]?.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? [];
  return new Set(styles.flatMap((tag, at) => (formats.includes(idOf(tag)) ? String(at) : [])));
}

/** The reader gives 0.054 for a cell that shows 5.4%. */
function withPercentsAsText(part: Uint8Array<ArrayBuffer>, styles: Set<string>) {
  if (styles.size === 0) return part;
  const cells =
    /<((?:\w+:)?c\s[^<>]{0,500}[^/])>((?:<[^<>]*f\b[^<>]*>[^<>]*){0,2}<(?:\w+:)?v>)([-\d.e]+)</gi;
  const xml = bufferOf(part)
    .toString()
    .replace(cells, (whole, tag: string, opening: string, number: string) => {
      const isPercent = styles.has(/\ss="(\d+)"/.exec(tag)?.[1] ?? '') && !/\st="[^n]/.test(tag);
      const shown = Number((Number(number) * 100).toPrecision(12));
      return isPercent ? `<${tag.replace(' t="n"', '')} t="str">${opening}${shown}%<` : whole;
    });
  return Buffer.from(xml);
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const parts = unzipSync(bytes, { filter: isXml });
    if (!parts['xl/workbook.xml']) throw new Error('it holds no Excel workbook');
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
    if (cells > SHEET_LIMITS.cells) throw new SheetError('too_large', TOO_MANY_CELLS);
    const percents = percentStyles(parts['xl/styles.xml']);
    for (const [name, part] of Object.entries(parts))
      parts[name] = withPercentsAsText(withErrorsAsText(part), percents);
    // Packed again without compression, so that it is inflated only once.
    const sheets = await readWorkbook(new Blob([zipSync(parts, { level: 0 })]), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: joinLongCells(data.map((cells) => cells.map(cellOf))),
    }));
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError(
      'damaged',
      `The file cannot be read as XLSX (${(error as Error).message}). Save it again as XLSX or CSV`,
    );
  }
}
