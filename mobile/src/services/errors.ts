/** A failure that the app can explain: `code` picks the sentence, and `values` fill it in. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal by the server. */
export class ApiError extends AppError {
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.code);
    this.message = body.message;
    this.fields = body.fields ?? {};
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

export class PermissionError extends AppError {
  constructor(
    code: string,
    /** The system will not ask again, so only Settings can grant it. */
    readonly forGood: boolean,
  ) {
    super(code);
  }
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Sorts an error into one that has such a code, which a field shows, and any other. */
export function splitError(error: unknown, ...codes: string[]): [refusal: unknown, other: unknown] {
  return hasCode(error, ...codes) ? [error, undefined] : [undefined, error];
}

/** Whether the same request may work if it is simply sent again. */
export function isPassing(error: unknown): boolean {
  return error instanceof ApiError ? error.status >= 500 : hasCode(error, 'offline', 'unreachable');
}

/** For `catch`: null if the server has no such record. Any other failure stays one. */
export const unlessUnknown = (error: unknown) =>
  hasCode(error, 'not_found') ? null : Promise.reject(error);
