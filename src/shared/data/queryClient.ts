import { notifyManager, type Query, QueryClient } from '@tanstack/react-query';

/** The groups of cached data, each invalidated as a whole. */
export const RESOURCES = [
  'profile',
  'coins',
  'tasks',
  'steps',
  'habits',
  'reflections',
  'partner',
  'room',
  'drafts',
] as const;

export type Resource = (typeof RESOURCES)[number];

/** The resources that granting or reversing an award changes. */
export const AWARD_RESOURCES: readonly Resource[] = ['coins', 'partner'];

/** Starts with each resource that the query reads. */
export type DatabaseQueryKey = readonly [Resource, ...unknown[]];

// The default scheduler, setTimeout, would show the result of a tap one frame later.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this app writes the database, so a result holds until `invalidateResources` drops it.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** Rereads the mounted queries of `resources`, and drops the others so that none mounts stale. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): void {
  const predicate = ({ queryKey }: Query) =>
    resources.some((resource) => queryKey.includes(resource));
  queryClient.removeQueries({ predicate, type: 'inactive' });
  void queryClient.invalidateQueries({ predicate });
}
