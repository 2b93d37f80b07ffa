import { expect, onTestFinished, test } from 'vitest';
import { demoKey } from '.';
import { signedDraft, signInvited } from '../signing/testing/scenes';
import { asAgency, startTestServer } from '../testing';

test('the demo’s own form is filled in, signed by two owners and sealed', async () => {
  const server = await startTestServer({ demo: true });
  onTestFinished(server.stop);
  const office = asAgency(server.url, 'alder-bay', demoKey('alder-bay'));
  const [owner, coOwner] = [
    await server.citizen(office),
    await server.citizen(office, { fullName: 'Luis Ortega' }),
  ];
  const { id, submit } = await signedDraft(owner, {
    procedureId: 'homestead-exemption',
    answers: {
      born: '1980-03-04',
      address: '18 Heron Lane',
      since: '2015',
      kind: 'House',
      shared: 'Yes',
    },
  });
  const { code } = await owner.post(`/cases/${id}/invitations`, { signer: 'co-owner' });
  const { fileKey } = await signInvited(coOwner, code);
  await submit();
  await office.move(id, 'in_review');
  const result = { resultFileKeys: [fileKey], resultValues: { relief: 640 } };
  const issued = (await office.move(id, 'approved', result)).attachments.at(-1);
  const { paragraphs } = await owner.get(`/files/${issued.fileKey}/pages/1/text`);
  for (const value of ['03/04/1980', '18 Heron Lane', 'Luis Ortega', '640'])
    expect(paragraphs.join()).toContain(value);
});
