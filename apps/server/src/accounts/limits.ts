import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { remember } from '@overline/core/collections';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';

export const RESEND_AFTER_SECONDS = 60;

/** So many times in so many seconds. A client's are roomy: a carrier or an office shares one. */
const LIMITS = {
  resend: { points: 1, duration: RESEND_AFTER_SECONDS },
  addressCodes: { points: 10, duration: 3600 },
  addressTries: { points: 15, duration: 3600 },
  addressDailyTries: { points: 50, duration: 86_400 },
  clientCodes: { points: 200, duration: 900 },
  clientTries: { points: 200, duration: 900 },
  writes: { points: 600, duration: 60 },
};
type Limit = keyof typeof LIMITS;

/** Whom each limit is counted for. */
type Charges = Partial<Record<Limit, string>>;

/** An IPv6 subscriber holds a whole /64, so that is one client. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Counts kept in PostgreSQL, so that all servers share them. */
@Injectable()
export class Limits {
  private readonly limiters = new Map<Limit, RateLimiterPostgres>();

  constructor(private readonly database: Database) {}

  /** Counts one use of each in order, and refuses at the first that is used up. */
  async spend(charges: Charges): Promise<void> {
    try {
      for (const { limiter, key } of this.counters(charges)) await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const seconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      throw new ApiError(
        'too_many_requests',
        `Too many requests. Try again in ${seconds} s.`,
        seconds,
      );
    }
  }

  async refund(charges: Charges): Promise<void> {
    for (const { limiter, key } of this.counters(charges)) await limiter.reward(key);
  }

  async reset(charges: Charges): Promise<void> {
    for (const { limiter, key } of this.counters(charges)) await limiter.delete(key);
  }

  /** Erases all that was counted for an account and its address. */
  forget({ id, email }: { id: string; email: string }): Promise<void> {
    return this.reset({
      resend: email,
      addressCodes: email,
      addressTries: email,
      addressDailyTries: email,
      writes: id,
    });
  }

  private counters(charges: Charges) {
    return (Object.entries(charges) as [Limit, string][]).map(([limit, subject]) => ({
      limiter: remember(this.limiters, limit, () => this.createLimiter(limit)),
      key: hash('sha256', subject),
    }));
  }

  private createLimiter(limit: Limit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...LIMITS[limit],
      keyPrefix: limit,
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
