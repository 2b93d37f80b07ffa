import { normalizeCode, whatIsAwaited, type Tracking } from '@govproc/core/cases';
import type { Caller } from '../access';
import { listEvents, requestOf } from '../cases';
import { limitFailures, MINUTE, notFound, spend, type Context } from '../platform';

const LOOKUPS = { name: 'lookup', max: 5, windowMs: MINUTE };
/** A device id costs nothing to change, so guessing is also limited by address. */
const FAILED_LOOKUPS = { name: 'failed-lookup', max: 60, windowMs: MINUTE };

interface Asker {
  address: string;
  deviceId?: string;
  caller?: Caller;
}

export async function lookUpCode(
  ctx: Context,
  { address, deviceId, caller }: Asker,
  code: string,
): Promise<Tracking> {
  await spend(ctx, LOOKUPS, deviceId ? `device ${deviceId}` : address);
  const found = await limitFailures(ctx, FAILED_LOOKUPS, address, () =>
    ctx.db
      .selectFrom('cases')
      .innerJoin('agencies', 'agencies.id', 'cases.agencyId')
      .select([
        'cases.id as caseId',
        'agencyId',
        'personId',
        'name as agencyName',
        'procedureName',
        'status',
        'outcome',
        'request',
      ])
      .where('trackingCode', '=', normalizeCode(code))
      .executeTakeFirst(),
  );
  if (!found) throw notFound('Tracking code');
  const { caseId, agencyId, personId, request, ...shown } = found;
  const events = (await listEvents(ctx, caseId))
    .filter(({ kind }) => kind === 'status')
    .map(({ from, to, at }) => ({ from, to, at }));
  return {
    ...shown,
    awaits: whatIsAwaited(requestOf(found)),
    events,
    own: caller?.personId === personId ? { agencyId, caseId } : undefined,
  };
}
