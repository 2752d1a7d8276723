import { getProfile } from '@/repositories/profile';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';

export function useCoinBalance() {
  return useDatabaseQuery(['coins'], (db) => {
    const { coins, ledgerSum } = getProfile(db);
    return { coins, ledgerSum };
  });
}
