import type { ComponentType } from 'react';
import { onDemand } from '../ui';
import { Pending } from './Pending';
import { Screen } from './Screen';

/** A screen whose code loads when it opens: `lazyScreen(async () => (await import('./X')).X)`. */
export const lazyScreen = (load: () => Promise<ComponentType>) =>
  onDemand(load, (code) => <Screen query={code} />);

/** The same for a part of a screen. */
export const lazyPart = <Props extends object>(load: () => Promise<ComponentType<Props>>) =>
  onDemand(load, (code) => <Pending query={code} cards={1} />);
