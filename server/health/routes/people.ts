import { patientChangeSchema, patientInputSchema, patientSchema } from '@govproc/core/patients';
import { noteInputSchema, noteSchema } from '@govproc/core/studies';
import { ACCOUNT as config } from '../../access';
import { type Api, type Context, idParams as params, listOf, noContent } from '../../platform';
import { deleteNote, saveNote } from '../notes';
import { addPatient, changePatient, deletePatient, listPatients } from '../patients';
import { personOf } from '../profile';
import { userOf } from './person';

export function patientRoutes(api: Api, ctx: Context) {
  const response = { 200: patientSchema };

  api.post(
    '/patients',
    {
      config,
      schema: { summary: 'Add someone whose results I keep', body: patientInputSchema, response },
    },
    (request) => addPatient(ctx, userOf(request), request.body),
  );

  api.get(
    '/patients',
    {
      config,
      schema: {
        summary: 'List the others whose results I keep',
        response: { 200: listOf(patientSchema) },
      },
    },
    async (request) => ({ items: await listPatients(ctx, userOf(request)) }),
  );

  api.put(
    '/patients/:id',
    {
      config,
      schema: { summary: 'Change a person’s details', params, body: patientChangeSchema, response },
    },
    (request) => changePatient(ctx, personOf(userOf(request), request.params.id), request.body),
  );

  api.delete(
    '/patients/:id',
    {
      config,
      schema: {
        summary: 'Delete a person with their studies and notes',
        params,
        response: noContent,
      },
    },
    async (request, reply) => {
      await deletePatient(ctx, personOf(userOf(request), request.params.id));
      return reply.code(204).send();
    },
  );
}

export function noteRoutes(api: Api, ctx: Context) {
  api.post(
    '/studies/notes',
    {
      config,
      schema: {
        summary: 'Add or replace a dated note',
        body: noteInputSchema,
        response: { 200: noteSchema },
      },
    },
    (request) => saveNote(ctx, userOf(request), request.body),
  );

  api.delete(
    '/studies/notes/:id',
    { config, schema: { summary: 'Delete a note', params, response: noContent } },
    async (request, reply) => {
      await deleteNote(ctx, userOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
