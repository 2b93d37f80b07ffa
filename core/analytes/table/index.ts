import { type Panel, PANELS } from '../../studies';
import type { Analyte, AnalyteRows } from '../analyte';
import { bloodCount } from './blood-count';
import { bloodGases } from './blood-gases';
import { clotting } from './clotting';
import { electrolytes } from './electrolytes';
import { glucose } from './glucose';
import { heart } from './heart';
import { hormones } from './hormones';
import { immunity } from './immunity';
import { iron } from './iron';
import { kidney } from './kidney';
import { lipids } from './lipids';
import { liver } from './liver';
import { other } from './other';
import { thyroid } from './thyroid';
import { tumourMarkers } from './tumour-markers';
import { urine } from './urine';
import { vitamins } from './vitamins';
import { whiteCells } from './white-cells';

const TABLE = {
  glucose,
  lipids,
  blood_count: bloodCount,
  white_cells: whiteCells,
  kidney,
  electrolytes,
  liver,
  thyroid,
  iron,
  vitamins,
  hormones,
  heart,
  clotting,
  immunity,
  tumour_markers: tumourMarkers,
  blood_gases: bloodGases,
  urine,
  other,
} satisfies Record<Panel, AnalyteRows>;

export type AnalyteKey = { [P in Panel]: keyof (typeof TABLE)[P] }[Panel];

function analytesOf(panel: Panel): Analyte[] {
  const rows: AnalyteRows = TABLE[panel];
  return Object.entries(rows).map(
    ([
      key,
      {
        names: [en, es],
        units,
        specimen = 'blood',
        ...row
      },
    ]) => ({
      ...row,
      key,
      panel,
      specimen,
      names: { en, es },
      units: Object.keys(units).filter((unit) => units[unit] !== null),
      equivalences: units,
    }),
  );
}

export const ANALYTES: readonly Analyte[] = PANELS.flatMap(analytesOf);

const BY_KEY = new Map(ANALYTES.map((analyte) => [analyte.key, analyte]));

export function analyteByKey(key: string | null): Analyte | null {
  return BY_KEY.get(key ?? '') ?? null;
}
