import { addPeriod, calendarDate } from '@govproc/core/forms';
import { Segments } from './Segments';
import { useText } from './text';

const LENGTHS = { months6: '-6m', months12: '-1y', months36: '-3y' };
const PERIODS = ['months6', 'months12', 'months36', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** In the phone's zone. */
export function today(): string {
  const now = new Date();
  return calendarDate(now.getFullYear(), now.getMonth() + 1, now.getDate()) ?? '';
}

export const startOf = (period: Period) =>
  period === 'all' ? undefined : addPeriod(today(), LENGTHS[period]);

export function within<Dated extends { date: string }>(period: Period, items: Dated[]): Dated[] {
  const start = startOf(period) ?? '';
  return items.filter(({ date }) => date >= start);
}

export function PeriodChoice(props: { value: Period; onChange: (period: Period) => void }) {
  const t = useText();
  return <Segments label={t('period')} options={PERIODS} labelOf={t} {...props} />;
}
