import { LIFE } from './life';
import { PAPERWORK } from './paperwork';
import { PLACES_AND_TRADES } from './places-and-trades';

/** Lines of `English, … = Spanish, …`, the likeliest first. A word may stand in several lines. */
export const GLOSSARY = [PAPERWORK, LIFE, PLACES_AND_TRADES].map((it) => it.trim()).join('\n');
