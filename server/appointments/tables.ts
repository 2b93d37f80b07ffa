import type { Appointment, Slot } from '@govproc/core/appointments';
import { sql, type Generated } from 'kysely';
import { required, serialKey, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** `booked` counts the appointments that are booked or attended. */
    slots: Omit<Slot, 'timeZone'> & { cancelledAt: string | null };
    /** `startsAt` repeats the slot's, which never changes, so that one index orders a list. */
    appointments: Pick<
      Appointment,
      | 'id'
      | 'agencyId'
      | 'caseId'
      | 'slotId'
      | 'startsAt'
      | 'status'
      | 'cancelReason'
      | 'reminderAt'
    > & { seq: Generated<number> };
  }
}

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('slots')
      .addColumn('agencyId', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('procedureId', 'text', required)
      .addColumn('startsAt', 'text', required)
      .addColumn('office', 'text', required)
      .addColumn('capacity', 'integer', required)
      .addColumn('booked', 'integer', required)
      .addColumn('cancelledAt', 'text')
      .addPrimaryKeyConstraint('slots_key', ['agencyId', 'id'])
      .execute();
    await schema
      .createIndex('slots_calendar')
      .on('slots')
      .columns(['agencyId', 'procedureId', 'startsAt', 'id'])
      .execute();
    await schema
      .createIndex('slots_by_time')
      .on('slots')
      .columns(['agencyId', 'startsAt', 'id'])
      .execute();
    await schema
      .createTable('appointments')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('agencyId', 'text', required)
      .addColumn('caseId', 'text', (column) =>
        column.notNull().references('cases.id').onDelete('cascade'),
      )
      .addColumn('slotId', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('cancelReason', 'text')
      .addColumn('reminderAt', 'text')
      .execute();
    await schema.createIndex('appointments_case').on('appointments').column('caseId').execute();
    await schema
      .createIndex('appointments_slot')
      .on('appointments')
      .columns(['slotId', 'agencyId'])
      .execute();
    await schema
      .createIndex('appointments_one_booking')
      .on('appointments')
      .column('caseId')
      .unique()
      .where(sql.ref('status'), '=', 'booked')
      .execute();
  },
  async (db) => {
    const { schema } = db;
    await schema
      .alterTable('appointments')
      .addColumn('startsAt', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await db
      .updateTable('appointments')
      .from('slots')
      .set(({ ref }) => ({ startsAt: ref('slots.startsAt') }))
      .whereRef('slots.agencyId', '=', 'appointments.agencyId')
      .whereRef('slots.id', '=', 'appointments.slotId')
      .execute();
    await schema.dropIndex('appointments_slot').execute();
    const lists = { agency: [], status: ['status'], slot: ['slotId'] };
    for (const [name, columns] of Object.entries(lists)) {
      await schema
        .createIndex(`appointments_by_${name}`)
        .on('appointments')
        .columns(['agencyId', ...columns, 'startsAt', 'seq'])
        .execute();
    }
    await schema
      .createIndex('slots_free')
      .on('slots')
      .columns(['agencyId', 'procedureId', 'startsAt', 'id'])
      .where(sql<boolean>`"cancelledAt" is null and booked < capacity`)
      .execute();
  },
  async ({ schema }) => {
    await schema.alterTable('slots').addColumn('address', 'text').execute();
    // A case may book again while a past visit awaits its attendance. Its lock keeps it to one.
    await schema.dropIndex('appointments_one_booking').execute();
  },
];
