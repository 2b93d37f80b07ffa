import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { Skeleton } from '../ui';
import { Screen } from './Screen';

function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode,
) {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function OnDemand(props: Props) {
    return (
      <Suspense fallback={fallback}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

/** A screen whose code loads when it opens: `lazyScreen(async () => (await import('./X')).X)`. */
export const lazyScreen = (load: () => Promise<ComponentType>) =>
  onDemand(
    load,
    <Screen>
      <Skeleton />
    </Screen>,
  );

/** The same for a part of a screen. */
export const lazyPart = <Props extends object>(load: () => Promise<ComponentType<Props>>) =>
  onDemand(load, <Skeleton cards={1} />);
