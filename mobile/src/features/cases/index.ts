export { CasesScreen } from './CasesScreen';
export { LocationFacts } from './Facts';
export { StatusBadge } from './StatusBadge';
export { Timeline } from './Timeline';
export { CaseScreen } from './CaseScreen';
export { RespondScreen } from './RespondScreen';
export { WhatNext } from './WhatNext';
