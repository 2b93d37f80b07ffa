import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import { useLargeText } from '@/theme';

/** A card of rows to tap. Their own height spaces them, until large text fills it. */
export function Menu({ children }: { children: ReactNode }) {
  return <Card className={useLargeText() ? 'gap-y-5' : 'gap-y-0 py-1.5'}>{children}</Card>;
}
