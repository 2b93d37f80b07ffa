import { AgencyNotice } from '@/features/catalog';
import type { Filing } from './use-filing';

/** The agency's notices that follow one question or, without `under`, lead the step. */
export function StepNotices({ filing, under }: { filing: Filing; under?: string }) {
  return filing.notices
    .filter((placed) => placed.step === filing.step && placed.under === under)
    .map(({ notice }, index) => <AgencyNotice key={index} notice={notice} />);
}
