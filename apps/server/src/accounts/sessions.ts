import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { unlockedSports } from '@overline/core/accounts/plans';
import { groupBy } from '@overline/core/collections';
import { DAY } from '@overline/core/time';
import DataLoader from 'dataloader';
import { eq, or, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { entitlements, sessions } from '../database/schema/accounts.ts';
import type { Caller } from '../http/route.ts';

/** Counted from the last day on which the session was used. */
const SESSION_LIFE = 180 * DAY;

@Injectable()
export class Sessions {
  private readonly lookUp;

  constructor(private readonly database: Database) {
    const query = database.db
      .select({
        tokenHash: sessions.tokenHash,
        userId: sessions.userId,
        expiresAt: sessions.expiresAt,
        held: { plan: entitlements.plan, endsAt: entitlements.endsAt },
      })
      .from(sessions)
      .leftJoin(entitlements, eq(entitlements.userId, sessions.userId))
      .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`)
      .prepare('callers');
    // Requests that arrive together share one query. Nothing is kept, so a sign-out counts at once.
    this.lookUp = new DataLoader(
      async (hashes: readonly string[]) => {
        const found = groupBy(await query.execute({ hashes }), ({ tokenHash }) => tokenHash);
        return hashes.map((tokenHash) => found.get(tokenHash) ?? []);
      },
      { cache: false, batchScheduleFn: (send) => setImmediate(send) },
    );
  }

  /** Returns the new session's token, which is stored only as a hash. */
  async open(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = Date.now() + SESSION_LIFE;
    await this.database.db
      .insert(sessions)
      .values({ tokenHash: hash('sha256', token), userId, expiresAt });
    return token;
  }

  async callerOf(token: string): Promise<Caller | null> {
    const tokenHash = hash('sha256', token);
    const rows = await this.lookUp.load(tokenHash);
    const [session] = rows;
    const now = Date.now();
    if (!session || session.expiresAt <= now) return null;
    if (session.expiresAt < now + SESSION_LIFE - DAY) await this.renew(tokenHash);
    const plans = rows.flatMap(({ held }) => held ?? []);
    return { userId: session.userId, tokenHash, unlocked: unlockedSports(plans, now) };
  }

  /** A phone belongs to the last session that named it, so it never gets a former user's notices. */
  async setPushToken(tokenHash: string, pushToken: string): Promise<void> {
    const own = eq(sessions.tokenHash, tokenHash);
    await this.database.db
      .update(sessions)
      .set({ pushToken: sql`case when ${own} then ${pushToken} end` })
      .where(or(own, eq(sessions.pushToken, pushToken)));
  }

  async close(tokenHash: string): Promise<void> {
    await this.database.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  private async renew(tokenHash: string): Promise<void> {
    await this.database.db
      .update(sessions)
      .set({ expiresAt: Date.now() + SESSION_LIFE })
      .where(eq(sessions.tokenHash, tokenHash));
  }
}
