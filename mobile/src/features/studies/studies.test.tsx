import { UNRECORDED } from '@govproc/core/studies';
import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { formatFor } from '@/i18n';
import {
  cachedFile,
  DENIED_FOR_GOOD,
  device,
  GRANTED,
  openApp,
  press,
  restartApp,
  restartBehindCamera,
  server,
  sidewaysPhoto,
  type,
} from '@/testing';
import { fieldsOf, valueFormSchema } from './review/value-form';

const TEXT = [
  'Alder Creek Diagnostics',
  'Patient: Jane Example, seen at the request of her family doctor',
  'Collected: 14 March 2024',
  'Glucose: 92 mg/dL 70 - 99',
  'Potassium: 42 mmol/L 3.5 - 5.1',
]
  .map((line, index) => `BT /F 11 Tf 50 ${740 - 20 * index} Td (${line}) Tj ET\n`)
  .join('');

const REPORT = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${TEXT.length}>> stream
${TEXT}endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

test('adds a study from a PDF, and keeps the review through a restart', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await openApp({ agency, citizen, path: '/study/new' });
  device.picks = [cachedFile('march.pdf', REPORT)];
  await press(/^Choose a PDF/);
  await screen.findByText('1 value to check', {}, { timeout: 90_000 });
  await screen.findByText(/someone else’s report/);
  await press(new RegExp(citizen.user.fullName), 'radio');
  await press('Change to 4.2');
  await press('Add a value');
  await type('Test', 'Nitrites');
  await type('Result', 'Negative');
  await press('Urine', 'radio');
  // iOS may never show a sheet that takes another's place.
  const sheet = screen.UNSAFE_getByType(Modal).instance;
  await press('Cancel');
  await screen.findByText('Discard what you typed?');
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(sheet);
  await press('Keep editing');
  await press('Done');
  await screen.findByText('Nitrites');

  await restartApp('/study/new');
  await press('Save study');
  await waitFor(async () =>
    expect((await citizen.get('/studies')).items).toMatchObject([
      {
        date: '2024-03-14',
        lab: 'Alder Creek Diagnostics',
        fileKeys: [expect.any(String)],
        values: [
          { name: 'Glucose', value: 92, unit: 'mg/dL', refLow: 70, refHigh: 99 },
          { name: 'Potassium', value: 4.2 },
          { name: 'Nitrites', text: 'Negative', specimen: 'urine' },
        ],
      },
    ]),
  );
});

test('a spreadsheet of several dates is reviewed once, saved and undone', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await openApp({ agency, citizen, path: '/study/new' });
  device.picks = [cachedFile('mine.csv', 'Date,Glucose\n2023-01-05,92\n2024-01-05,104')];
  await press(/^Bring in your history/);
  await screen.findByText('This result has no unit. Which is it?', {}, { timeout: 90_000 });
  await press('mg/dL');
  await press('Save 2 results');
  await press('Undo this import');
  expect((await citizen.get('/studies/series/glucose')).points).toHaveLength(2);
  await press('Delete these results');
  await screen.findByText('Nothing of this import is left');
  expect((await citizen.get('/studies')).items).toEqual([]);
});

test('pages are added past a denied camera, full storage and the end of the app', async () => {
  const agency = await server.agency();
  await openApp({ agency, citizen: await server.citizen(agency), path: '/study/new' });
  device.permissions.camera = DENIED_FOR_GOOD;
  await press(/^Take photo/);
  await screen.findByRole('button', { name: 'Open Settings' });

  device.permissions.camera = GRANTED;
  await restartBehindCamera('/study/new');
  await screen.findByText('IMG_1.jpg');

  device.diskFull = true;
  device.library = [await sidewaysPhoto('IMG_2.jpg')];
  await press('Choose photo');
  await screen.findByText(/no room on this phone/);

  device.diskFull = false;
  device.library = [await sidewaysPhoto('IMG_2.jpg')];
  await press('Replace IMG_1.jpg');
  await screen.findByText('IMG_2.jpg');
  expect(screen.queryByText('IMG_1.jpg')).toBeNull();
});

test('a typed 1,250 is asked about in Spanish, but not one that was left as it was', () => {
  const format = formatFor('es');
  const value = {
    name: 'TSH',
    value: 1.255,
    unit: 'mUI/L',
    refLow: null,
    refHigh: 4.125,
    ...UNRECORDED,
    digits: '1.255',
    specimen: null,
  };
  const fields = fieldsOf(value, format);
  const schema = valueFormSchema({ value, doubts: [] }, format);
  expect(schema.parse(fields)).toMatchObject({ value, doubts: [] });
  const asked = schema.parse({ ...fields, value: '1,250' });
  expect([asked.doubts, asked.valueChoices.sort()]).toEqual([['ambiguous_number'], [1.25, 1250]]);
  for (const [field, typed] of [
    ['range', '<1.005'],
    ['range', 'none'],
    ['name', ' '],
    ['value', ''],
  ])
    expect(schema.safeParse({ ...fields, [field]: typed }).error.issues).toMatchObject([
      { path: [field] },
    ]);
});
