import { EXPORTS, type ExportFormat } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import { type Context, timestamp } from '../../platform';
import { allStudyRows } from '../find-studies';
import { describePerson } from '../patients';
import { type Person, readChoices } from '../profile';
import { compute } from '../workers';

export async function sendExport(
  ctx: Context,
  reply: FastifyReply,
  person: Person,
  format: ExportFormat,
) {
  const { buffer, byteOffset, length } = await compute('export', {
    format,
    now: timestamp(ctx),
    patient: await describePerson(ctx, person),
    choices: await readChoices(ctx, person),
    rows: await allStudyRows(ctx, person),
  });
  const { name, mime } = EXPORTS[format];
  return reply
    .type(`${mime}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Buffer.from(buffer, byteOffset, length));
}
