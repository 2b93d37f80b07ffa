import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { invalidFields } from '../errors';
import { dropUnsetFields } from './nulls';

/** Listing all that is wrong in a megabyte would stall the server, so past this the first will do. */
const LIST_ALL_CHARS = 32 * 1024;
const FIRST_PROBLEM: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (data: unknown) => {
    dropUnsetFields(schema, data);
    const { data: value, error } = schema.safeParse(data, FIRST_PROBLEM);
    if (!error) return { value };
    const small = JSON.stringify(data ?? null).length <= LIST_ALL_CHARS;
    const { issues } = (small && schema.safeParse(data).error) || error;
    return {
      error: invalidFields(
        issues.map(({ path, message }) => [path.join('.') || httpPart, message]),
      ),
    };
  };
