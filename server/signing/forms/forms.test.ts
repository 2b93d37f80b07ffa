import { spawnSync } from 'node:child_process';
import { procedureSchema } from '@govproc/core/catalog';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readPageText } from '../../platform/pdf/page-text';
import { withDocument } from '../../platform/pdf/pdfium';
import { fileForm, startTestServer } from '../../testing';
import { runCli } from '../../testing/cli';
import { requireTool } from '../../testing/tools';
import { writeApplication } from '../application/write-application';
import { openPdf } from '../pdf/syntax/open-pdf';
import { picture } from '../pdf/testing/look';
import { makeForm, text } from '../pdf/testing/make-pdf';
import { appended, sign } from '../pdf/testing/sign';
import { boxesOf, inkIn, valuesIn } from '../pdf/testing/values';
import { workbench } from '../pki/testing/workbench';
import { signedDraft, signInvited } from '../testing/scenes';
import { checkTemplate } from './check-template';
import { procedureFromPdf } from './procedure-from-pdf';
import { PERMIT_BOXES, PERMIT_FORM } from './testing/permit-form';

const { folder, run, write } = workbench();
const draftOf = (pdf, signField?) => procedureFromPdf({ pdf, id: 'stall', signField });
const textOf = (pdf) =>
  withDocument(pdf, (document) =>
    Array.from({ length: document.getPageCount() }, (_, at) => readPageText(document, at))
      .flat()
      .join('\n'),
  );

describe('from a PDF to a procedure', () => {
  it('asks for each box in reading order, and tells the agency what is not the applicant’s', async () => {
    write('Stall permit.pdf', PERMIT_FORM);
    const { stdout } = await runCli(
      ['catalog', 'from-pdf', 'Stall permit.pdf', '--json'],
      {},
      folder,
    );
    const { procedure, signatureFields, notes } = JSON.parse(stdout);
    expect(procedure).toMatchObject({ id: 'stall-permit', needsSignature: true });
    expect(procedure.fields).toMatchObject([
      { section: 'Section 1: Applicant', label: '1. Full name', type: 'text', required: true },
      { label: '2. Date of birth (DD/MM/YYYY)', type: 'date' },
      { label: '3. Tax number', max: 7 },
      { label: '4. District', options: ['North', 'South'] },
      { section: 'Section 2: Stall', label: '5. Will you sell food?', options: ['Yes', 'No'] },
      { label: '6. Goods on sale', multiline: true },
      { label: 'Date signed' },
      { label: 'Permit number' },
      { label: 'Fee paid', options: ['Yes'] },
    ]);
    expect(procedure.fields[4].multiple).toBeUndefined();
    expect(signatureFields).toMatchObject([
      { name: PERMIT_BOXES.applicant, label: 'Signature of the applicant', someoneElses: false },
      { name: 'Witness', page: 1, someoneElses: true },
    ]);
    expect(notes.filter(({ kind }) => kind === 'someone_else')).toHaveLength(2);
  });

  it('reads captions under their lines, amounts in parts, and radio buttons', async () => {
    const part = (rect, length, words) =>
      `/FT /Tx /Rect [${rect}] /MaxLen ${length} /TU (7. MONTHLY RENT AMOUNT. ${words}.)`;
    const radio = (x, state) =>
      `<</Subtype /Widget /Parent 15 0 R /Rect [${x} 500 ${x + 10} 510] /AP <</N <</${state} null>>>>>>`;
    const pdf = makeForm(
      [
        '/FT /Tx /Rect [72 700 200 716]',
        '/FT /Tx /Rect [220 700 400 716]',
        part('72 600 100 616', 2, 'First 2 digits'),
        part('110 600 150 616', 3, 'Last 3 digits'),
        part('160 600 190 616', 2, '2 digit cents'),
        '/FT /Btn /Ff 49152 /Kids [30 0 R 31 0 R]',
      ],
      {
        content: [
          ['First name', 72, 690],
          ['Surname', 220, 690],
          ['Kind of home:', 72, 502],
          ['House', 164, 502],
          ['Flat', 234, 502],
        ]
          .map(([words, x, y]) => text(words, x, y, 9))
          .join(''),
        annotations: '30 0 R 31 0 R',
        objects: { 30: radio(150, 0), 31: radio(220, 1) },
      },
    );
    const { procedure } = await draftOf(pdf);
    expect(procedure.fields).toMatchObject([
      { label: 'First name' },
      { label: 'Surname' },
      { label: '7. Monthly rent amount', format: 'money', max: 99_999.99 },
      { label: 'Kind of home', options: ['House', 'Flat'] },
    ]);
    const answers = { [procedure.fields[2].key]: 1250.5, field5: 'Flat' };
    expect(await valuesIn((await apply(procedure, pdf, answers)).pdf)).toEqual({
      field2: '1',
      field3: '250',
      field4: '50',
      field5: '1',
    });
  });

  it('finds the boxes that only a page lists', async () => {
    const stray = '<</Subtype /Widget /FT /Tx /T (town) /TU (Town) /Rect [72 600 200 616]>>';
    const pdf = makeForm([], { annotations: '30 0 R', objects: { 30: stray } });
    const { procedure } = await draftOf(pdf);
    const signed = await sign((await apply(procedure, pdf, { town: 'Cobán' })).pdf);
    expect(await valuesIn(signed.pdf)).toEqual({ town: 'Cobán' });
  });
});

