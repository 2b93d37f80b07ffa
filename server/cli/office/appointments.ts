import { hash } from 'node:crypto';
import type { Appointment, Slot } from '@govproc/core/appointments';
import { Argument } from 'commander';
import { OperatorError } from '../../platform/errors';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { caseId, clockTime, readList, type NewCommand, type Options } from './shared';

function printSlots(options: Options, slots: Slot[]) {
  printList(options, slots, {
    ID: ({ id }) => id,
    STARTS: ({ startsAt, timeZone }) => clockTime(startsAt, timeZone),
    BOOKED: ({ booked, capacity }) => `${booked} of ${capacity}`,
    PROCEDURE: ({ procedureId }) => procedureId,
    OFFICE: ({ office }) => office,
  });
}

async function publishSlots(
  procedureId: string,
  times: string[],
  options: Options & { office: string; capacity: string },
) {
  const { office } = options;
  const slots = times
    .map((time) => time.trim().replace(' ', 'T'))
    .map((startsAt) => ({
      // The same id each time, so that running a command twice does not double the seats.
      id: hash('sha256', JSON.stringify([procedureId, office, startsAt])).slice(0, 12),
      procedureId,
      startsAt,
      office,
      capacity: Number(options.capacity),
    }));
  const { items } = await connect(options).post<{ items: Slot[] }>('/office/slots', {
    items: slots,
  });
  printSlots(options, items);
}

async function cancelSlot(id: string, options: Options) {
  const reply = await connect(options).delete<{ cancelledAppointments: number }>(
    `/office/slots/${encodeURIComponent(id)}`,
  );
  printRecord(options, reply, {
    'Slot cancelled': id,
    'Appointments cancelled': reply.cancelledAppointments,
  });
}

async function listAppointments(options: Options & { status: string; slot?: string }) {
  const filter = { status: options.status, slotId: options.slot };
  printList(options, await readList<Appointment>(options, '/office/appointments', filter), {
    STARTS: ({ startsAt, timeZone }) => clockTime(startsAt, timeZone),
    CASE: ({ caseNumber }) => caseNumber,
    STATUS: ({ status, cancelReason }) => (cancelReason ? `${status} (${cancelReason})` : status),
    OFFICE: ({ office }) => office,
  });
}

async function markAttendance(reference: string, outcome: string, options: Options) {
  const filter = { caseId: await caseId(options, reference), status: 'booked' };
  const [booking] = await readList<Appointment>(options, '/office/appointments', filter);
  if (!booking) throw new OperatorError(`Case ${reference} has no booked appointment`);
  const marked = await connect(options).post<Appointment>(
    `/office/appointments/${booking.id}/attendance`,
    { attended: outcome === 'attended' },
  );
  printRecord(options, marked, { [marked.caseNumber]: outcome });
}

export function defineAppointments(command: NewCommand): void {
  command(
    'publish-slots <procedure-id> <times...>',
    'Offer slots at times on the agency’s clock, such as 2031-05-06T09:30',
  )
    .requiredOption('--office <place>', 'where to go')
    .option('--capacity <seats>', 'how many people each slot takes', '1')
    .action(publishSlots);

  command('slots [procedure-id]', 'List the slots to come').action(
    async (procedureId: string | undefined, options: Options) =>
      printSlots(options, await readList(options, '/office/slots', { procedureId })),
  );

  command('cancel-slot <slot-id>', 'Cancel a slot, and tell those who booked it').action(
    cancelSlot,
  );

  command('appointments', 'List appointments in the order that they start')
    .option('--status <status>', 'booked, attended or cancelled', 'booked')
    .option('--slot <slot-id>', 'only those in this slot')
    .action(listAppointments);

  command('attendance <case>', 'Record whether the citizen came')
    .addArgument(new Argument('<outcome>').choices(['attended', 'missed']))
    .action(markAttendance);
}
