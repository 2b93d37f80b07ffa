import type { FastifyContextConfig } from 'fastify';

export type Access = 'public' | 'citizen' | 'account' | 'office' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

/** A route's `config`: it needs no token. */
export const PUBLIC: FastifyContextConfig = { access: 'public' };
/** A route's `config`: guests get a 403. */
export const ACCOUNT: FastifyContextConfig = { access: 'account' };

/** Keys follow from the path and a token is the default, so no route is left open by omission. */
export function accessOf(url: string, config?: FastifyContextConfig): Access {
  if (url.startsWith('/api/office/')) return 'office';
  if (url.startsWith('/api/admin/')) return 'admin';
  return config?.access ?? 'citizen';
}
