import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_SIGN_IN, demoKey } from '.';
import { asAgency, asCitizen, SMALL_PDF, startTestServer } from '../testing';

test('the demo is seeded once, and its account and keys work only under --demo', async () => {
  const server = await startTestServer({ demo: true });
  onTestFinished(server.stop);
  const { token } = await server.anonymous.post('/auth/sign-in', DEMO_SIGN_IN);
  const citizen = asCitizen(server.url, 'alder-bay', token);
  const office = asAgency(server.url, 'alder-bay', demoKey('alder-bay'));
  const { items } = await citizen.get('/cases');
  expect(new Set(items.map(({ status }) => status)).size).toBeGreaterThanOrEqual(4);
  expect((await server.anonymous.get('/agencies')).items).toHaveLength(3);

  await server.restart();
  expect((await office.get('/office/cases')).items).toMatchObject(items);

  await server.restart({ demo: false });
  expect(await citizen.outcome('GET', '/cases')).toBe('401 unauthorized');
  expect(await office.outcome('GET', '/office/cases')).toBe('401 unauthorized');
  expect(await server.anonymous.outcome('POST', '/auth/sign-in', DEMO_SIGN_IN)).toBe(
    '401 wrong_credentials',
  );
  expect((await server.anonymous.get('/agencies')).items).toEqual([]);
});

test('--memory does the same job and writes nothing to the data folder', async () => {
  const server = await startTestServer({ memory: true });
  onTestFinished(server.stop);
  const agency = await server.agency();
  const guest = await server.guest(agency);
  const { fileKey } = await guest.upload();
  await guest.fileCase({ attachments: [{ docKey: 'proof', fileKey }] });
  expect(await agency.download(fileKey)).toEqual(SMALL_PDF);
  expect(await readdir(server.dataDir)).toEqual([]);
});
