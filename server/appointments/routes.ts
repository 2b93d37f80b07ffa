import {
  appointmentSchema,
  bookingSchema,
  slotInputSchema,
  slotSchema,
} from '@govproc/core/appointments';
import { z } from 'zod';
import { callerOf } from '../access';
import { agencyOf } from '../agencies';
import { ownCase } from '../cases';
import { idParams, listOf, pageQuery, timestamp, type Api, type Context } from '../platform';
import { bookSlot } from './book-slot';
import { cancelBooking, cancelSlot, markAttendance } from './end-booking';
import { caseAppointments, listAppointments } from './find-appointments';
import { listSlots } from './find-slots';
import { publishSlots } from './publish-slots';

const id = idParams.shape.id;
/** A calendar needs a month of slots at a time. */
const longPage = pageQuery.extend({ limit: z.coerce.number().int().min(1).max(1000).default(500) });
const slotList = { 200: listOf(slotSchema) };
const appointmentList = { 200: listOf(appointmentSchema) };
const oneAppointment = { 200: appointmentSchema };

function citizenRoutes(api: Api, ctx: Context) {
  api.get(
    '/slots',
    {
      schema: {
        summary: 'List the slots of a procedure that can be booked',
        querystring: longPage.extend({ procedureId: id }),
        response: slotList,
      },
    },
    (request) => listSlots(ctx, agencyOf(request), 'bookable', request.query),
  );

  api.post(
    '/appointments',
    { schema: { summary: 'Book a slot', body: bookingSchema, response: oneAppointment } },
    (request) => bookSlot(ctx, agencyOf(request), callerOf(request), request.body),
  );

  api.get(
    '/appointments',
    {
      schema: {
        summary: 'List my bookings to come; without X-Agency-Id, those at every agency',
        querystring: longPage,
        response: appointmentList,
      },
    },
    (request) =>
      listAppointments(ctx, {
        ...request.query,
        agencyId: request.headers['x-agency-id'] ? agencyOf(request).id : undefined,
        personId: callerOf(request).personId,
        status: 'booked',
        from: timestamp(ctx),
      }),
  );

  api.get(
    '/cases/:id/appointments',
    {
      schema: {
        summary: 'List my case’s appointments, the latest booking first',
        params: idParams,
        response: appointmentList,
      },
    },
    async (request) => {
      const row = await ownCase(ctx, agencyOf(request), callerOf(request), request.params.id);
      return { items: await caseAppointments(ctx, row.id) };
    },
  );

  api.delete(
    '/appointments/:id',
    { schema: { summary: 'Cancel my appointment', params: idParams, response: oneAppointment } },
    (request) => cancelBooking(ctx, agencyOf(request), callerOf(request), request.params.id),
  );
}

function officeRoutes(api: Api, ctx: Context) {
  api.post(
    '/office/slots',
    {
      schema: {
        summary: 'Publish slots',
        body: z.object({ items: z.array(slotInputSchema) }),
        response: slotList,
      },
    },
    async (request) => ({ items: await publishSlots(ctx, agencyOf(request), request.body.items) }),
  );

  api.get(
    '/office/slots',
    {
      schema: {
        summary: 'List the slots to come, full ones too',
        querystring: longPage.extend({ procedureId: id.optional() }),
        response: slotList,
      },
    },
    (request) => listSlots(ctx, agencyOf(request), 'all', request.query),
  );

  api.delete(
    '/office/slots/:id',
    {
      schema: {
        summary: 'Cancel a slot and its appointments',
        params: idParams,
        response: { 200: z.object({ cancelledAppointments: z.number() }) },
      },
    },
    async (request) => ({
      cancelledAppointments: await cancelSlot(ctx, agencyOf(request), request.params.id),
    }),
  );

  api.get(
    '/office/appointments',
    {
      schema: {
        summary: 'List appointments in the order that they start',
        querystring: longPage.extend({
          caseId: id.optional(),
          slotId: id.optional(),
          status: appointmentSchema.shape.status.optional(),
        }),
        response: appointmentList,
      },
    },
    (request) => listAppointments(ctx, { ...request.query, agencyId: agencyOf(request).id }),
  );

  api.post(
    '/office/appointments/:id/attendance',
    {
      schema: {
        summary: 'Record whether the citizen came',
        params: idParams,
        body: z.object({ attended: z.boolean() }),
        response: oneAppointment,
      },
    },
    (request) => markAttendance(ctx, agencyOf(request), request.params.id, request.body.attended),
  );
}

export function routes(api: Api, ctx: Context): void {
  citizenRoutes(api, ctx);
  officeRoutes(api, ctx);
}
