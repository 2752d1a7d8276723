import { desc, eq } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import type { Page } from '@/db/page';
import { reflections } from '@/db/schema';
import type { LocalDate } from '@/domain/dates';
import type { Reflection } from '@/domain/reflection';

export function findReflection(db: Database, date: LocalDate): Reflection | null {
  return db.select().from(reflections).where(eq(reflections.date, date)).get() ?? null;
}

/** Lists reflections, newest first. */
export function listReflections(db: Database, page: Page): Reflection[] {
  return db
    .select()
    .from(reflections)
    .orderBy(desc(reflections.date))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

export function upsertReflection(db: Database, reflection: Reflection): void {
  db.insert(reflections)
    .values(reflection)
    .onConflictDoUpdate({ target: reflections.date, set: reflection })
    .run();
}
