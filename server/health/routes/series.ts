import {
  overviewSchema,
  seriesEditSchema,
  seriesKeySchema,
  seriesSchema,
  seriesTrendSchema,
  targetChoiceSchema,
  unitChoiceSchema,
} from '@govproc/core/studies';
import { z } from 'zod';
import { ACCOUNT as config } from '../../access';
import { type Api, type Context, idParams, listOf, noContent } from '../../platform';
import { chooseTarget, chooseUnit, editSeries, pinSeries, undoEdit } from '../arrange-series';
import { sendView } from '../views';
import { personIn, personQuery as querystring } from './person';

const keyed = z.object({ key: seriesKeySchema });
const choice = { params: keyed, querystring, response: noContent };

export function seriesRoutes(api: Api, ctx: Context) {
  api.get(
    '/studies/overview',
    {
      config,
      schema: {
        summary: 'Get each series with its newest points, and the notes',
        querystring,
        response: { 200: overviewSchema },
      },
    },
    (request, reply) => sendView(ctx, reply, personIn(request), 'overview'),
  );

  api.get(
    '/studies/series',
    {
      config,
      schema: {
        summary: 'List a person’s series, whole; those of results in words come last',
        querystring,
        response: { 200: listOf(seriesSchema) },
      },
    },
    (request, reply) => sendView(ctx, reply, personIn(request), 'all'),
  );

  api.get(
    '/studies/trends',
    {
      config,
      schema: {
        summary: 'List the series that have moved steadily up to their latest result',
        querystring,
        response: { 200: listOf(seriesTrendSchema) },
      },
    },
    (request, reply) => sendView(ctx, reply, personIn(request), 'trends'),
  );

  api.get(
    '/studies/series/:key',
    {
      config,
      schema: {
        summary: 'Get one series',
        params: keyed,
        querystring,
        response: { 200: seriesSchema },
      },
    },
    (request, reply) => sendView(ctx, reply, personIn(request), `series ${request.params.key}`),
  );

  api.put(
    '/studies/series/:key/unit',
    { config, schema: { ...choice, summary: 'Choose a series’ unit', body: unitChoiceSchema } },
    async (request, reply) => {
      await chooseUnit(ctx, personIn(request), request.params.key, request.body.unit);
      return reply.code(204).send();
    },
  );

  api.put(
    '/studies/series/:key/pin',
    {
      config,
      schema: {
        ...choice,
        summary: 'Pin a series, or unpin it',
        body: z.object({ pinned: z.boolean() }),
      },
    },
    async (request, reply) => {
      await pinSeries(ctx, personIn(request), request.params.key, request.body.pinned);
      return reply.code(204).send();
    },
  );

  api.put(
    '/studies/series/:key/target',
    {
      config,
      schema: {
        ...choice,
        summary: 'Set a series’ target, or remove it with null',
        body: z.object({ target: targetChoiceSchema.nullable() }),
      },
    },
    async (request, reply) => {
      await chooseTarget(ctx, personIn(request), request.params.key, request.body.target);
      return reply.code(204).send();
    },
  );

  api.post(
    '/studies/series-edits',
    {
      config,
      schema: {
        summary: 'Merge two series, split one, or move one result out',
        querystring,
        body: seriesEditSchema,
        response: { 200: keyed },
      },
    },
    async (request) => ({ key: await editSeries(ctx, personIn(request), request.body) }),
  );

  api.delete(
    '/studies/series-edits/:id',
    {
      config,
      schema: {
        summary: 'Undo a merge, a split or a move',
        params: idParams,
        querystring,
        response: noContent,
      },
    },
    async (request, reply) => {
      await undoEdit(ctx, personIn(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
