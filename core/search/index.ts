export type { Segment } from './highlight';
export { buildSearch, createSearch } from './search';
export type { Search, SearchOptions, SearchResult } from './search';
