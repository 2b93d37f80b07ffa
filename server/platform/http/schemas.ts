import type {
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyServerOptions,
} from 'fastify';
import { z } from 'zod';
import { invalidFields } from '../errors';
import { dropUnsetFields } from './nulls';

/** Listing all that is wrong in a megabyte would stall the server, so past this the first will do. */
const LIST_ALL_CHARS = 32 * 1024;
const FIRST_PROBLEM: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (given: unknown) => {
    // Fastify gives null for a request that has no body.
    const data = given ?? {};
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

/** Parsing drops what the schema does not name, so a row's private columns cannot slip out. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
};

/**
 * Has Fastify check requests and write replies with zod. Set this way, it never loads Ajv and
 * fast-json-stringify, whose types these two options have.
 */
export const schemaController: FastifyServerOptions['schemaController'] = {
  compilersFactory: {
    buildValidator: () => compileValidator as never,
    buildSerializer: () => compileSerializer as never,
  },
};
