import { sql } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { profile } from '@/db/schema';

export type Profile = typeof profile.$inferSelect;
export type ProfileSettings = Pick<
  Profile,
  'wakeTime' | 'bedTime' | 'onboardedAt' | 'notificationsEnabled'
>;

export function getProfile(db: Database): Profile {
  const row = db.select().from(profile).get();
  if (!row) throw new Error('table "profile" has 0 rows; expected 1');
  return row;
}

export function updateProfile(db: Database, changes: Partial<ProfileSettings>): void {
  db.update(profile).set(changes).run();
}

export function addToLedgerSum(db: Database, amount: number): void {
  db.update(profile)
    .set({ ledgerSum: sql`${profile.ledgerSum} + ${amount}` })
    .run();
}
