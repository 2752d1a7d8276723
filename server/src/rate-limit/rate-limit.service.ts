import { Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DrizzleQueryError } from 'drizzle-orm';
import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../config/settings.js';
import { deriveClientKey } from './client-key.js';
import { RateLimitExceededException } from './rate-limit-exceeded.exception.js';
import { RateLimitStore } from './rate-limit-store.js';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;
const GLOBAL_KEY = 'all';

@Injectable()
export class RateLimitService {
  private readonly logger = new Logger(RateLimitService.name);
  private readonly clientHashSecret: string;
  private readonly clientLimiter: RateLimiterAbstract;
  private readonly globalLimiter: RateLimiterAbstract;

  constructor(store: RateLimitStore, config: ConfigService<Settings, true>) {
    this.clientHashSecret = config.get('CLIENT_HASH_SECRET', { infer: true });
    this.clientLimiter = store.createLimiter({
      keyPrefix: 'client',
      points: config.get('CLIENT_HOURLY_LIMIT', { infer: true }),
      duration: SECONDS_PER_HOUR,
    });
    this.globalLimiter = store.createLimiter({
      keyPrefix: 'global',
      points: config.get('GLOBAL_DAILY_LIMIT', { infer: true }),
      duration: SECONDS_PER_DAY,
    });
  }

  /**
   * Counts one request. A client that is over its own limit does not consume the global one.
   *
   * @throws {RateLimitExceededException} If the request exceeds either limit.
   * @throws {ServiceUnavailableException} If the store fails.
   */
  async consumeQuota(clientAddress: string): Promise<void> {
    const clientKey = deriveClientKey(clientAddress, this.clientHashSecret);
    try {
      await this.clientLimiter.consume(clientKey);
      await this.globalLimiter.consume(GLOBAL_KEY);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        throw new RateLimitExceededException(await this.calculateRetryAfterSeconds(clientKey));
      }
      this.handleStoreError(rejection);
    }
  }

  /** @throws {ServiceUnavailableException} If the counters cannot be read. */
  async checkStore(): Promise<void> {
    await this.readCounter(this.globalLimiter, GLOBAL_KEY);
  }

  /** Reads both counters, because both can be exhausted and either can expire last. */
  private async calculateRetryAfterSeconds(clientKey: string): Promise<number> {
    const counters = await Promise.all([
      this.readCounter(this.clientLimiter, clientKey),
      this.readCounter(this.globalLimiter, GLOBAL_KEY),
    ]);
    const delaysMs = counters.map((counter) =>
      counter?.remainingPoints === 0 ? counter.msBeforeNext : 0,
    );
    return Math.ceil(Math.max(...delaysMs) / 1000);
  }

  private readCounter(limiter: RateLimiterAbstract, key: string): Promise<RateLimiterRes | null> {
    return limiter.get(key).catch((error: unknown) => this.handleStoreError(error));
  }

  private handleStoreError(error: unknown): never {
    // A DrizzleQueryError quotes the query parameters, which include the client key.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    this.logger.error(`Counter query failed: ${String(cause)}`);
    throw new ServiceUnavailableException('The database is unavailable');
  }
}
