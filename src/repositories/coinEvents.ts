import { and, desc, eq } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { coinEvents } from '@/db/schema';

export type CoinEvent = typeof coinEvents.$inferSelect;
export type NewCoinEvent = Omit<CoinEvent, 'id'>;

export function insertCoinEvent(db: Database, event: NewCoinEvent): void {
  db.insert(coinEvents).values(event).run();
}

export function findLatestCoinEvent(
  db: Database,
  reason: CoinEvent['reason'],
  refId: number,
): CoinEvent | null {
  const event = db
    .select()
    .from(coinEvents)
    .where(and(eq(coinEvents.reason, reason), eq(coinEvents.refId, refId)))
    .orderBy(desc(coinEvents.id))
    .limit(1)
    .get();
  return event ?? null;
}
