import { Injectable } from '@nestjs/common';
import { PLANS } from '@overline/core/accounts/plans';
import type { Account, Entitlement, Language, updateAccount } from '@overline/core/api/accounts';
import type { BodyOf } from '@overline/core/api/call';
import { isoMoment } from '@overline/core/time';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { entitlements, signInCodes, users } from '../database/schema/accounts.ts';
import { waitOutSettlement } from '../saved/settlement-lock.ts';
import { notSignedIn } from './account-lock.ts';
import { Limits } from './limits.ts';

type Changes = BodyOf<typeof updateAccount>;

/** The language that a user is written to in. */
export const userLanguage = sql<Language>`coalesce(nullif(${users.locale}, 'system'), ${users.language})`;

function showEntitlement(held: typeof entitlements.$inferSelect): Entitlement {
  const ended = held.endsAt <= Date.now();
  return {
    plan: held.plan,
    sports: [...PLANS[held.plan].sports],
    status: ended ? 'expired' : held.status,
    expiresAt: isoMoment(held.expiresAt),
    endsAt: isoMoment(held.endsAt),
    renews: held.renews && !ended,
    granted: held.granted,
  };
}

@Injectable()
export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly limits: Limits,
  ) {}

  /** The id of the address's account, which is made if there is none. */
  async idOf(email: string): Promise<string> {
    const [user] = await this.database.db
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    if (!user) throw new Error('The account was not stored.');
    return user.id;
  }

  /** For someone who has proved the address. Only a first sign-in takes the phone's settings. */
  async claim(email: string, settings: Changes = {}): Promise<string> {
    const userId = await this.idOf(email);
    await this.database.db
      .update(users)
      .set({ ...settings, claimed: true })
      .where(and(eq(users.id, userId), not(users.claimed)));
    return userId;
  }

  async read(userId: string): Promise<Account> {
    const rows = await this.database.db
      .select({ user: users, held: entitlements })
      .from(users)
      .leftJoin(entitlements, eq(entitlements.userId, users.id))
      .where(eq(users.id, userId))
      .orderBy(desc(entitlements.endsAt), entitlements.plan);
    if (!rows[0]) throw notSignedIn();
    const { id, email, locale, theme, notifyResults, ageConfirmed, trialUsed } = rows[0].user;
    const plans = rows.flatMap(({ held }) => (held ? showEntitlement(held) : []));
    return {
      id,
      email,
      locale,
      theme,
      notifyResults,
      ageConfirmed,
      trialUsed,
      entitlements: plans,
    };
  }

  async languageOf(email: string): Promise<Language> {
    const [user] = await this.database.db
      .select({ language: userLanguage })
      .from(users)
      .where(eq(users.email, email));
    return user?.language ?? 'en';
  }

  async update(userId: string, changes: Changes): Promise<Account> {
    if (Object.keys(changes).length) {
      await this.database.db.update(users).set(changes).where(eq(users.id, userId));
    }
    return this.read(userId);
  }

  /** Sessions, plans, saved picks, favorites and notices go with the user's row. */
  async erase(userId: string): Promise<void> {
    const erased = await this.database.transaction(async (tx) => {
      await waitOutSettlement(tx);
      const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
      if (!user) throw notSignedIn();
      await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
      return user;
    });
    await this.limits.forget(erased);
  }
}
