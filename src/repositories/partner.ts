import { sql } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { partner } from '@/db/schema';
import type { Stage } from '@/domain/partner';

export type Partner = typeof partner.$inferSelect;

export function findPartner(db: Database): Partner | null {
  return db.select().from(partner).get() ?? null;
}

export function insertPartner(db: Database, values: Pick<Partner, 'name' | 'receivedAt'>): void {
  db.insert(partner).values(values).run();
}

export function setCelebratedStage(db: Database, celebratedStage: Stage): void {
  db.update(partner).set({ celebratedStage }).run();
}

export function addGrowthPoints(db: Database, growth: number): void {
  db.update(partner)
    .set({ growthPoints: sql`${partner.growthPoints} + ${growth}` })
    .run();
}
