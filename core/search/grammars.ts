import { english } from './english';
import { spanish } from './spanish';

export const GRAMMARS = { en: english, es: spanish };
