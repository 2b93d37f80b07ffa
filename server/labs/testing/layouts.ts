import type { Language } from '@govproc/core/language';
import { newSheet, type Sheet, type Style } from './paper';
import { inventVisit, type PrintedValue, type Visit } from './visit';

type Layout = (sheet: Sheet, visit: Visit) => void;
type Field = keyof typeof TITLES;
type Column = [field: Field, x: number, align?: Style['align']];

const BOLD = { font: 'Helvetica-Bold' };
const SMALL = { size: 7, font: 'Helvetica-Oblique' };
const TITLES = {
  name: ['Test', 'Prueba'],
  result: ['Result', 'Resultado'],
  previous: ['Previous', 'Anterior'],
  unit: ['Units', 'Unidades'],
  range: ['Reference range', 'Valores de referencia'],
  low: ['Min', 'Mínimo'],
  high: ['Max', 'Máximo'],
  mark: ['', ''],
} as const;

function writeTitles(sheet: Sheet, { say }: Visit, columns: Column[], size?: number) {
  for (const [field, x, align] of columns)
    sheet.write(say(...TITLES[field]), x, { ...BOLD, align, ...(size && { size }) });
  sheet.rule();
}

function writeCells(sheet: Sheet, value: PrintedValue, columns: Column[], style: Style = {}) {
  for (const [field, x, align] of columns) sheet.write(value[field], x, { ...style, align });
}

const table =
  (
    columns: Column[],
    pitch: number,
    more?: (sheet: Sheet, value: PrintedValue, visit: Visit) => void,
  ): Layout =>
  (sheet, visit) => {
    writeTitles(sheet, visit, columns);
    for (const value of visit.values) {
      sheet.next(pitch);
      writeCells(sheet, value, columns);
      more?.(sheet, value, visit);
    }
  };

/** Long names take two lines, with the other cells level with the first, the middle or the last. */
const wrapped =
  (level: number): Layout =>
  (sheet, visit) => {
    const columns: Column[] = [
      ['result', 250, 'center'],
      ['unit', 340, 'center'],
      ['range', 470, 'center'],
    ];
    writeTitles(sheet, visit, [['name', 40], ...columns]);
    for (const value of visit.values) {
      const lines = value.name.match(/\S.{0,27}(?= |$)/g);
      const height = 11 * (lines.length - 1);
      sheet.next(19);
      lines.forEach((line, index) => sheet.write(line, 40, {}, 11 * index));
      sheet.down(level * height);
      writeCells(sheet, value, columns);
      sheet.down((1 - level) * height);
      sheet.rule(6);
    }
  };

