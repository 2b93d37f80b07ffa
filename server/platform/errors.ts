interface ErrorDetails {
  /** A message for each field key, docKey or `location` at fault. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal whose code and message go to the caller. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** A mistake that whoever runs a command can fix. It is printed without a stack. */
export class OperatorError extends Error {}

/** A service that the server depends on is failing. Callers get a 503 and may try again. */
export class OutageError extends Error {}

/** Also the answer for someone else's record, so that an id reveals nothing. */
export const notFound = (what: string) => new ApiError(404, 'not_found', `${what} not found`);

export const invalid = (message: string, fields?: Record<string, string>) =>
  new ApiError(422, 'invalid', message, { fields });

const MAX_FIELDS = 50;

/** A 422 for what a schema found, each problem under a path such as `items.3.name`. */
export function invalidFields(problems: [path: string, message: string][]): ApiError {
  const summary = problems.slice(0, 3).map((problem) => problem.join(': '));
  return invalid(summary.join('; '), Object.fromEntries(problems.slice(0, MAX_FIELDS)));
}

export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

interface LoggedError {
  type: string;
  code?: string;
  message: string;
  stack: string;
  cause?: LoggedError;
}

/** An error without its message, which may quote a citizen's data. Ours are written not to. */
export function loggable(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: errorCode(error),
    message: error instanceof OutageError || error instanceof OperatorError ? error.message : '',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : loggable(error.cause),
  };
}

/** Whether a write failed on a primary key or a unique column, in either database. */
export function isDuplicate(error: unknown): boolean {
  return /^(23505|SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE))$/.test(errorCode(error) ?? '');
}
