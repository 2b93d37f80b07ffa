import { dropMail } from '../mail';
import { runHooks, scrubSoon, type Context } from '../platform';
import { endSessionsOf } from './sessions';

declare module '../platform/hooks' {
  interface Hooks {
    /**
     * Deletes what is the person's alone, so that no agency has a say in it. Given their id. It is
     * also run outside a transaction.
     */
    erasePrivateData: string;
    /** Deletes the rest that the domain holds of a person, outside their cases. Given their id. */
    erasePerson: string;
  }
}

/** Erases an account and all that is the person's alone. Cases that an agency keeps remain. */
export function erasePerson(ctx: Context, personId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await runHooks(tx, 'erasePerson', personId);
    await runHooks(tx, 'erasePrivateData', personId);
    await dropMail(tx, { personId });
    await endSessionsOf(tx, personId);
    await tx.db.deleteFrom('users').where('id', '=', personId).execute();
    scrubSoon(tx);
  });
}
