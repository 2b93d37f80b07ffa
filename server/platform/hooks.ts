import type { Context } from './context';
import type { Domain } from './domain';

type HookName = 'draftChanged' | 'checkSubmission' | 'statusChanged' | 'passwordReset';
type Subjects = { [Name in HookName]: Parameters<Required<Domain>[Name]>[1] };
type Hooks = { [Name in HookName]?: (tx: Context, subject: Subjects[Name]) => Promise<void> };

/** Runs one hook of every domain that has it, in the domains' order. */
export async function runHooks<Name extends HookName>(
  tx: Context,
  name: Name,
  subject: Subjects[Name],
): Promise<void> {
  const domains: Hooks[] = tx.domains;
  for (const { [name]: hook } of domains) if (hook) await hook(tx, subject);
}
