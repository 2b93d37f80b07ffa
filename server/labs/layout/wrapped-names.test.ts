import { expect, test } from 'vitest';
import { readTyped, typedWords } from '../testing/typed';
import { readLayout } from './read-layout';

test.each([
  [['Soluble liver', 'antigen antibody', 'screen']],
  [['Sex steroid index,', 'Serum']],
  [['Oxalato en orina', '24 horas']],
  [['Thyroglobulin', 'Postoperative']],
])('the lines %j are one name', ([first, ...rest]) => {
  const { values } = readTyped(`
${first.padEnd(20)}12     U/L     0 - 20
${rest.join('\n')}

Lipase              44     U/L     13 - 60`);
  expect(values.map(({ name }) => name)).toEqual([[first, ...rest].join(' '), 'Lipase']);
});

test('a result centred between two lines has both as its name, though each is a test', () => {
  const words = typedWords(`
HBA1C, GLYCATED
                         5.1     %     4.0 - 5.6
HEMOGLOBIN`).map((word) => ({ ...word, y: word.y / 2 }));
  expect(readLayout([words]).studies[0].values).toMatchObject([
    { name: 'HBA1C, GLYCATED HEMOGLOBIN' },
  ]);
});

test.each([
  ['INSULINA', '120 MIN POST CARGA'],
  ['CHOLESTEROL', 'LDL CALCULATED'],
])('%s is narrowed by %s under it', (first, second) => {
  const { values } = readTyped(`
${first.padEnd(32)}92     mg/dL   0 - 100
${second}

LIPASE                          44     U/L     13 - 60

AMYLASE                         50     U/L     28 - 100`);
  expect(values.map(({ name }) => name)).toEqual([`${first} ${second}`, 'LIPASE', 'AMYLASE']);
});
