import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { loadCode } from '@/services/code';
import { AppError } from '@/services/errors';
import { queryClient } from '@/state/queries';

let count = 0;

/**
 * A component whose code loads when it is first shown, or earlier with `preload()`. React's own
 * `lazy` holds its fallback for 300 ms, and cannot try again after a failed download.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: (code: UseQueryResult, props: Props) => ReactNode,
) {
  const options = queryOptions({
    queryKey: ['code', count++],
    queryFn: () => loadCode(load),
    staleTime: Infinity,
    gcTime: Infinity,
    // Anything but a failed download is a crash.
    throwOnError: (error) => !(error instanceof AppError),
  });
  function OnDemand(props: Props) {
    const code = useQuery(options);
    return code.data ? <code.data {...props} /> : meanwhile(code, props);
  }
  return Object.assign(OnDemand, { preload: () => queryClient.prefetchQuery(options) });
}
