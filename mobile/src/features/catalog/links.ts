import type { Procedure } from '@govproc/core/catalog';
import { router } from 'expo-router';
import { DIRECTORY } from '@/services/network';

export const procedurePath = (id: string) => `/procedure/${encodeURIComponent(id)}` as const;
export const wizardPath = (id: string) => `/file/${encodeURIComponent(id)}` as const;

export const openProcedure = (id: string) => router.push(procedurePath(id));
export const openWizard = (id: string) => router.push(wizardPath(id));

/** The directory also serves the web app, so the link works for someone without the app too. */
export const sharedLink = ({ id, agencyId }: Procedure) =>
  `${DIRECTORY.replace(/\/api$/, '')}${procedurePath(id)}?agency=${agencyId}`;
