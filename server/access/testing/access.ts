import type { AccessTable } from '../../testing';

export const access: AccessTable = { 'GET /openapi.json': 'The reference is public.' };
