import { type IRateLimiterOptions, RateLimiterMemory } from 'rate-limiter-flexible';
import type { RateLimitStore } from '../src/rate-limit/rate-limit-store.js';

/** Keeps the counters in this process, for development without a database. */
export class MemoryRateLimitStore implements RateLimitStore {
  createLimiter(options: IRateLimiterOptions): RateLimiterMemory {
    return new RateLimiterMemory(options);
  }
}
