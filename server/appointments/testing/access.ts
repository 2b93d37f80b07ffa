import type { AccessTable } from '../../testing';

export const access: AccessTable = {};
