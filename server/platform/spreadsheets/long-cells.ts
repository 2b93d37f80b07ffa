import type { Cell } from './sheet';

const CONTINUED = ' (continued)';
// A workbook's cell holds 32,767 units and loses spaces at its ends, so cuts fall inside words.
const PIECE = /[^]{1,32000}$|[^]{0,31999}[^\s\ud800-\udbff](?=\S)|[^]{0,31999}[^\ud800-\udbff]/g;

/** Lets text that is too long for a workbook's cell run on in extra columns. */
export function splitLongCells([headers = [], ...rows]: Cell[][]): Cell[][] {
  const piecesOf = (cell: Cell): Cell[] =>
    typeof cell === 'number' ? [cell] : (cell.match(PIECE) ?? []);
  const pieces = rows.map((cells) => cells.map(piecesOf));
  const columns = headers.flatMap((header, at) => {
    const length = pieces.reduce((most, cells) => Math.max(most, cells[at]?.length ?? 0), 1);
    return Array.from({ length }, (_, piece) => ({
      header: piece ? header + CONTINUED : header,
      at,
      piece,
    }));
  });
  return [
    columns.map(({ header }) => header),
    ...pieces.map((cells) => columns.map(({ at, piece }) => cells[at]?.[piece] ?? '')),
  ];
}

export function joinLongCells(grid: Cell[][]): Cell[][] {
  const continues = (grid[0] ?? []).map((header) => String(header).endsWith(CONTINUED));
  if (!continues.includes(true)) return grid;
  return grid.map((cells, row) => {
    const joined: Cell[] = [];
    cells.forEach((cell, at) => {
      if (!continues[at]) joined.push(cell);
      else if (row > 0) joined.push(`${joined.pop() ?? ''}${cell}`);
    });
    return joined;
  });
}
