import { describe, expect, test } from 'vitest';
import { readReport } from '../read-report';
import { steps } from '../steps';
import { newSheet } from '../testing/paper';
import { resultsIn } from '../testing/typed';

const [LEADING, PADDING] = [11, 6];
const SHARE_ABOVE = { top: 0, middle: 0.5, bottom: 1 };

/** Draws a table cell by cell. In a row, | parts the cells and ~ the lines of one. */
async function readTable(table, align) {
  const sheet = newSheet();
  sheet.write('Collected: 2025-03-14', 40);
  sheet.down(30);
  for (const row of table.trim().split('\n')) {
    const cells = row.split('|').map((cell) => cell.split('~'));
    const height = Math.max(...cells.map(({ length }) => length));
    cells.forEach((lines, column) =>
      lines.forEach((text, at) => {
        const drop = LEADING * (at + SHARE_ABOVE[align] * (height - lines.length));
        sheet.write(text, column ? 60 + 80 * column : 40, {}, drop);
      }),
    );
    sheet.down(LEADING * height + PADDING);
  }
  const pdf = await sheet.finish();
  return resultsIn(await readReport([async () => pdf], steps));
}

describe.each(Object.keys(SHARE_ABOVE))('with cells at the %s of their row', (align) => {
  test('wrapped names, dates, units and ranges are whole', async () => {
    const table = `
Test|Apr~24,~2024|Mar~14,~2025|Unit of~measure|Biological~reference~interval
Angiotensin~converting~enzyme|41|96 H|U/L|14 to 82
Cholesterol /~HDL ratio|4.1|-||Less than~5
Estimated~glomerular~filtration rate|71|55~Low|mL/min/~1.73m2|Greater than~60`;
    expect(await readTable(table, align)).toEqual([
      '2024-04-24 Angiotensin converting enzyme = 41 U/L [14..82]',
      '2024-04-24 Cholesterol / HDL ratio = 4.1 [..5]',
      '2024-04-24 Estimated glomerular filtration rate = 71 mL/min/1.73m2 [60..]',
      '2025-03-14 Angiotensin converting enzyme = 96 U/L [14..82] H',
      '2025-03-14 Estimated glomerular filtration rate = 55 mL/min/1.73m2 [60..] Low',
    ]);
  });

  test('a heading, a method and a second unit are no part of their neighbours', async () => {
    const table = `
Test|Result|Unit|Range
Sodium|140|mmol/L|135 - 145
Iron studies
Soluble transferrin~receptor|3.1|mg/L|1.9 - 4.4
Total bilirubin~(Vanadate oxidation)|0.6|mg/dL|0.2 - 1.2
Glucose|126~7.0|mg/dL~mmol/L|70 - 99~3.9 - 5.5`;
    expect(await readTable(table, align)).toEqual([
      '2025-03-14 Sodium = 140 mmol/L [135..145]',
      '2025-03-14 Soluble transferrin receptor = 3.1 mg/L [1.9..4.4]',
      '2025-03-14 Total bilirubin = 0.6 mg/dL [0.2..1.2]',
      expect.stringMatching(/^2025-03-14 Glucose = (126 mg\/dL \[70|7 mmol\/L \[3.9)/),
    ]);
  });

  test('tests across the top may wrap over their units', async () => {
    const table = `
Date|Gamma~glutamyl~transferase~U/L|Vitamin D, 25-~hydroxy~ng/mL
Jun~26,~2024|70 H|41`;
    expect(await readTable(table, align)).toEqual([
      '2024-06-26 Gamma glutamyl transferase = 70 U/L H',
      '2024-06-26 Vitamin D, 25-hydroxy = 41 ng/mL',
    ]);
  });
});

test.each([
  [8, 'Alkaline', 'phosphatase', 9.5],
  [12, 'Alkaline', 'phosphatase', 9.5],
  [9.5, 'Alkaline phosphatase', 'Kinetic', 7.5],
])(
  'a heading of size %d takes no result from the cell under it',
  async (size, upper, lower, small) => {
    const sheet = newSheet();
    const row = (...cells) => cells.forEach((text, at) => sheet.write(text, 40 + 130 * at));
    row('Collected: 2025-03-14');
    sheet.down(30);
    row('Sodium', '140', 'mmol/L', '135 - 145');
    sheet.down(24);
    sheet.write('Bone health', 40, { size, font: 'Helvetica-Bold' });
    sheet.down(13);
    sheet.write(upper, 40);
    sheet.write(lower, 40, { size: small }, 13);
    row('', '88', 'U/L', '40 - 129');
    const pdf = await sheet.finish();
    expect(resultsIn(await readReport([async () => pdf], steps))).toEqual([
      '2025-03-14 Sodium = 140 mmol/L [135..145]',
      '2025-03-14 Alkaline phosphatase = 88 U/L [40..129]',
    ]);
  },
);
