import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queries';

/** Reads again after the server's news. Invalidating alone would settle for a first read in flight. */
export async function refresh(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
