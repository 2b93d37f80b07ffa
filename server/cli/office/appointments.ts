import { hash } from 'node:crypto';
import {
  CLOSES_BEFORE_MS,
  isUpcoming,
  slotInputSchema,
  type Appointment,
  type Slot,
} from '@govproc/core/appointments';
import { Argument } from 'commander';
import { OperatorError } from '../../platform/errors';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import {
  caseId,
  clockTime,
  count,
  day,
  once,
  readList,
  type NewCommand,
  type Options,
} from './shared';
import { holidays, repeatWeekly, weekdays, type Weekly } from './weekly';

function printSlots(options: Options, slots: Slot[]) {
  printList(options, slots, {
    ID: ({ id }) => id,
    STARTS: ({ startsAt, timeZone }) => clockTime(startsAt, timeZone),
    BOOKED: ({ booked, capacity }) => `${booked} of ${capacity}`,
    PROCEDURE: ({ procedureId }) => procedureId,
    OFFICE: ({ office }) => office,
  });
}

function slotTime(typed: string): string {
  const time = typed
    .trim()
    .replace(/(?:\s+|T)(\d\d?)/, (_, hour: string) => `T${hour.padStart(2, '0')}`);
  const { error } = slotInputSchema.shape.startsAt.safeParse(time);
  if (error) throw new OperatorError(`${typed.trim()}: ${error.issues[0]?.message}`);
  return time;
}

/** The same id each time, however the time is spelled, so that no run doubles the seats. */
async function slotIds(options: Options, procedureId: string, office: string) {
  const offered = new Map<string | number, string>();
  for (const slot of await readList<Slot>(options, '/office/slots', { procedureId })) {
    if (slot.office !== office) continue;
    offered.set(Date.parse(slot.startsAt), slot.id);
    offered.set(clockTime(slot.startsAt, slot.timeZone).replace(' ', 'T'), slot.id);
  }
  return (time: string) =>
    offered.get(/T.*[Z+-]/.test(time) ? Date.parse(time) : time.slice(0, 16)) ??
    hash('sha256', JSON.stringify([procedureId, office, time])).slice(0, 12);
}

async function publishSlots(
  procedureId: string,
  typed: string[],
  options: Options & Weekly & { office: string; address?: string; capacity: number },
) {
  const times = repeatWeekly(typed, options).map(slotTime);
  const office = options.office.trim();
  const idAt = await slotIds(options, procedureId, office);
  const { items } = await connect(options).post<{ items: Slot[] }>('/office/slots', {
    items: times.map((startsAt) => ({
      id: idAt(startsAt),
      procedureId,
      startsAt,
      office,
      address: options.address,
      capacity: options.capacity,
    })),
  });
  printSlots(options, items);
  for (const { startsAt, timeZone } of items) {
    if (Date.parse(startsAt) - Date.now() > CLOSES_BEFORE_MS) continue;
    console.error(`warning: ${clockTime(startsAt, timeZone)} is past, or too soon to be booked`);
  }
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

function statusOf(appointment: Appointment) {
  const { status, cancelReason } = appointment;
  if (status === 'booked' && !isUpcoming(appointment, Date.now())) return 'past: record attendance';
  return cancelReason ? `${status} (${cancelReason})` : status;
}

async function listAppointments(options: Options & { status: string; slot?: string }) {
  const filter = { status: options.status, slotId: options.slot };
  printList(options, await readList<Appointment>(options, '/office/appointments', filter), {
    STARTS: ({ startsAt, timeZone }) => clockTime(startsAt, timeZone),
    CASE: ({ caseNumber }) => caseNumber,
    STATUS: statusOf,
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
    'Offer slots at times on the agency’s clock, such as 2031-05-06T09:30, or 09:30 with --from and --to',
  )
    .requiredOption('--office <place>', 'where to go', once)
    .option(
      '--address <text>',
      'its address (default: that of the procedure’s office of that name)',
      once,
    )
    .option('--from <date>', 'repeat the times weekly, from this day', day)
    .option('--to <date>', 'to this day', day)
    .option('--days <days>', 'on these days, such as mon-wed,fri (default: mon-fri)', weekdays)
    .option('--except <dates>', 'holidays, such as 2031-05-01,2031-12-24..2031-12-31', holidays)
    .option('--capacity <seats>', 'how many people each slot takes', count, 1)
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
