import type { Procedure } from '@govproc/core/catalog';
import { router } from 'expo-router';
import { DIRECTORY } from '@/services/network';

export const procedurePath = (id: string) => `/procedure/${encodeURIComponent(id)}` as const;
export const wizardPath = (id: string) => `/file/${encodeURIComponent(id)}` as const;

export const openProcedure = (id: string) => router.push(procedurePath(id));
export const openCheck = (id: string) => router.push(`/procedure/check/${encodeURIComponent(id)}`);
export const openWizard = (id: string) => router.push(wizardPath(id));

/** Opening it makes the procedure's agency the active one. */
export const pathWithAgency = ({ id, agencyId }: Procedure) =>
  `${procedurePath(id)}?agency=${agencyId}` as const;

/** The directory also serves the web app, so the link works for someone without the app too. */
export const sharedLink = (procedure: Procedure) =>
  DIRECTORY.replace(/\/api$/, '') + pathWithAgency(procedure);
