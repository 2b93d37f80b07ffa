import { expect, test } from 'vitest';
import { PERMIT, startTestServer } from '../testing';
import { recordFees } from './record-fees';

test('a case from before fees were kept gets the one that it was filed under', async () => {
  const server = await startTestServer();
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  for (const fee of [undefined, { amount: 5 }, { amount: 8 }]) {
    await agency.publish([{ ...PERMIT, fee }]);
    await citizen.fileCase();
  }
  const before = await agency.get('/office/cases');
  await server.ctx.db.updateTable('cases').set({ fee: null }).execute();
  await recordFees(server.ctx.db);
  expect(await agency.get('/office/cases')).toEqual(before);
  expect(before.items.map(({ fee }) => fee?.amount).sort()).toEqual([5, 8, undefined]);
  await server.stop();
});
