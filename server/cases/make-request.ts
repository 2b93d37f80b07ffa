import { randomUUID } from 'node:crypto';
import {
  labelOfPart,
  partWith,
  type AgencyRequest,
  type StatusChange,
  type StatusEvent,
} from '@govproc/core/cases';
import type { Procedure } from '@govproc/core/catalog';
import { dayIn } from '@govproc/core/forms';
import { procedureVersion } from '../catalog';
import { getFile } from '../files';
import { invalid, type Context } from '../platform';
import type { StatusRequest } from './hooks';
import type { CaseRow } from './tables';

const REQUEST = ['requestedDocs', 'signFileKey', 'correctFields', 'dueOn'] as const;
/** Each setting, and the file that it is about. */
const ABOUT = {
  signField: 'signFileKey',
  signValues: 'signFileKey',
  sealField: 'resultFileKeys',
  resultValues: 'resultFileKeys',
  resultValidUntil: 'resultFileKeys',
} as const;

const refusal = (field: string, message: string) => invalid(message, { [field]: message });

function partsToCorrect(procedure: Procedure, keys: string[] = []) {
  const parts = keys.map((key) => {
    const part = partWith(procedure, key);
    if (part) return part;
    const known = procedure.fields.map((field) => field.key).join(', ') || 'none';
    throw refusal('correctFields', `This case has no question ${key}. Its keys: ${known}`);
  });
  return [...new Map(parts.map((part) => [part.key, part])).values()];
}

/** Refuses a change whose parts do not fit together, so that none is dropped. */
export async function checkChange(ctx: Context, { agency, row, change }: StatusRequest) {
  const { to, requestedDocs = [], correctFields, dueOn } = change;
  const has = (name: keyof StatusChange) => Object.keys(change[name] ?? {}).length > 0;
  if (to !== 'action_required' && REQUEST.some(has)) {
    throw refusal('to', 'Documents, corrections and signatures are requested with action_required');
  }
  for (const [setting, file] of Object.entries(ABOUT)) {
    if (has(setting as keyof typeof ABOUT) && !has(file))
      throw refusal(setting, `${setting} needs ${file}`);
  }
  if (new Set(requestedDocs.map(({ key }) => key)).size < requestedDocs.length) {
    throw refusal('requestedDocs', 'Two requested documents have the same key');
  }
  if (has('correctFields') && has('signFileKey')) {
    throw refusal('correctFields', 'Ask for a correction and for a signature one after the other');
  }
  if (dueOn && dueOn < dayIn(agency.timeZone, ctx.now())) {
    throw refusal('dueOn', 'The due date has passed');
  }
  partsToCorrect(await procedureVersion(ctx, row.procedureVersion), correctFields);
}

/** The request that a change opens, and how the timeline remembers it. */
export async function makeRequest(tx: Context, row: CaseRow, change: StatusChange) {
  if (change.to !== 'action_required') return undefined;
  const { note, requestedDocs = [], signFileKey, signField, dueOn } = change;
  const procedure = await procedureVersion(tx, row.procedureVersion);
  const parts = partsToCorrect(procedure, change.correctFields);
  const request: AgencyRequest = {
    id: randomUUID(),
    note: note || null,
    requestedDocs,
    signFileKey: signFileKey || null,
    signField,
    correctFields: parts.length > 0 ? parts.map(({ key }) => key) : undefined,
    dueOn,
    answeredAt: null,
  };
  const asked: StatusEvent['asked'] = {
    documents: requestedDocs.map(({ label }) => label),
    corrections: parts.map(labelOfPart),
    signature: signFileKey ? (await getFile(tx, signFileKey)).name : undefined,
    dueOn,
  };
  return { request, asked };
}
