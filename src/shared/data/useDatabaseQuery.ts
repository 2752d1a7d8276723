import { useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';

import type { DatabaseQueryKey } from './queryClient';
import { useDatabase } from './useDatabase';

/**
 * Returns the cached result of `readData`. The first read is synchronous, so there is no loading
 * state. A failed read reaches the error boundary. With `selectValue`, the component renders again
 * only when the selected value changes.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null, Value = Data>(
  queryKey: DatabaseQueryKey,
  readData: (db: Database) => Data,
  selectValue?: (data: Data) => Value,
): Value {
  const db = useDatabase();
  const queryFn = () => readData(db);
  return useQuery({
    queryKey,
    queryFn,
    initialData: queryFn,
    select: selectValue,
    throwOnError: true,
  }).data as Value;
}
