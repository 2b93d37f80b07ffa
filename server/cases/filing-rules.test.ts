import { randomUUID } from 'node:crypto';
import { PDF } from '@libpdf/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../platform';
import { PERMIT, SMALL_PDF, startTestServer } from '../testing';

const business = { field: 'who', is: 'Business' };
const PARKING = {
  ...PERMIT,
  id: 'parking',
  fee: { amount: 20 },
  fees: [{ when: business, fee: { amount: 90, currency: 'USD' } }],
  fields: [
    {
      key: 'who',
      label: 'Who',
      type: 'choice',
      required: true,
      options: ['Resident', 'Business', 'Visitor'],
    },
    { key: 'tax', label: 'Tax number', type: 'idnumber', required: true, when: business },
    { key: 'from', label: 'From', type: 'date', earliest: 'today' },
    { key: 'plate', label: 'Plate', type: 'text', required: true, group: 'cars' },
    {
      key: 'uses',
      label: 'Uses',
      type: 'choice',
      multiple: true,
      options: ['Day', 'Night'],
      group: 'cars',
    },
  ],
  groups: [{ key: 'cars', label: 'Car', min: 1, max: 2, when: business }],
  requiredDocs: [{ key: 'slips', label: 'Tax slips', when: business, minFiles: 2, maxFiles: 2 }],
  notices: [
    {
      text: 'Not for visitors',
      stops: true,
      when: { not: { field: 'who', is: ['Resident', 'Business'] } },
    },
  ],
};

let server, agency, guest;
const dayFromNow = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

beforeAll(async () => {
  server = await startTestServer();
  const procedures = [
    PARKING,
    { ...PERMIT, id: 'early', opensOn: dayFromNow(3) },
    { ...PERMIT, id: 'late', closesOn: dayFromNow(-3) },
    { ...PERMIT, id: 'link', start: 'link' },
    { ...PERMIT, id: 'none', start: 'none' },
  ];
  agency = await server.agency({ procedures });
  guest = await server.guest(agency);
});
afterAll(() => server.stop());

const send = (input) =>
  guest.send('POST', '/cases', { id: randomUUID(), procedureId: 'parking', ...input });
const slip = async () => ({ docKey: 'slips', fileKey: (await guest.upload(SMALL_PDF)).fileKey });

test('hidden answers and files are neither stored nor shown to the agency', async () => {
  const attachments = [await slip()];
  const input = { id: randomUUID(), answers: { who: 'Resident', tax: '#', cars: 7 }, attachments };
  const { body } = await send(input);
  expect(body).toMatchObject({ fee: { amount: 20 } });
  const seen = await agency.get(`/office/cases/${body.id}`);
  expect([seen.answers, seen.attachments]).toEqual([{ who: 'Resident' }, []]);
  expect((await agency.send('GET', `/office/files/${attachments[0].fileKey}`)).status).toBe(404);
  expect((await send({ ...input, attachments: [] })).body.id).toBe(body.id);
});

test('what shows is required, and the case keeps the fee that applied', async () => {
  const lacking = await send({
    answers: { who: 'Business', cars: [{}] },
    attachments: [await slip()],
  });
  expect(lacking.body.error.fields).toEqual({
    slips: 'Tax slips needs 2 files at least',
    tax: 'Tax number: an answer is required.',
    'cars.0.plate': 'Car 1, Plate: an answer is required.',
  });

  const answers = {
    who: 'Business',
    tax: '7',
    cars: [{ plate: 'A', uses: ['Day'] }, { plate: 'B' }],
  };
  const { body } = await send({ answers, attachments: [await slip(), await slip()] });
  const listed = await guest.get(`/cases/${body.id}`);
  expect(listed).toMatchObject({ answers, fee: { amount: 90, currency: 'USD' } });
});

test('no case takes a PDF that is cut short or needs a password, though it can be uploaded', async () => {
  async function protectedBy(passwords) {
    const pdf = PDF.create();
    pdf.addPage();
    pdf.setProtection({ ownerPassword: 'owner', ...passwords });
    return pdf.save();
  }
  const whole = await protectedBy({});
  const halfRevised = Buffer.concat([SMALL_PDF, Buffer.from('\n7 0 obj\n<</Len')]);
  const files = [
    whole,
    await protectedBy({ userPassword: 'secret' }),
    whole.subarray(0, 200),
    halfRevised,
  ];
  const uploads = await Promise.all(files.map((bytes) => guest.upload(bytes)));
  expect(uploads.map(({ flaw }) => flaw)).toEqual([undefined, 'locked', 'cut_short', 'cut_short']);

  const answers = { who: 'Business', tax: '7', cars: [{ plate: 'A' }] };
  const outcomes = [];
  for (const { fileKey } of uploads.slice(0, 3)) {
    const { body } = await send({
      answers,
      attachments: [await slip(), { docKey: 'slips', fileKey }],
    });
    outcomes.push(body.status ?? body.error.fields.slips);
  }
  expect(outcomes).toEqual([
    'submitted',
    expect.stringMatching(/password/),
    expect.stringMatching(/damaged/),
  ]);
});

test('a notice stops the form with its reason, once its question is answered', async () => {
  expect((await send({ answers: {} })).body.error.fields).toHaveProperty('who');
  expect(await send({ answers: { who: 'Visitor' } })).toMatchObject({
    status: 422,
    body: { error: { code: 'not_eligible', message: 'Not for visitors' } },
  });
});

test.each(['early', 'late', 'link', 'none'])('%s cannot be filed', async (procedureId) => {
  const { status, body } = await send({ procedureId, answers: { reason: 'x' } });
  expect([status, body.error.code]).toEqual([422, 'procedure_not_open']);
});

test('a retry is judged by the day that the case was filed on', async () => {
  const input = { id: randomUUID(), answers: { who: 'Resident', from: dayFromNow(1) } };
  const { body } = await send(input);
  server.clock.advance(3 * DAY);
  expect((await send(input)).body.number).toBe(body.number);
  expect((await send({ answers: input.answers })).body.error.fields).toHaveProperty('from');
});
