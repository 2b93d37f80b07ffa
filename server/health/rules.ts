import { ANALYTES } from '@govproc/core/analytes';
import { STANDINGS } from '@govproc/core/studies';
import { sha256 } from '../platform';
import { version as release } from '../platform/package-root';

/** A release may recognise more tests or judge them better, so it trusts only what it worked out. */
export const RULES = sha256(JSON.stringify([release, ANALYTES, STANDINGS])).slice(0, 16);
