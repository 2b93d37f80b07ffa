import { MB } from '@govproc/core/limits';
import { afterAll, expect, test } from 'vitest';
import { PERMIT, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.stop());

const many = (length) =>
  Array.from({ length }, (_, at) => ({ id: `p${at}`, name: `Cédula ${at} 🙂`, mode: 'online' }));
const twice = (list) => [{ ...PERMIT, [list]: [...PERMIT[list], ...PERMIT[list]] }];

test.each([
  ['a repeated id', [PERMIT, { ...PERMIT, id: ' permit ' }], 'items.1.id', 'items.0'],
  ['a repeated field key', twice('fields'), 'items.0.fields.1.key', '"reason"'],
  ['a repeated document key', twice('requiredDocs'), 'items.0.requiredDocs.1.key', '"proof"'],
  ['one bad procedure among many', [...many(15_000), { id: 'x' }], 'items.15000.name', 'string'],
  ['too many procedures', many(20_001), 'body', '20000 procedures'],
])('%s is refused, and the catalog stays', async (_, items, path, words) => {
  const agency = await server.agency();
  const { status, body } = await agency.send('PUT', '/office/procedures', { items });
  expect(status).toBe(422);
  expect(body.error.fields[path]).toContain(words);
  expect((await agency.get('/office/procedures')).items).toMatchObject([PERMIT]);
});

test('a request without a body is refused', async () => {
  expect(await (await server.agency()).outcome('PUT', '/office/procedures')).toBe('422 invalid');
});

test('the largest catalog is served whole and in order', async () => {
  const procedures = many(20_000);
  const { items } = await (await server.agency({ procedures })).get('/office/procedures');
  const names = (list) => list.map(({ id, name }) => id + name).join();
  expect(names(items)).toBe(names(procedures));
});

test.each([
  [50 * MB, 'streamed', 200],
  [50 * MB + 1, 'streamed', 413],
  [50 * MB + 1, 'with its length', 413],
])('a body of %i bytes, %s, is answered %i', async (size, how, status) => {
  const { headers } = await server.agency();
  const body = new Blob(['{"items":[]}'.padEnd(size)]);
  const reply = await fetch(`${server.url}/api/office/procedures`, {
    method: 'PUT',
    headers: { ...headers, 'content-type': 'application/json' },
    body: how === 'streamed' ? body.stream() : body,
    duplex: 'half',
  });
  expect([reply.status, await reply.json()]).toMatchObject([
    status,
    status === 200 ? { count: 0 } : { error: { message: 'The request is larger than 50 MB' } },
  ]);
});

test('versions and the ETag change only with the content, and synonyms stay', async () => {
  const [first, second] = many(2);
  const agency = await server.agency();
  const fetchCatalog = () =>
    server.anonymous.with({ 'x-agency-id': agency.id }).send('GET', '/procedures');
  await agency.put('/office/procedures', { items: [first, second], synonyms: [['car', 'auto']] });
  const before = await fetchCatalog();
  await agency.publish([first, second]);
  expect((await fetchCatalog()).headers.get('etag')).toBe(before.headers.get('etag'));

  await agency.publish([first, { ...second, name: 'Renamed' }]);
  const after = await fetchCatalog();
  expect(after.headers.get('etag')).not.toBe(before.headers.get('etag'));
  expect(after.body.items[0].version).toBe(before.body.items[0].version);
  expect(after.body.items[1].version).not.toBe(before.body.items[1].version);
  expect(after.body.synonyms).toEqual([['car', 'auto']]);
});

test('of two publications based on one revision, only one applies', async () => {
  const agency = await server.agency();
  const { revision } = await agency.get('/office/catalog');
  const outcomes = await Promise.all(
    many(2).map((item) =>
      agency.outcome('PUT', '/office/procedures', { items: [item], basedOn: revision }),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['200', '409 catalog_changed']);
  expect((await agency.get('/office/procedures')).items).toMatchObject([
    many(2)[outcomes.indexOf('200')],
  ]);
});

test('a withdrawn procedure takes no new cases, but its cases still open', async () => {
  const agency = await server.agency();
  const guest = await server.guest(agency);
  const filed = await guest.fileCase();
  await agency.publish([]);
  expect(await guest.get(`/cases/${filed.id}`)).toMatchObject({ procedureName: PERMIT.name });
  await expect(guest.fileCase()).rejects.toThrow(/answered 4\d\d/);
});

test('a fault in a rule names its procedure and field', async () => {
  const agency = await server.agency();
  const fields = [{ key: 'died', label: 'Died?', type: 'text', showIf: { field: 'own' } }];
  const { body } = await agency.send('PUT', '/office/procedures', {
    items: [{ ...PERMIT, fields }],
  });
  expect(body.error.fields).toEqual({
    'items.0.fields.0':
      'Procedure "permit", field "died": Unknown key "showIf". A rule goes under "when"',
  });
});

test.each([
  [{ needsSignatur: true }, 'items.0.needsSignatur', 'needsSignature'],
  [{ needs_identty: true }, 'items.0.needs_identty', 'needsIdentity'],
  [{ requiresAppointment: true }, 'items.0.requiresAppointment', 'needsAppointment'],
  [{ notice: [{ text: 'Closed' }] }, 'items.0.notice', 'notices'],
  [{ fee: { ammount: 5 } }, 'items.0.fee.ammount', 'amount'],
  [{ offices: [{ name: 'Hall', adress: '1 Main St' }] }, 'items.0.offices.0.adress', 'address'],
])('%j is refused as a misspelling', async (slip, path, meant) => {
  const { body } = await (
    await server.agency()
  ).send('PUT', '/office/procedures', {
    items: [{ ...many(1)[0], ...slip }],
  });
  expect(body.error.fields[path]).toContain(`Did you mean "${meant}"?`);
});

test('a catalog can be sent back as it came, and a back-office’s own keys are named', async () => {
  const agency = await server.agency();
  const served = await agency.get('/office/procedures');
  expect(await agency.put('/office/procedures', served)).toEqual({ count: 1 });
  const items = [{ ...served.items[0], code: 'A-1', tags: ['x'], names: [], owner: null }];
  expect(await agency.put('/office/procedures', { items })).toEqual({
    count: 1,
    ignored: ['code', 'tags', 'names'],
  });
  expect(await agency.get('/office/procedures')).toEqual(served);
});

test('a blank form is public while it is offered, and only the agency’s own file can be one', async () => {
  const [agency, other] = [await server.agency(), await server.agency()];
  const offer = (fileKey) => [{ ...PERMIT, blankForms: [{ label: 'Form A', fileKey }] }];
  const [own, unlisted] = [await agency.upload(), await agency.upload()];
  const download = ({ fileKey }, { id } = agency) =>
    server.anonymous
      .with({ 'x-agency-id': id })
      .outcome('GET', `/blank-forms/${fileKey}?procedureId=permit`);

  for (const { fileKey } of [await other.upload(), await (await server.guest(agency)).upload()]) {
    const { body } = await agency.send('PUT', '/office/procedures', { items: offer(fileKey) });
    expect(body.error.fields['items.0.blankForms.0.fileKey']).toContain('not a file that this');
  }
  await agency.publish(offer(own.fileKey));
  expect(await download(own)).toBe('200');
  expect(await download(unlisted)).toBe('404 not_found');
  expect(await download(own, other)).toBe('404 not_found');

  await agency.publish([PERMIT]);
  expect(await download(own)).toBe('404 not_found');
  expect((await agency.get('/office/catalog')).files).toMatchObject([{ fileKey: own.fileKey }]);
});
