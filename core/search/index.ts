export type { Segment } from './highlight';
export { matchNames } from './match-names';
export { buildSearch, createSearch } from './search';
export type { Search, SearchOptions, SearchResult } from './search';
export { isMisspelling } from './spelling';
