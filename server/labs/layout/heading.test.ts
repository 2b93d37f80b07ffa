import { expect, test } from 'vitest';
import { readTyped } from '../testing/typed';

const read = (heading) => readTyped(`${heading}\n\nGlucose   92   mg/dL   70 - 99`);

test.each([
  ['DOB: 05/06/1980   Printed: 20/03/2025   Collected: 18/03/2025', '2025-03-18'],
  ['Date of birth: 12/25/1980\nCollected: 03/04/2025 08:15', '2025-03-04'],
  ['Fecha de nacimiento: 25/12/1980 Fecha de toma: 03/04/2025', '2025-04-03'],
  ['Extracción: 03/04/25\nImpreso: 5 de abril de 2025', '2025-04-03'],
  ['Collected on: 08:11 AM 02 Dec, 2024   Reported on: 03 Dec, 2024', '2024-12-02'],
  ['Sample Collected on (SCT) : 14 Sep 2023 07:30', '2023-09-14'],
  ['Drawn : 21/Feb/2024 09:10AM', '2024-02-21'],
  [
    'Birth date     Date collected     Date reported\n1971-02-03     2025-06-07         2025-06-09',
    '2025-06-07',
  ],
  ['Fecha de ingreso: 17.10.2024   Fecha de informe: 19.10.2024', '2024-10-17'],
  ['Rosario, 9 de septiembre del 2022', '2022-09-09'],
  ['Collection Date/Time: September 9th, 2022 7:05 am', '2022-09-09'],
  ['Fecha de toma (dd/mm/aaaa): 03/04/2025', '2025-04-03'],
])('the collection date in %j', (heading, date) => {
  expect(read(heading).date).toBe(date);
});

test.each([
  ['Collected: 03/04/2025', ['2025-04-03', '2025-03-04']],
  ['Fecha de toma: 03/04/2025   Impreso: 03/04/2025', ['2025-04-03', '2025-03-04']],
  ['DOB: 17 May 1980   Printed: 20 March 2025', ['2025-03-20']],
  ['Jane Example, 17/05/1961', []],
  ['Collected: 31/02/2025', []],
  ['Collected: 14 Jan 2024\nCollected: 20 Jun 2025', ['2024-01-14', '2025-06-20']],
])('no date is guessed from %j', (heading, dateChoices) => {
  expect(read(heading)).toMatchObject({ date: null, dateChoices });
});

test.each([
  ['LABORATORY REPORT\nHarbour Pathology Ltd, 12 Quay Street', 'Harbour Pathology Ltd'],
  ['Informe de resultados\nLaboratorio: Los Álamos   Paciente: Ana', 'Los Álamos'],
  ['Patient: Ana Example\nQUÍMICA CLÍNICA', null],
])('the lab in %j', (heading, lab) => {
  expect(read(heading).lab).toBe(lab);
});
