import { addPeriod } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { InvalidArgumentError } from 'commander';
import { OperatorError } from '../../platform/errors';
import { day } from './shared';

export interface Weekly {
  from?: string;
  to?: string;
  /** 0 is Sunday. */
  days?: number[];
  except?: [string, string][];
}

const MOST_SLOTS = 20_000;
const WORKING_DAYS = [1, 2, 3, 4, 5];
const NAMES = ['sun dom', 'mon lun', 'tue mar', 'wed mie', 'thu jue', 'fri vie', 'sat sab'];

const listIn = (typed: string) => typed.split(/[,;]/).filter((part) => part.trim());

function weekday(typed: string): number {
  const start = fold(typed).trim().slice(0, 3);
  const found = NAMES.findIndex((names) => names.split(' ').includes(start));
  if (found < 0) throw new InvalidArgumentError(`${typed.trim()} is not a day such as mon.`);
  return found;
}

/** Reads `mon-wed,fri`. A range may run over the weekend, as `sat-thu` does. */
export function weekdays(typed: string, earlier: number[] = []): number[] {
  const named = listIn(typed).flatMap((range) => {
    const [first = 0, last = first, more] = range.split(/\p{Pd}/u).map(weekday);
    if (more !== undefined) throw new InvalidArgumentError('Put commas between the days.');
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, at) => (first + at) % 7);
  });
  return [...earlier, ...named];
}

/** Reads `2031-05-01,2031-12-24..2031-12-31`. */
export function holidays(typed: string, earlier: [string, string][] = []): [string, string][] {
  const named = listIn(typed).map((range): [string, string] => {
    const [first = '', last = first] = range.split('..').map((end) => day(end));
    if (last < first) throw new InvalidArgumentError(`${range.trim()} ends before it starts.`);
    return [first, last];
  });
  return [...earlier, ...named];
}

/** Each of the times of day on each day of the pattern. With no pattern, the times as they are. */
export function repeatWeekly(times: string[], { from, to, days, except }: Weekly): string[] {
  if (!from && !to && !days && !except) return times;
  if (!from || !to) throw new OperatorError('A weekly pattern needs --from and --to');
  const ofDay = times.flatMap(listIn).map((time) => time.trim());
  const dated = ofDay.find((time) => !/^\d\d?:\d\d$/.test(time));
  if (dated) throw new OperatorError(`${dated}: In a weekly pattern, use a time such as 14:30`);

  const repeated: string[] = [];
  for (let date = from; date <= to && repeated.length <= MOST_SLOTS; date = addPeriod(date, '1d')) {
    const closed = except?.some(([first, last]) => first <= date && date <= last);
    if (!closed && (days ?? WORKING_DAYS).includes(new Date(date).getUTCDay()))
      repeated.push(...ofDay.map((time) => `${date} ${time}`));
    if (date === to) break;
  }
  if (repeated.length === 0)
    throw new OperatorError(`No day from ${from} to ${to} fits the pattern`);
  if (repeated.length > MOST_SLOTS)
    throw new OperatorError(`The pattern makes more than ${MOST_SLOTS} slots. Shorten it.`);
  return repeated;
}
