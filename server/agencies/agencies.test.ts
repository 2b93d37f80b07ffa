import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { asAgency, fileForm, startTestServer, type TestServer } from '../testing';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const listed = async (id: string) =>
  (await server.anonymous.get('/agencies')).items.find((agency) => agency.id === id);

test('the directory gives each active agency’s apiBase, which is this server by default', async () => {
  await server.agency({ id: 'here' });
  await server.agency({ id: 'there', apiBase: 'https://there.example/api' });
  const closed = await server.agency({ active: false });
  expect(await listed('here')).toMatchObject({
    apiBase: `${server.url}/api`,
    logoUrl: null,
    active: true,
  });
  expect((await listed('there')).apiBase).toBe('https://there.example/api');
  expect(await listed(closed.id)).toBeUndefined();
  await expect((await server.guest(closed)).fileCase()).rejects.toThrow('procedure_withdrawn');
});

test('a privacy notice and a help contact are listed, and outlast a change that leaves them out', async () => {
  const texts = { privacyNotice: 'We keep cases for five years.', helpContact: 'Call 555 0100.' };
  const { id } = await server.agency(texts);
  await server.agency({ id, name: 'Renamed' });
  expect(await listed(id)).toMatchObject(texts);
  await server.agency({ id, helpContact: '' });
  expect(await listed(id)).toMatchObject({ ...texts, helpContact: '' });
});

test.each([
  ['en_US', 'Mars/Olympus'],
  ['spanish', 'CST'],
  ['e', 'bst'],
])('a wrong colour, locale (%s) or time zone (%s) is named', async (locale, timeZone) => {
  const { body } = await server.admin.send('PUT', '/admin/agencies/bad', {
    name: 'Bad',
    region: '',
    primaryColor: 'teal',
    locale,
    timeZone,
  });
  expect(Object.keys(body.error.fields)).toEqual(['primaryColor', 'locale', 'timeZone']);
});

test('an SVG logo is served as a PNG, without its script', async () => {
  const { id } = await server.agency();
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="20" height="10"><script>alert(1)</script><rect width="20" height="10"/></svg>';
  const { logoUrl } = await server.admin.put(
    `/admin/agencies/${id}/logo`,
    fileForm(svg, 'logo.svg'),
  );
  const png = Buffer.from(await (await fetch(logoUrl)).arrayBuffer());
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
  expect((await listed(id)).logoUrl).toBe(logoUrl);
  expect(
    await server.admin.outcome('PUT', `/admin/agencies/${id}/logo`, fileForm('no image')),
  ).toBe('422 damaged_file');
});

test('a key is shown once, and stops working when revoked', async () => {
  const agency = await server.agency();
  const keys = `/admin/agencies/${agency.id}/keys`;
  const { id, key } = await server.admin.post(keys, { label: 'Front desk' });
  const desk = asAgency(server.url, agency.id, key);
  expect(await desk.outcome('GET', '/office/cases')).toBe('200');
  await server.admin.delete(`${keys}/${id}`);
  expect(await desk.outcome('GET', '/office/cases')).toBe('401 unauthorized');
  expect(await agency.outcome('GET', '/office/cases')).toBe('200');
  expect((await server.admin.get(keys)).items).toContainEqual({
    id,
    label: 'Front desk',
    createdAt: expect.any(String),
    revokedAt: expect.any(String),
  });
});

test('PUBLIC_URL sets the address, and without ADMIN_KEY there are no admin routes', async () => {
  const { id } = await server.agency();
  await server.restart({ env: { ADMIN_KEY: '', PUBLIC_URL: 'https://procedures.example/' } });
  expect((await listed(id)).apiBase).toBe('https://procedures.example/api');
  expect(await server.admin.outcome('GET', '/admin/agencies')).toBe('404 not_found');
  const { body } = await server.admin.send('GET', '/admin/agencies');
  expect(body.error.message).toContain('ADMIN_KEY');
});
