import { LIMITS } from '@govproc/core/limits';
import { MAX_DEPTH, nestsTooDeep } from '../../platform/http/json-body';
import { TOO_MANY_PROCEDURES } from './limits';
import { CatalogFileError } from './problem';

/** Looked for before the schema runs, which would report on each of a million bad items. */
function hasOverlongList(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const parts = Array.isArray(value) ? value : Object.values(value);
  return parts.length > LIMITS.catalogProcedures || parts.some(hasOverlongList);
}

function parseOrExplain(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = (error as Error).message
      .replace(
        /(?:in JSON )?at position (\d+).*/,
        (_, at) => `on line ${text.slice(0, Number(at)).split('\n').length}`,
      )
      .replace(/\p{Cc}+/gu, ' ');
    throw new CatalogFileError(`The JSON is not valid: ${reason}`);
  }
}

export function parseJson(text: string): unknown {
  if (nestsTooDeep(Buffer.from(text))) {
    throw new CatalogFileError(`The JSON is nested more than ${MAX_DEPTH} levels deep`);
  }
  const json = parseOrExplain(text);
  if (hasOverlongList(json))
    throw new CatalogFileError(`${TOO_MANY_PROCEDURES}, and no longer list`);
  return json;
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Another system's nested value as a person would type it: a line for each item of a list. */
export function flatten(value: unknown): string {
  if (Array.isArray(value)) return value.map(flatten).filter(Boolean).join('\n');
  if (!isRecord(value)) return String(value ?? '');
  return Object.entries(value)
    .filter(
      ([key, part]) =>
        typeof part !== 'boolean' && !/^(?:id|key|slug|step|paso|orde[rn])$/i.test(key),
    )
    .map(([, part]) => flatten(part))
    .filter(Boolean)
    .join(' – ');
}
