import type { Language } from '@govproc/core/language';
import { applyLanguage } from '@/i18n';
import { readStored, store, useStored } from '@/services/storage';
import type { Scheme } from '@/theme';

/** What is left out follows the phone. */
export interface Settings {
  language?: Language;
  scheme?: Scheme;
}

const KEY = ['settings'];

export const useSettings = (): Settings => useStored<Settings>(KEY) ?? {};

export const applySettings = () => applyLanguage(readStored<Settings>(KEY)?.language);

export function changeSettings(change: Settings): void {
  void store(KEY, { ...readStored<Settings>(KEY), ...change });
  applySettings();
}
