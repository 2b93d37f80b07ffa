import { randomUUID } from 'node:crypto';
import type { User } from '@govproc/core/accounts';
import type { AgencyInput } from '@govproc/core/agencies';
import type { Case, CaseDetail, CaseInput, CaseStatus, StoredFile } from '@govproc/core/cases';
import type { ProcedureInput } from '@govproc/core/catalog';
import { createClient, fileForm, type Client } from './client';

export const ADMIN_KEY = 'an-admin-key-only-for-tests';
export const PASSWORD = 'correct horse battery';

/** What a new test agency publishes unless told otherwise. It asks for nothing. */
export const PERMIT: ProcedureInput = {
  id: 'permit',
  name: 'Street permit',
  mode: 'online',
  guestAllowed: true,
  fields: [{ key: 'reason', label: 'Reason', type: 'text' }],
  requiredDocs: [{ key: 'proof', label: 'Proof of address', required: false }],
};

export type TestAgency = ReturnType<typeof asAgency>;
export type TestGuest = ReturnType<typeof asCitizen>;
export type TestCitizen = TestGuest & { user: User; email: string; password: string };

const unique = (prefix: string) => `${prefix}-${randomUUID().slice(0, 8)}`;

function fileHelpers(client: Client, path: string) {
  return {
    upload: (bytes?: Uint8Array | string, name?: string): Promise<StoredFile> =>
      client.post(path, fileForm(bytes, name)),
    async download(fileKey: string) {
      const { status, bytes } = await client.send('GET', `${path}/${fileKey}`);
      if (status !== 200) throw new Error(`The download answered ${status}`);
      return bytes;
    },
  };
}

/** An agency's back-office. */
export function asAgency(url: string, id: string, key: string) {
  const client = createClient(url, { authorization: `Bearer ${key}` });
  return {
    ...client,
    ...fileHelpers(client, '/office/files'),
    id,
    key,
    publish: (items: ProcedureInput[]) => client.put('/office/procedures', { items }),
    move: (caseId: string, to: CaseStatus, more: object = {}): Promise<CaseDetail> =>
      client.post(`/office/cases/${caseId}/status`, { to, ...more }),
  };
}

/** A citizen or guest at one agency. */
export function asCitizen(url: string, agencyId: string, token: string) {
  const client = createClient(url, { authorization: `Bearer ${token}`, 'x-agency-id': agencyId });
  return {
    ...client,
    ...fileHelpers(client, '/files'),
    agencyId,
    token,
    fileCase: (input: Partial<CaseInput> = {}): Promise<Case> =>
      client.post('/cases', { id: randomUUID(), procedureId: PERMIT.id, ...input }),
  };
}

export type Actors = ReturnType<typeof actorsAt>;

/** Sets people up through the API of any server that was started with `ADMIN_KEY`. */
export function actorsAt(url: string) {
  const anonymous = createClient(url);
  const admin = anonymous.with({ authorization: `Bearer ${ADMIN_KEY}` });
  return {
    url,
    anonymous,
    admin,

    async agency(
      given: Partial<AgencyInput> & { id?: string; procedures?: ProcedureInput[] } = {},
    ) {
      const { id = unique('agency'), procedures = [PERMIT], ...details } = given;
      await admin.put(`/admin/agencies/${id}`, {
        name: 'Riverside Council',
        region: 'Riverside',
        primaryColor: '#176B87',
        locale: 'en',
        timeZone: 'America/New_York',
        ...details,
      });
      const agency = asAgency(url, id, (await admin.post(`/admin/agencies/${id}/keys`)).key);
      await agency.publish(procedures);
      return agency;
    },

    async citizen(
      agency: { id: string },
      profile: Record<string, string> = {},
    ): Promise<TestCitizen> {
      const { email = `${unique('citizen')}@example.org`, password = PASSWORD } = profile;
      const registration = {
        fullName: 'Ana María Núñez',
        nationalId: '0123456789',
        ...profile,
        email,
        password,
      };
      const { token, user } = await anonymous
        .with({ 'x-agency-id': agency.id })
        .post('/auth/register', registration);
      return { ...asCitizen(url, agency.id, token), user, email, password };
    },

    async guest(agency: { id: string }) {
      return asCitizen(url, agency.id, (await anonymous.post('/auth/guest')).token);
    },
  };
}
