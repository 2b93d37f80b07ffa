import type { Appointment, Slot } from '@govproc/core/appointments';
import { sql, type Generated } from 'kysely';
import { required, serialKey, type Migration } from '../platform';

declare module '../platform/db' {
  interface Tables {
    /** `booked` counts the appointments that are booked or attended. */
    slots: Omit<Slot, 'timeZone'> & { cancelledAt: string | null };
    appointments: Pick<
      Appointment,
      'id' | 'agencyId' | 'caseId' | 'slotId' | 'status' | 'cancelReason' | 'reminderAt'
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
];
