import type { Case, StoredFile } from '@govproc/core/cases';
import { calendarDate } from '@govproc/core/forms';
import { InvalidArgumentError, type Command } from 'commander';
import { OperatorError } from '../../platform/errors';
import { connect, type ServerOptions } from '../client';
import type { OutputOptions } from '../output';

export type Options = ServerOptions & OutputOptions;
export type NewCommand = (usage: string, description: string) => Command;

type Filter = Record<string, string | boolean | undefined>;

const PAGE_SIZE = 200;

/** Gathers an option that may be given several times. */
export const repeated = (value: string, earlier: string[] = []) => [...earlier, value];

/** Refuses a second value for an option, which would otherwise replace the first unseen. */
export function once(value: string, earlier?: string): string {
  if (earlier === undefined) return value;
  throw new InvalidArgumentError('Give this option only once.');
}

export function day(typed: string, earlier?: string): string {
  once(typed, earlier);
  const [year = 0, month = 0, date = 0] = /^\d{4}[-/.]\d\d?[-/.]\d\d?$/.test(typed.trim())
    ? typed.split(/[-/.]/).map(Number)
    : [];
  const read = calendarDate(year, month, date);
  if (read) return read;
  throw new InvalidArgumentError(`${typed.trim()} is not a date such as 2031-05-06.`);
}

export function count(text: string): number {
  if (/^[1-9]\d*$/.test(text.trim())) return Number(text);
  throw new InvalidArgumentError('Use a whole number from 1, in digits only.');
}

/** Follows a list's pages to its end, or to `most` items. */
export async function readList<Item>(
  options: Options,
  path: string,
  filter: Filter = {},
  most = Infinity,
) {
  const query = new URLSearchParams({ limit: String(Math.min(most, PAGE_SIZE)) });
  for (const [name, value] of Object.entries(filter))
    if (value !== undefined) query.set(name, String(value));
  const items: Item[] = [];
  for (;;) {
    const page = await connect(options).get<{ items: Item[]; nextCursor?: string }>(
      `${path}?${query}`,
    );
    items.push(...page.items);
    if (!page.nextCursor || items.length >= most) return items.slice(0, most);
    query.set('cursor', page.nextCursor);
  }
}

/** The id of the case that a number or an id names. `2031-42` is `2031-000042`. */
export async function caseId(options: Options, reference: string): Promise<string> {
  const typed = reference.trim().replace(/\p{Pd}/gu, '-');
  if (/^[\da-f-]{36}$/i.test(typed)) return typed;
  const number = typed.replace(/(?<=^\d{4}-)\d+$/, (serial) => serial.padStart(6, '0'));
  const [found] = await readList<Case>(options, '/office/cases', { number });
  if (!found) throw new OperatorError(`There is no case ${number}`);
  return found.id;
}

export const casePath = async (options: Options, reference: string) =>
  `/office/cases/${await caseId(options, reference)}`;

export const upload = async (options: Options, file: string) =>
  (await connect(options).upload<StoredFile>('/office/files', file)).fileKey;

const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

/** Such as `2031-05-06 09:30`, in this computer's zone unless one is given. */
export function clockTime(at: string, timeZone?: string): string {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
  clocks.set(timeZone, clock);
  return clock.format(new Date(at));
}
