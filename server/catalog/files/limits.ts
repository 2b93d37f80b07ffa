import { LIMITS } from '@govproc/core/limits';

export const TOO_MANY_PROCEDURES = `A catalog holds at most ${LIMITS.catalogProcedures} procedures`;
export const TOO_LARGE = `A catalog holds at most ${LIMITS.catalogMB} MB`;
