import { Fact } from '@/components/ui';

/** In groups, so that it wraps and two can be compared by eye. */
export function Fingerprint({ label, hex }: { label: string; hex: string }) {
  return <Fact label={label} value={hex.replace(/(.{8})(?=.)/g, '$1 ')} />;
}
