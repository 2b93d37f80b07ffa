import { router } from 'expo-router';

export const addStudy = () => router.push('/study/new');

export const openStudy = (id: string) => router.push({ pathname: '/study/[id]', params: { id } });

/** With a study, the chart opens on that study's point. */
export const openSeries = (key: string, study?: string) =>
  router.push({ pathname: '/series/[key]', params: { key, ...(study && { study }) } });

export const openComparison = (study?: string) =>
  router.push({ pathname: '/study/compare', params: study ? { study } : {} });

export const openTogether = (key: string) =>
  router.push({ pathname: '/series/together', params: { keys: key } });

export const prepareVisit = () => router.push('/visit');
