import type { ReactNode } from 'react';
import { useGradual } from '@/components/layout';
import { Card, type IconName } from '@/components/ui';

const FIRST_ROWS = 4;

interface Props {
  title: string;
  icon?: IconName;
  children: ReactNode[];
}

/** A card with a row for each result. There may be hundreds, so the first are drawn first. */
export function ResultsCard({ children, ...card }: Props) {
  return <Card {...card}>{useGradual(children, FIRST_ROWS)}</Card>;
}
