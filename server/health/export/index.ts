import { EXPORTS, type ExportFormat } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import { type Context, timestamp } from '../../platform';
import { toCsv } from './csv';
import { toFhirBundle } from './fhir';
import { exportedStudies } from './results';

async function write(ctx: Context, userId: string, format: ExportFormat): Promise<string> {
  const studies = await exportedStudies(ctx, userId);
  if (format === 'csv') return toCsv(studies);
  const { fullName } = await ctx.db
    .selectFrom('users')
    .select('fullName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return JSON.stringify(toFhirBundle(fullName, studies, timestamp(ctx)));
}

export async function sendExport(
  ctx: Context,
  reply: FastifyReply,
  userId: string,
  format: ExportFormat,
) {
  const content = await write(ctx, userId, format);
  const { name, mime } = EXPORTS[format];
  return reply
    .type(`${mime}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(content);
}
