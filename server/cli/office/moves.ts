import { hash } from 'node:crypto';
import type { SignatureRecord } from '@govproc/core/signing';
import { InvalidArgumentError } from 'commander';
import type { OfficeCase } from '../../cases';
import { OperatorError } from '../../platform/errors';
import { connect } from '../client';
import { printRecord } from '../output';
import {
  casePath,
  day,
  once,
  readList,
  repeated,
  upload,
  type NewCommand,
  type Options,
} from './shared';

interface MoveOptions extends Options {
  note?: string;
  field?: string;
  value?: Record<string, string>;
}

interface StatusOptions extends MoveOptions {
  result?: string[];
  application?: boolean;
  validUntil?: string;
  unsealed?: boolean;
}

interface RequestOptions extends MoveOptions {
  doc?: string[];
  correct?: string[];
  sign?: string;
  due?: string;
}

function fieldValue(pair: string, earlier: Record<string, string> = {}) {
  const [, name, value = ''] = /^(.+?)=(.*)$/s.exec(pair) ?? [];
  if (!name) throw new InvalidArgumentError('Write it as FIELD=VALUE.');
  if (Object.hasOwn(earlier, name)) throw new InvalidArgumentError('Give each field only once.');
  return { ...earlier, [name]: value };
}

async function move(options: MoveOptions, path: string, change: object) {
  const moved = await connect(options).post<OfficeCase>(`${path}/status`, {
    note: options.note,
    ...change,
  });
  const visitCancelled = moved.events.at(-1)?.kind === 'visit_cancelled';
  printRecord(options, moved, {
    [moved.number]: moved.status,
    Appointment: visitCancelled ? 'cancelled, since the case has ended' : undefined,
  });
}

async function signedApplication(options: Options, path: string) {
  const signatures = await readList<SignatureRecord>(options, `${path}/signatures`);
  const signed = signatures.findLast(({ document }) => document === 'application');
  if (!signed) throw new OperatorError('This case has no signed application');
  return signed.fileKey;
}

async function changeStatus(reference: string, to: string, options: StatusOptions) {
  const path = await casePath(options, reference);
  const resultFileKeys = await Promise.all([
    ...(options.application ? [signedApplication(options, path)] : []),
    ...(options.result ?? []).map((file) => upload(options, file)),
  ]);
  await move(options, path, {
    to,
    resultFileKeys,
    sealField: options.field,
    resultValues: options.value,
    resultValidUntil: options.validUntil,
    unsealed: options.unsealed,
  });
}

async function request(reference: string, options: RequestOptions) {
  const { note, doc, correct, sign } = options;
  if (!note?.trim() && !doc && !correct && !sign)
    throw new OperatorError('Say what you need with --note, --doc, --correct or --sign');
  await move(options, await casePath(options, reference), {
    to: 'action_required',
    requestedDocs: doc?.map((label) => ({
      key: `requested-${hash('sha256', label).slice(0, 12)}`,
      label,
    })),
    correctFields: correct,
    signFileKey: sign && (await upload(options, sign)),
    signField: options.field,
    signValues: options.value,
    dueOn: options.due,
  });
}

export function defineMoves(command: NewCommand): void {
  command('status <case> <status>', 'Move a case: in_review, approved, rejected or closed')
    .option('--note <text>', 'shown to the citizen on the timeline', once)
    .option('--result <file>', 'a document to issue; repeat it for more', repeated)
    .option('--application', 'issue the signed application itself')
    .option('--field <name>', 'the box that takes the seal (default: blank space)', once)
    .option('--value <field=value>', 'fill a field before sealing; repeat it for more', fieldValue)
    .option('--valid-until <date>', 'the last day that the documents hold', day)
    .option('--unsealed', 'issue a PDF as it is if it cannot be sealed')
    .action(changeStatus);

  command('request <case>', 'Ask the citizen for an answer, documents, a correction or a signature')
    .option('--note <text>', 'what you need, and why', once)
    .option('--doc <label>', 'a document to send; repeat it for more', repeated)
    .option('--correct <key>', 'an answer to correct, by its key; repeat it for more', repeated)
    .option('--sign <pdf>', 'a PDF to sign', once)
    .option('--field <name>', 'its box to sign in, or none for blank space', once)
    .option('--value <field=value>', 'fill one of its fields; repeat it for more', fieldValue)
    .option('--due <date>', 'the last day to answer', day)
    .action(request);
}
