import * as SplashScreen from 'expo-splash-screen';
import { create } from 'zustand';
import { readFirstRows } from '@/features/catalog';
import { watchConnectivity } from '@/services/connectivity';
import { openLocalData } from '@/state/local-data';
import { loadFonts } from '@/theme';

const useOutcome = create<{ error?: unknown } | null>(() => null);
let opening = Promise.resolve();

/** Call it as the code loads: what the first screen needs is then read while the router starts. */
export function startUp(): void {
  void SplashScreen.preventAutoHideAsync();
  useOutcome.setState(null, true);
  watchConnectivity();
  opening = openLocalData();
  Promise.all([opening.then(readFirstRows), loadFonts()]).then(
    () => useOutcome.setState({}, true),
    (error) => useOutcome.setState({ error }, true),
  );
}

export const localDataOpened = () => opening;

export function useStarted(): boolean {
  const outcome = useOutcome();
  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}