function apply(procedure, templatePdf, answers) {
  return writeApplication({
    agency: {
      name: 'Cobán',
      primaryColor: '#176B87',
      locale: 'es-GT',
      timeZone: 'America/Guatemala',
    },
    procedure,
    templatePdf,
    number: '2027-000001',
    applicant: { fullName: 'Ana Pérez', nationalId: '123' },
    answers,
    location: { lat: 15.47, lng: -90.37, accuracyM: 12, at: '2027-01-11T15:00:00Z' },
    attachments: [
      {
        docKey: 'supporting',
        label: 'Supporting documents',
        name: 'a.pdf',
        sha256: 'ab'.repeat(32),
      },
    ],
    date: new Date('2027-01-11T03:00:00Z'),
  });
}

describe('a template written by hand', () => {
  const pdf = makeForm(
    [0, 1, 2, 3].map((row) => `/FT /Tx /Rect [72 ${700 - 30 * row} 200 ${716 - 30 * row}]`),
  );
  const procedure = procedureSchema.parse({
    id: 'school',
    name: 'Inscripción escolar',
    mode: 'online',
    declaration: 'Declaro que todo es cierto.',
    groups: [{ key: 'children', label: 'Hijo' }],
    fields: [
      { key: 'child', label: 'Nombre', type: 'text', group: 'children' },
      {
        key: 'needs',
        label: 'Necesita',
        type: 'choice',
        multiple: true,
        options: ['Bus', 'Comedor'],
      },
    ],
    template: {
      fileKey: 'form',
      fills: [
        { into: 'field0', value: 'fullName' },
        { into: 'field1', value: 'signingDate' },
        { into: 'field2', answer: 'child' },
        { into: 'field3', answer: 'needs', option: 'Bus' },
      ],
    },
  });
  const answers = { children: [{ child: 'Luis' }, { child: 'Rosa' }], needs: ['Bus', 'Comedor'] };

  it('takes the applicant, the day and entries, and the added page takes what has no box', async () => {
    const application = (await apply(procedure, pdf, answers)).pdf;
    expect(await valuesIn(application)).toEqual({
      field0: 'Ana Pérez',
      field1: '10/01/2027',
      field2: 'Luis',
      field3: 'X',
    });
    const words = await textOf(application);
    for (const line of [
      'Anexo a la solicitud',
      'Hijo 2',
      'Rosa',
      'Comedor',
      '15.47, -90.37',
      'Documentos de respaldo',
      'ab'.repeat(32),
      procedure.declaration,
    ])
      expect(words).toContain(line);
    expect(words).not.toContain('Hijo 1');
  });

  it('lists on the added page an answer that lost its box, or a part of its date', async () => {
    const fields = ['first', 'second', 'born'].map((key) => ({
      key,
      label: `Question ${key}`,
      type: key === 'born' ? 'date' : 'text',
    }));
    const fills = [
      { into: 'field0', answer: 'first' },
      { into: 'field0', answer: 'second' },
      { into: 'field1', answer: 'born', dateFormat: 'MM/YY' },
    ];
    const given = { first: 'Luis', second: 'Rosa', born: '1925-03-14' };
    const words = await textOf(
      (await apply({ name: 'x', fields, template: { fills } }, pdf, given)).pdf,
    );
    expect(words).toMatch(/Question first\nLuis\nQuestion born\n.*1925-03-14/);
    expect(words).not.toContain('Question second');
  });

  it('is refused for a box that is missing, named twice or on a signed form', async () => {
    const check = (changes, form = pdf) =>
      checkTemplate({
        pdf: form,
        procedure: { ...procedure, template: { ...procedure.template, ...changes } },
      });
    expect(await check({})).toEqual([]);
    expect(await check({ fills: [{ into: 'other', value: 'email' }] })).toEqual([
      expect.stringContaining('no field "other"'),
    ]);
    expect(await check({ signField: 'field0' })).toEqual([expect.stringContaining('two things')]);
    expect(await check({}, (await sign(pdf)).pdf)).toEqual([
      expect.stringContaining('signed or certified'),
    ]);
    const listed = {
      fills: [{ into: 'f1_07[0]', answer: 'needs', option: 'Bus' }],
      signField: 'none',
    };
    expect(await check(listed, PERMIT_FORM)).toEqual([expect.stringContaining('"North", "South"')]);
  });
});

