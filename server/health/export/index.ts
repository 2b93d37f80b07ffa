import { Readable } from 'node:stream';
import { EXPORTS, type ExportFormat } from '@govproc/core/studies';
import type { FastifyReply } from 'fastify';
import { type Context, onBehalfOf, timestamp } from '../../platform';
import { listAll, runsOf, wholeRows } from '../find-studies';
import { describePerson } from '../patients';
import { type Person, readChoices } from '../profile';
import { compute } from '../workers';
import { CSV_HEAD } from './csv';
import { fhirFrame } from './fhir';

/** A full account comes to 100 MB of FHIR, so it is written and sent in parts. */
const RESULTS_A_PART = 5000;

export async function sendExport(
  ctx: Context,
  reply: FastifyReply,
  person: Person,
  format: ExportFormat,
) {
  const choices = await readChoices(ctx, person);
  const listed = await listAll(ctx, person);
  const fhir = fhirFrame(await describePerson(ctx, person), timestamp(ctx));
  const { patientUrl } = fhir;

  async function* parts() {
    yield format === 'csv' ? CSV_HEAD : fhir.head;
    for (const some of runsOf(listed, RESULTS_A_PART)) {
      const rows = await wholeRows(ctx, some);
      yield await onBehalfOf({ id: person.userId }, () =>
        compute('exportPart', { rows, choices, format, patientUrl }),
      );
    }
    if (format === 'fhir') yield fhir.tail;
  }

  const { name, mime } = EXPORTS[format];
  return reply
    .type(`${mime}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(parts(), { objectMode: false }));
}
