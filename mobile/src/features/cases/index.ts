import { lazyScreen } from '@/components/layout';

export { CasesScreen } from './CasesScreen';
export { AnswerFacts, LocationFacts } from './Facts';
export { useCases } from './queries';
export { StatusBadge } from './StatusBadge';
export { Timeline } from './Timeline';
export const CaseScreen = lazyScreen(async () => (await import('./CaseScreen')).CaseScreen);
export const RespondScreen = lazyScreen(
  async () => (await import('./RespondScreen')).RespondScreen,
);
