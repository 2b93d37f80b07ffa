import { expect } from 'vitest';
import { sha256 } from '../../platform';
import { requestSignature, signCase } from '../../signing/testing/scenes';
import { asAgency, asCitizen, fileForm, PASSWORD } from '../../testing';
import type { History } from './history';

/** The server at `url` shows a history, verifies its signature, and carries on from it. */
export async function expectHistory(url: string, history: History) {
  const agency = asAgency(url, history.agencyId, history.key);
  const citizen = { ...asCitizen(url, history.agencyId, history.token), password: PASSWORD };
  for (const [path, reply] of Object.entries(history.replies)) {
    expect(await (path.startsWith('/office') ? agency : citizen).get(path), path).toMatchObject(
      reply,
    );
  }
  const [, booked] = Object.entries(history.replies).find(([path]) => /appointments$/.test(path));
  expect(await citizen.get('/appointments')).toMatchObject(booked);
  expect(await agency.get('/office/appointments')).toMatchObject(booked);
  for (const [key, hash] of Object.entries(history.fileHashes))
    expect(sha256(await citizen.download(key))).toBe(hash);

  const roots = async () => String((await citizen.send('GET', '/certificates')).bytes);
  const before = await roots();
  const signedNow = await signCase(citizen, (await requestSignature(agency, citizen)).id);
  expect(await roots()).toBe(before);
  for (const key of [history.signedFileKey, signedNow.fileKey]) {
    const verified = await citizen.post('/verify', fileForm(await citizen.download(key)));
    expect(verified).toMatchObject({ valid: true, standing: 'current' });
    expect(JSON.stringify(await citizen.get('/documents'))).toContain(key);
  }
}
