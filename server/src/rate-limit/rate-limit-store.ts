import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

/** Stores counters. Declared as an abstract class so that it is also the injection token. */
export abstract class RateLimitStore {
  abstract createLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
}