it('a form is answered, signed by two people, and completed and sealed by the office', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const agency = await server.agency();
  const [applicant, witness] = [await server.citizen(agency), await server.citizen(agency)];
  const { procedure } = await draftOf(PERMIT_FORM, PERMIT_BOXES.applicant);
  const { fileKey } = await agency.upload(PERMIT_FORM, 'Form.pdf');
  const signers = [{ key: 'witness', label: 'Witness', signField: 'Witness' }];
  await agency.publish([{ ...procedure, signers, template: { ...procedure.template, fileKey } }]);

  const goods = 'Mangoes, papayas and limes. '.repeat(30).trim();
  const typed = ['王小明 محمد', '1990-03-14', '1234567', undefined, 'No', goods];
  const answers = Object.fromEntries(procedure.fields.map(({ key }, at) => [key, typed[at]]));
  const { id, submit } = await signedDraft(applicant, { procedureId: procedure.id, answers });
  const { code } = await applicant.post(`/cases/${id}/invitations`, { signer: 'witness' });
  const both = await signInvited(witness, code);
  expect(await submit()).toMatch(/^20/);

  await agency.move(id, 'in_review');
  const issue = (resultValues) =>
    agency.move(id, 'approved', { resultFileKeys: [both.fileKey], resultValues });
  await expect(issue({ 'f1_07[0]': 'North' })).rejects.toThrow(/422.*locked/);
  await expect(issue({ [PERMIT_BOXES.number]: goods })).rejects.toThrow(/422.*too small/);
  await issue({ [PERMIT_BOXES.number]: 'P-77', [PERMIT_BOXES.paid]: true });
  const { items } = await applicant.get(`/cases/${id}/documents`);
  const pdf = await applicant.download(items.find(({ document }) => document === 'issued').fileKey);

  expect(await valuesIn(pdf)).toEqual({
    'f1_01[0]': typed[0],
    'f1_02[0]': '14',
    'f1_03[0]': '03',
    'f1_04[0]': '1990',
    'f1_05[0]': '123',
    'f1_06[0]': '4567',
    'Check Box2': 'Yes',
    'f1_09[0]': goods,
    'f1_11[0]': expect.stringMatching(/^\d\d\/\d\d\/\d{4}$/),
    [PERMIT_BOXES.number]: 'P-77',
    [PERMIT_BOXES.paid]: 'Yes',
  });
  const annex = (await textOf(pdf)).split('[1] 6. Goods on sale (page 1)')[1];
  expect(annex.match(/limes/g)).toHaveLength(30);
  const file = await openPdf(pdf);
  expect(
    [...file.dict(file.catalog, 'AcroForm').keys(), ...file.catalog.keys()].join(),
  ).not.toMatch(/XFA|NeedApp|Perms/);

  const verify = (bytes) => server.anonymous.post('/verify', fileForm(bytes));
  expect((await verify(pdf)).signatures.map(({ status }) => status).join()).toBe(
    'intact,intact,intact',
  );
  const boxes = (await boxesOf(pdf)).filter(
    ({ kind, values }) => kind !== 'signature' && values[0],
  );
  const changed = await appended(pdf, (revision) =>
    revision.edit(boxes[0].ref).set('V', Buffer.from('x')),
  );
  expect((await verify(changed)).verdict).toBe('changed');

  const pictures = [await picture(pdf, 1, 1224)];
  if (requireTool('pdftoppm')) {
    const { stdout } = spawnSync('pdftoppm', ['-gray', '-r', '144', '-l', '1', '-'], {
      input: pdf,
      maxBuffer: 1e7,
    });
    pictures.push({ width: 1224, height: 1584, data: stdout.subarray(-1224 * 1584) });
  }
  for (const page of pictures)
    expect(boxes.filter((box) => inkIn(page, box) < 10).map(({ name }) => name)).toEqual([]);

  if (!requireTool('pyhanko')) return;
  write('issued.pdf', pdf);
  write('root.pem', (await server.anonymous.send('GET', '/certificates')).bytes);
  const judged = run(
    'pyhanko sign validate --pretty-print --no-revocation-check --trust root.pem issued.pdf',
  );
  expect(judged.match(/judged \w+/g)).toEqual(Array(3).fill('judged VALID'));
});