export const LAYOUTS = {
  plain: table(
    [
      ['name', 40],
      ['result', 300, 'right'],
      ['mark', 310],
      ['unit', 350],
      ['range', 450],
    ],
    13,
  ),
  rangeFirst: table(
    [
      ['name', 40],
      ['range', 270],
      ['unit', 390],
      ['result', 530, 'right'],
      ['mark', 540],
    ],
    18,
    (sheet) => sheet.rule(),
  ),
  previousFirst: table(
    [
      ['name', 40],
      ['previous', 300, 'right'],
      ['result', 365, 'right'],
      ['unit', 380],
      ['range', 460],
    ],
    16,
  ),
  endsApart: table(
    [
      ['name', 40],
      ['mark', 265],
      ['result', 300, 'center'],
      ['low', 370, 'center'],
      ['high', 430, 'center'],
      ['unit', 480],
    ],
    15,
  ),
  methodsUnder: table(
    [
      ['name', 40],
      ['result', 280],
      ['unit', 350],
      ['range', 450],
    ],
    26,
    (sheet, _, { say }) =>
      sheet.write(say('Serum, dry slide', 'Suero, química seca'), 40, SMALL, 9),
  ),
  footnoted: table(
    [
      ['name', 40],
      ['result', 290],
      ['mark', 335],
      ['unit', 370],
      ['range', 460],
    ],
    16,
    (sheet, { name }) =>
      sheet.write('01', 42 + sheet.document.widthOfString(name), { size: 6 }, -3.5),
  ),
  wrappedTop: wrapped(0),
  wrappedMiddle: wrapped(0.5),
  wrappedBottom: wrapped(1),

  centredTiers(sheet, visit) {
    const { say } = visit;
    const columns: Column[] = [
      ['name', 40],
      ['result', 270],
      ['unit', 325],
    ];
    writeTitles(sheet, visit, [...columns, ['range', 410]]);
    visit.values.forEach((value, index) => {
      const tiers = [
        [value.range],
        [
          `${say('Men', 'Hombres')}: > ${value.previous}`,
          `${say('Women', 'Mujeres')}: ${value.range}`,
        ],
        [
          `${say('Adults', 'Adultos')}: ${value.range}`,
          `${say('Children', 'Niños')}: < ${value.previous}`,
          `${say('Newborns', 'Neonatos')}: > ${value.previous}`,
        ],
      ][index % 3];
      sheet.next(18);
      tiers.forEach((tier, line) => sheet.write(tier, 410, {}, 11 * line));
      sheet.down(5.5 * (tiers.length - 1));
      writeCells(sheet, value, columns);
      sheet.down(5.5 * (tiers.length - 1));
    });
  },

  twoColumns(sheet, visit) {
    const top = sheet.y;
    const half = Math.ceil(visit.values.length / 2);
    [visit.values.slice(0, half), visit.values.slice(half)].forEach((values, side) => {
      const x = 20 + 295 * side;
      const columns: Column[] = [
        ['name', x],
        ['result', x + 170, 'right'],
        ['unit', x + 176],
        ['range', x + 226],
      ];
      sheet.y = top;
      for (const value of values) {
        sheet.down(15);
        writeCells(sheet, value, columns, { size: 6.5 });
      }
    });
  },

  leaders(sheet, { values }) {
    for (const { name, result, unit, range } of values) {
      sheet.next(14);
      const line = `${`${name} `.padEnd(50, '.')}: ${result.padStart(7)} ${unit.padEnd(14)} (${range})`;
      sheet.write(line, 36, { font: 'Courier', size: 9 });
    }
  },

  blocks(sheet, { values, say }) {
    for (const { name, result, unit, range, previous } of values) {
      sheet.next(22);
      sheet.write(name, 40, BOLD);
      for (const line of [
        say('Method: automated', 'Método: automatizado'),
        `${say('Result', 'Resultado')}: ${result} ${unit}`,
        `${say('Reference range', 'Valor de referencia')}: ${range}`,
        `${say('Previous result', 'Resultado anterior')}: ${previous} ${unit}`,
      ]) {
        sheet.down(12);
        sheet.write(line, 60);
      }
    }
  },

  sentences(sheet, { values, say }) {
    for (const { name, result, unit, range } of values) {
      sheet.next(17);
      const line = `• ${name}: ${result} ${unit} (${say('normal', 'ref.')} ${range})`;
      sheet.write(line, 50, { font: 'Times-Roman', size: 11 });
    }
  },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;

/** A report in one of the layouts, with what a reader should find in it. */
export async function inventReport(layout: LayoutName, seed: number, language: Language) {
  const visit = inventVisit(seed, language);
  const { say } = visit;
  // A photo shows one page, and each block takes five lines of it.
  if (layout === 'blocks') visit.values = visit.values.filter((_, index) => index % 3 === seed % 3);
  const sheet = newSheet();
  sheet.write(visit.lab, 40, { ...BOLD, size: 15 });
  sheet.write('Tel. 555 0142 - 0199', 555, { align: 'right' });
  for (const [left, right] of [
    [
      say('Patient: Jane Example', 'Paciente: Juana Ejemplo'),
      `${say('Printed', 'Impreso')}: ${visit.printed}`,
    ],
    [
      say('Date of birth: 02/03/1975', 'Fecha de nacimiento: 02/03/1975'),
      `${say('Collected', 'Fecha de toma')}: ${visit.collected}`,
    ],
    [say('Sex: Female', 'Sexo: Femenino'), say('Age: 49 years', 'Edad: 49 años')],
  ]) {
    sheet.down(16);
    sheet.write(left, 40);
    sheet.write(right, 380);
  }
  sheet.down(30);
  LAYOUTS[layout](sheet, visit);
  sheet.next(40);
  sheet.write(
    say(
      'A glucose above 126 mg/dL should be confirmed.',
      'Una glucosa mayor de 126 mg/dL debe confirmarse.',
    ),
    40,
  );
  return { pdf: await sheet.finish(), truth: visit };
}
