import { hash } from 'node:crypto';
import type { OfficeCase } from '../../cases';
import { OperatorError } from '../../platform/errors';
import { connect } from '../client';
import { printRecord } from '../output';
import { casePath, repeated, upload, type NewCommand, type Options } from './shared';

interface MoveOptions extends Options {
  note?: string;
  result?: string[];
  doc?: string[];
  sign?: string;
}

async function move(reference: string, to: string, options: MoveOptions) {
  const { note, result = [], doc = [], sign } = options;
  const path = await casePath(options, reference);
  const moved = await connect(options).post<OfficeCase>(`${path}/status`, {
    to,
    note,
    requestedDocs: doc.map((label) => ({
      key: `requested-${hash('sha256', label).slice(0, 12)}`,
      label,
    })),
    signFileKey: sign && (await upload(options, sign)),
    resultFileKeys: await Promise.all(result.map((file) => upload(options, file))),
  });
  printRecord(options, moved, { [moved.number]: moved.status });
}

export function defineMoves(command: NewCommand): void {
  command('status <case> <status>', 'Move a case: in_review, approved, rejected or closed')
    .option('--note <text>', 'shown to the citizen on the timeline')
    .option('--result <file>', 'a document to issue; repeat it for more', repeated)
    .action(move);

  command('request <case>', 'Ask the citizen for an answer, documents or a signature')
    .option('--note <text>', 'what you need, and why')
    .option('--doc <label>', 'a document to send; repeat it for more', repeated)
    .option('--sign <pdf>', 'a PDF to sign')
    .action((reference: string, options: MoveOptions) => {
      if (!options.note && !options.doc && !options.sign)
        throw new OperatorError('Say what you need with --note, --doc or --sign');
      return move(reference, 'action_required', options);
    });
}
