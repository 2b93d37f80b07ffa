import { sql } from 'kysely';
import type { AgencyRow } from '../../agencies/tables';
import { batched, idIsIn, idList, type IdList } from '../db/batch';
import { prepared } from '../db/prepared';

export interface Session {
  sessionId: string;
  personId: string;
  userId: string | null;
  expiresAt: string;
  demoSession: number;
}

/** Each row is a session or an agency, with nulls in the other's columns. */
const readRows = prepared((database, ids: Record<'sessions' | 'agencies', IdList>) => {
  const sessions = database.db
    .selectFrom('sessions')
    .select(['id as sessionId', 'personId', 'userId', 'expiresAt', 'demo as demoSession'])
    .where(idIsIn(database, ids.sessions));
  const agencies = database.db
    .selectFrom('agencies')
    .select(['id', 'name', 'region', 'primaryColor', 'locale', 'timeZone', 'apiBase'])
    .select(['active', 'demo', 'logoVersion', 'catalogVersion'])
    .where(idIsIn(database, ids.agencies));
  return database.db
    .selectFrom(sessions.$assertType<Session>().as('session'))
    .fullJoin(agencies.$assertType<AgencyRow>().as('agency'), (join) => join.on(sql.lit(false)))
    .selectAll();
});

/**
 * A request's session and agency. Every request reads them afresh, so that a sign-out or a new
 * catalog holds at once in every process; concurrent requests share one query for both.
 */
export const findIdentity = batched<
  { sessionId?: string; agencyId?: string },
  { session?: Session; agency?: AgencyRow }
>(async (database, wanted) => {
  const rows = await readRows(database, {
    sessions: idList(
      database,
      wanted.map(({ sessionId }) => sessionId),
    ),
    agencies: idList(
      database,
      wanted.map(({ agencyId }) => agencyId),
    ),
  });
  const sessions = new Map<unknown, Session>();
  const agencies = new Map<unknown, AgencyRow>();
  for (const row of rows) {
    if (row.sessionId !== null) sessions.set(row.sessionId, row as Session);
    else {
      const { sessionId, personId, userId, expiresAt, demoSession, ...agency } = row;
      agencies.set(agency.id, agency as AgencyRow);
    }
  }
  return ({ sessionId, agencyId }) => ({
    session: sessions.get(sessionId),
    agency: agencies.get(agencyId),
  });
});
