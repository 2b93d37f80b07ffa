import type { ComponentType } from 'react';
import { lazyScreen } from '@/components/layout';
import { AccountGate } from './AccountGate';

/** `lazyScreen` for a screen of the health area: a guest is asked to sign in instead. */
export function healthScreen(load: () => Promise<ComponentType>) {
  const Content = lazyScreen(load);
  return function HealthAreaScreen() {
    return (
      <AccountGate>
        <Content />
      </AccountGate>
    );
  };
}
