import { FILE_LIMITS } from './limits';
import { CatalogFileError } from './problem';

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = Buffer.from('"\\[]{}');

/** Checked before parsing, which would spend far more memory on brackets than the file's size. */
function nestsTooDeeply(text: string): boolean {
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < text.length && depth <= FILE_LIMITS.jsonDepth; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) quoted = !quoted;
    else if (quoted) at += code === BACKSLASH ? 1 : 0;
    else if (code === OPEN_LIST || code === OPEN_RECORD) depth++;
    else if (code === CLOSE_LIST || code === CLOSE_RECORD) depth--;
  }
  return depth > FILE_LIMITS.jsonDepth;
}

export function parseJson(text: string): unknown {
  if (nestsTooDeeply(text)) {
    throw new CatalogFileError(`The JSON is nested more than ${FILE_LIMITS.jsonDepth} levels deep`);
  }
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
