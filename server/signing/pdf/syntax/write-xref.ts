import { compressed } from './filters';
import { serialize } from './serialize';
import type { Dict, Stream } from './values';
import type { Location, Locations } from './xref';

const ROW = [1, 4, 2] as const;
const ROW_BYTES = 7;
const FREE = { offset: 0, generation: 65535 };

/** Groups the objects into runs of consecutive numbers. */
function runsOf(locations: Locations) {
  const runs: { first: number; rows: (Location | null)[] }[] = [];
  for (const [number, location] of [...locations].sort(([a], [b]) => a - b)) {
    const run = runs.at(-1);
    if (run && run.first + run.rows.length === number) run.rows.push(location);
    else runs.push({ first: number, rows: [location] });
  }
  return runs;
}

export function xrefTable(locations: Locations, trailer: Dict): string {
  const padded = (value: number, width: number) => String(value).padStart(width, '0');
  const line = (location: Location | null) => {
    const { offset, generation } = location && 'offset' in location ? location : FREE;
    return `${padded(offset, 10)} ${padded(generation, 5)} ${location ? 'n' : 'f'} \n`;
  };
  const body = runsOf(new Map(locations).set(0, null)).map(
    ({ first, rows }) => `${first} ${rows.length}\n${rows.map(line).join('')}`,
  );
  return `xref\n${body.join('')}trailer\n${serialize(trailer)}\n`;
}

export function xrefStream(locations: Locations, trailer: Dict): Stream {
  const runs = runsOf(locations);
  const data = Buffer.alloc(locations.size * ROW_BYTES);
  let position = 0;
  for (const location of runs.flatMap(({ rows }) => rows)) {
    const row = location ?? FREE;
    const fields =
      'offset' in row
        ? [location ? 1 : 0, row.offset, row.generation]
        : [2, row.container, row.index];
    ROW.forEach((width, column) => {
      position = data.writeUIntBE((fields[column] ?? 0) % 256 ** width, position, width);
    });
  }
  return compressed(data, {
    Type: 'XRef',
    ...Object.fromEntries(trailer),
    W: [...ROW],
    Index: runs.flatMap(({ first, rows }) => [first, rows.length]),
  });
}
