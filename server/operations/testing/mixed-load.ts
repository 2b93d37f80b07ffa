import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { publishSlot } from '../../appointments/testing/slots';
import {
  fileForm,
  PASSWORD,
  SMALL_PDF,
  type actorsAt,
  type Client,
  type TestAgency,
  type TestCitizen,
} from '../../testing';

/** Repeats a call until it is answered, as the app and a back-office do. */
async function insist(client: Client, path: string, content: unknown) {
  for (let repeated = false; ; repeated = true) {
    const { status, body } = await client
      .send('POST', path, content)
      .catch(() => ({ status: 503, body: undefined }));
    // A move whose reply was lost has been made, so making it again is a conflict.
    if (status < 300 || (repeated && status === 409 && path.endsWith('/status'))) return body;
    if (status !== 503) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
    await pause(100);
  }
}

async function all(client: Client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== undefined;) {
    const page = await client.get(`${path}?limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function journey(agency: TestAgency, citizen: TestCitizen, slotId: string, signs: boolean) {
  const id = randomUUID();
  const pdf = `${SMALL_PDF}%${id}`;
  const { fileKey } = await insist(citizen, '/files', fileForm(pdf));
  const { trackingCode } = await insist(citizen, '/cases', {
    id,
    procedureId: 'permit',
    attachments: [{ docKey: 'proof', fileKey }],
  });
  const plain = await insist(citizen, '/cases', { id: randomUUID(), procedureId: 'permit' });
  await insist(citizen, '/appointments', { caseId: id, slotId });
  await insist(agency, `/office/cases/${id}/messages`, { id: randomUUID(), text: 'Received' });
  const signFileKey = signs
    ? (await insist(agency, '/office/files', fileForm())).fileKey
    : undefined;
  await insist(agency, `/office/cases/${id}/status`, { to: 'action_required', signFileKey });
  if (signs) {
    const { sha256 } = await insist(citizen, `/cases/${id}/signing`, {});
    await insist(citizen, `/cases/${id}/sign`, { sha256, password: PASSWORD });
  }
  const timeline = ['status', 'status', ...(signs ? ['signed'] : [])];
  return [
    { id, trackingCode, timeline, messages: 1, pdf, signatures: signs ? [true] : [] },
    {
      id: plain.id,
      trackingCode: plain.trackingCode,
      timeline: ['status'],
      messages: 0,
      pdf: '',
      signatures: [],
    },
  ];
}

async function asStored(agency: TestAgency, id: string) {
  const { trackingCode, events, attachments } = await agency.get(`/office/cases/${id}`);
  const signatures = [];
  for (const { fileKey } of attachments.filter(({ signed }) => signed)) {
    signatures.push((await agency.post('/verify', fileForm(await agency.download(fileKey)))).valid);
  }
  return {
    id,
    trackingCode,
    timeline: events.map(({ kind }) => kind),
    messages: (await agency.get(`/office/cases/${id}/messages`)).items.length,
    pdf: attachments[0] ? String(await agency.download(attachments[0].fileKey)) : '',
    signatures,
  };
}

/** Citizens and their agency upload, file, book, chat and move cases, and `signers` of them sign. */
export async function startMixedLoad(
  server: ReturnType<typeof actorsAt>,
  people: number,
  signers = 0,
) {
  const agency = await server.agency();
  const slot = await publishSlot(agency, { capacity: 10_000 });
  const citizens = await Promise.all(Array.from({ length: people }, () => server.citizen(agency)));
  const acknowledged: Awaited<ReturnType<typeof journey>> = [];
  let running = true;
  const working = Promise.all(
    citizens.map(async (citizen, at) => {
      while (running) acknowledged.push(...(await journey(agency, citizen, slot.id, at < signers)));
    }),
  );
  working.catch(() => (running = false));

  return {
    /** Resolves when about one more journey a person has ended, with the others mid-way. */
    async progress() {
      const goal = acknowledged.length + 2 * people;
      while (running && acknowledged.length < goal) await pause(20);
    },

    /** Ends the load, and lists whatever was acknowledged but is now missing, changed or doubled. */
    async audit() {
      running = false;
      await working;
      const faults: unknown[] = [];
      for (const expected of acknowledged) {
        const found = await asStored(agency, expected.id).catch(String);
        if (!isDeepStrictEqual(found, expected)) faults.push({ expected, found });
      }
      const events = await all(agency, '/office/events');
      const counts = {
        cases: (await all(agency, '/office/cases')).length,
        submissions: events.filter(({ type }) => type === 'case.submitted').length,
        seatsTwice: 2 * (await agency.get('/office/slots')).items[0].booked,
      };
      if (Object.values(counts).some((count) => count !== acknowledged.length)) faults.push(counts);
      return { cases: acknowledged.length, faults };
    },
  };
}
