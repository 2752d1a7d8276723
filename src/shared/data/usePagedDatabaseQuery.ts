import { useInfiniteQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { Page } from '@/db/page';

import type { DatabaseQueryKey } from './queryClient';
import { useDatabase } from './useDatabase';

const PAGE_SIZE = 40;

export interface PagedRows<Row> {
  rows: Row[];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Like `useDatabaseQuery`, for a list that loads one page of rows at a time. */
export function usePagedDatabaseQuery<Row>(
  queryKey: DatabaseQueryKey,
  listRows: (db: Database, page: Page) => Row[],
): PagedRows<Row> {
  const db = useDatabase();
  const readPage = (offset: number) => listRows(db, { limit: PAGE_SIZE, offset });
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    initialData: () => ({ pages: [readPage(0)], pageParams: [0] }),
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
    throwOnError: true,
  });
  return {
    rows: data.pages.flat(),
    hasNextPage,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
