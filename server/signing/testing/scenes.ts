import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import type { CaseInput } from '@govproc/core/cases';
import type { ProcedureInput } from '@govproc/core/catalog';
import { deviceStatement } from '@govproc/core/signing';
import type { TestAgency, TestCitizen, TestGuest } from '../../testing';

/** A procedure whose application must be signed. */
export const LICENCE: ProcedureInput = {
  id: 'licence',
  name: 'Street vendor licence',
  mode: 'online',
  needsSignature: true,
  fields: [
    { key: 'trade', label: 'Trade name', type: 'text', required: true },
    { key: 'area', label: 'Area in square metres', type: 'number' },
    { key: 'opens', label: 'Opening day', type: 'date' },
  ],
  requiredDocs: [{ key: 'plan', label: 'Site plan', required: false }],
};

/** A procedure that a spouse signs too, if there is one. */
export const HOUSING: ProcedureInput = {
  id: 'housing',
  name: 'Housing grant',
  mode: 'online',
  needsSignature: true,
  declaration: 'All that I state here is true.',
  fields: [
    { key: 'address', label: 'Address', type: 'text', required: true },
    { key: 'married', label: 'Married', type: 'choice', options: ['Yes', 'No'], required: true },
  ],
  signers: [{ key: 'spouse', label: 'Spouse', when: { field: 'married', is: 'Yes' } }],
};

/** A submitted case in which the agency asks for a signature on `pdf`. */
export async function requestSignature(
  agency: TestAgency,
  citizen: TestCitizen,
  pdf?: Uint8Array,
  more = {},
) {
  const { id } = await citizen.fileCase();
  const { fileKey } = await agency.upload(pdf, 'Agreement.pdf');
  const { request } = await agency.move(id, 'action_required', { signFileKey: fileKey, ...more });
  return { id, fileKey, requestId: request?.id };
}

export const offerOf = (citizen: TestCitizen, id: string) => citizen.post(`/cases/${id}/signing`);

/** The body that signs what the case awaits, with the citizen's password. */
export async function consentTo(citizen: TestCitizen, id: string) {
  return { sha256: (await offerOf(citizen, id)).sha256, password: citizen.password };
}

export async function signCase(citizen: TestCitizen, id: string) {
  return citizen.post(`/cases/${id}/sign`, await consentTo(citizen, id));
}

export function newDeviceKey() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-65);
  return { privateKey, publicKey: point.toString('hex') };
}

/** Enrols a phone. `prove` makes the body with which it signs an offer. */
export async function enrolPhone(citizen: TestCitizen, name = 'Pixel 8') {
  const { privateKey, publicKey } = newDeviceKey();
  const { keyId } = await citizen
    .with({ 'x-device-id': name })
    .post('/signing-devices', { password: citizen.password, name, publicKey });
  function prove(caseId: string, { sha256, challenge }: { sha256: string; challenge: string }) {
    const statement = Buffer.from(deviceStatement({ caseId, sha256, challenge }));
    const signature = sign('sha256', statement, { key: privateKey, dsaEncoding: 'ieee-p1363' });
    return { sha256, device: { keyId, challenge, signature: signature.toString('hex') } };
  }
  return { keyId, prove };
}

/** A draft that its applicant has signed. `save` and `submit` take changes to its body. */
export async function signedDraft(citizen: TestCitizen, input: Partial<CaseInput>) {
  const body = { id: randomUUID(), ...input };
  const save = (changes = {}) => citizen.post('/cases', { ...body, ...changes, draft: true });
  const submit = (changes = {}) => citizen.outcome('POST', '/cases', { ...body, ...changes });
  await save();
  return { id: body.id, save, submit, record: await signCase(citizen, body.id) };
}

/** A signed draft of `HOUSING`, whose applicant has invited their spouse. */
export async function inviteSpouse(citizen: TestCitizen) {
  const answers = { address: '1 Elm Street', married: 'Yes' };
  const draft = await signedDraft(citizen, { procedureId: HOUSING.id, answers });
  const { code } = await citizen.post(`/cases/${draft.id}/invitations`, { signer: 'spouse' });
  return { ...draft, code };
}

export async function signInvited(citizen: TestCitizen, code: string) {
  const { sha256 } = await citizen.post(`/invitations/${code}/signing`);
  return citizen.post(`/invitations/${code}/sign`, { sha256, password: citizen.password });
}

/** An approved case with one issued PDF, and what its holder's list says of that. */
export async function issuePermit(
  agency: TestAgency,
  citizen: TestGuest,
  more = {},
  pdf?: Uint8Array,
) {
  const { id } = await citizen.fileCase();
  const { fileKey } = await agency.upload(pdf, 'Permit.pdf');
  await agency.move(id, 'in_review');
  await agency.move(id, 'approved', { resultFileKeys: [fileKey], ...more });
  return (await citizen.get(`/cases/${id}/documents`)).items[0];
}
