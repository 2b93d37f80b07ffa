import type { Context } from './context';

/**
 * What each hook is given, by its name. The domain that runs a hook declares it, with
 * `declare module '../platform/hooks'`, and so need not import the domains that handle it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Hooks {}

export type Handlers = {
  [Name in keyof Hooks]?: (ctx: Context, subject: Hooks[Name]) => Promise<void>;
};

/**
 * Runs every domain's handler of a hook, one after another in the domains' order. A hook named
 * `erase…` runs in reverse, since a domain's rows may refer to those of the domains before it.
 */
export async function runHooks<Name extends keyof Hooks>(
  ctx: Context,
  name: Name,
  subject: Hooks[Name],
): Promise<void> {
  const domains = name.startsWith('erase') ? ctx.domains.toReversed() : ctx.domains;
  for (const { hooks } of domains) {
    const handler = hooks?.[name];
    if (handler) await handler(ctx, subject);
  }
}
