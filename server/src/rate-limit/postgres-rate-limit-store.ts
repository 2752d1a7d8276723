import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { type IRateLimiterOptions, RateLimiterDrizzle } from 'rate-limiter-flexible';
import type { Settings } from '../config/settings.js';
import type { RateLimitStore } from './rate-limit-store.js';
import { rateLimitTable } from './rate-limit.table.js';

const DATABASE_TIMEOUT_MS = 2000;

/** Keeps the counters in PostgreSQL, where they survive restarts and replicas share them. */
@Injectable()
export class PostgresRateLimitStore implements RateLimitStore, OnApplicationShutdown {
  private readonly logger = new Logger(PostgresRateLimitStore.name);
  private readonly pool: Pool;

  constructor(config: ConfigService<Settings, true>) {
    this.pool = new Pool({
      connectionString: config.get('DATABASE_URL', { infer: true }),
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      // PostgreSQL enforces statement_timeout. query_timeout also applies when it is unresponsive.
      statement_timeout: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    // Without a listener, the error event of an idle connection terminates the process.
    this.pool.on('error', (error) => this.logger.warn(`Idle connection failed: ${error.message}`));
  }

  createLimiter(options: IRateLimiterOptions): RateLimiterDrizzle {
    return new RateLimiterDrizzle({
      ...options,
      storeClient: drizzle(this.pool),
      schema: rateLimitTable,
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
