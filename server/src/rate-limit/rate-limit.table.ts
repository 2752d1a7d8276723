import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One row per counter. `RateLimiterDrizzle` requires these property names. */
export const rateLimitTable = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: timestamp({ withTimezone: true }).notNull(),
});
