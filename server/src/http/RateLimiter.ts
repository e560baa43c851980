import { and, eq, getTableName, gt, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { RateLimitError } from '../errors.ts';
import { computeHash } from '../hashing.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSeconds: number;
}

/** Counts attempts in PostgreSQL, so limits hold across instances. Keys are stored hashed. */
export class RateLimiter {
  constructor(private readonly db: Database) {}

  async consumeAttempt(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.createLimiter(limit).consume(computeHash(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      throw new RateLimitError(
        'rate_limited',
        `Rate limit ${limit.name} allows ${limit.maxAttemptCount} attempts in ${limit.windowSeconds} s`,
        { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
      );
    }
  }

  async refundAttempt(limit: RateLimit, key: string): Promise<void> {
    // Not reward(): after a reset, that creates a negative counter, which allows an extra attempt.
    const counterKey = this.createLimiter(limit).getKey(computeHash(key));
    await this.db
      .update(rateLimits)
      .set({ points: sql`${rateLimits.points} - 1` })
      .where(and(eq(rateLimits.key, counterKey), gt(rateLimits.points, 0)));
  }

  async resetAttempts(limit: RateLimit, key: string): Promise<void> {
    await this.createLimiter(limit).delete(computeHash(key));
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  }

  private createLimiter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxAttemptCount,
      duration: limit.windowSeconds,
    });
  }
}
