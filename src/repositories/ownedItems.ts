import { eq } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { ownedItems } from '@/db/schema';

type OwnedItem = typeof ownedItems.$inferSelect;

export function listOwnedItems(db: Database): OwnedItem[] {
  return db.select().from(ownedItems).orderBy(ownedItems.id).all();
}

export function insertOwnedItem(db: Database, values: typeof ownedItems.$inferInsert): OwnedItem {
  return db.insert(ownedItems).values(values).returning().get();
}

export function setPlacedSlot(db: Database, itemId: string, placedSlot: number | null): void {
  db.update(ownedItems).set({ placedSlot }).where(eq(ownedItems.itemId, itemId)).run();
}
