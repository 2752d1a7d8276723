import type { Database } from '@/db/database';
import { type Reflection, REFLECTION_NOTE_RULE, REFLECTION_TAGS } from '@/domain/reflection';
import { requireValidText } from '@/domain/text';
import { upsertReflection } from '@/repositories/reflections';

/** Creates or replaces the reflection of `date`. Sorts `tags`, and stores a blank `note` as null. */
export function saveReflection(db: Database, { date, mood, tags, note }: Reflection): void {
  upsertReflection(db, {
    date,
    mood,
    tags: REFLECTION_TAGS.filter((tag) => tags.includes(tag)),
    note: requireValidText(note ?? '', REFLECTION_NOTE_RULE) || null,
  });
}
