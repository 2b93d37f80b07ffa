import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());

const STALL = { id: 'stall', name: 'Market stall', mode: 'online' };

test('a catalog with null for all that is unset is the same as one without', async () => {
  const [field, doc] = [
    { key: 'goods', label: 'Goods', type: 'text' },
    { key: 'photo', label: 'Photo' },
  ];
  const agency = await server.agency();
  const publish = async (procedure) => {
    await agency.put('/office/procedures', { items: [{ ...STALL, ...procedure }] });
    return (await agency.get('/office/procedures')).items;
  };
  const withNulls = await publish({
    description: null,
    durationDays: null,
    guestAllowed: null,
    fields: [{ ...field, options: null, pattern: null, min: null }],
    requiredDocs: [{ ...doc, maxMB: null, required: null }],
  });
  expect(withNulls).toEqual(await publish({ fields: [field], requiredDocs: [doc] }));
});

test.each([
  [{ name: null }, 'items.0.name'],
  [{ keywords: ['market', null] }, 'items.0.keywords.1'],
])('%j is still refused, and no harmless null is blamed', async (wrong, path) => {
  const items = [{ ...STALL, category: null, ...wrong }];
  const { body } = await (await server.agency()).send('PUT', '/office/procedures', { items });
  expect(Object.keys(body.error.fields)).toEqual([path]);
});

test('a case is filed and moved with null for its optional fields', async () => {
  const agency = await server.agency({ procedures: [STALL] });
  const citizen = await server.citizen(agency);
  const id = randomUUID();
  await citizen.post('/cases', { id, procedureId: 'stall', attachments: null, draft: null });
  const unset = { note: null, requestedDocs: null, signFileKey: null, resultFileKeys: null };
  await agency.post(`/office/cases/${id}/status`, { to: 'in_review', ...unset });
  expect((await citizen.get(`/cases/${id}`)).status).toBe('in_review');
});

test('in a change of profile, null removes the phone number and keeps the name', async () => {
  const citizen = await server.citizen(await server.agency(), { phone: '555 0100' });
  const { body } = await citizen.send('PATCH', '/users/me', { fullName: null, phone: null });
  expect(body).toEqual({ ...citizen.user, phone: null });
});

test('a request with no body is read as one with no fields', async () => {
  const citizen = await server.citizen(await server.agency());
  const headers = { authorization: `Bearer ${citizen.token}` };
  const post = (path) => fetch(`${server.url}/api${path}`, { method: 'POST', headers });
  const id = randomUUID();
  const values = [{ name: 'Glucose', value: 90, unit: 'mg/dL' }];
  await citizen.post('/studies', { id, date: '2024-03-01', values });
  expect((await post(`/studies/${id}/reading`)).status).toBe(200);
  expect((await (await post('/studies')).json()).error.fields).toHaveProperty('date');
});
