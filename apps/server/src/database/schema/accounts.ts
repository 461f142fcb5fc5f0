import type { PlanId } from '@overline/core/accounts/plans';
import type { Entitlement, Language, Preferences } from '@overline/core/api/accounts';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  locale: text().$type<Preferences['locale']>().notNull().default('system'),
  /** What the phone last showed, which is how `system` is known here. */
  language: text().$type<Language>().notNull().default('en'),
  theme: text().$type<Preferences['theme']>().notNull().default('system'),
  ageConfirmed: boolean().notNull().default(false),
  notifyResults: boolean().notNull().default(true),
  trialUsed: boolean().notNull().default(false),
  /** False while the account only holds a plan that the operator gave to its address. */
  claimed: boolean().notNull().default(false),
  createdAt: moment().notNull().$defaultFn(Date.now),
});

/** Deleting an account erases every row that has this column. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    expiresAt: moment().notNull(),
    pushToken: text(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.pushToken).where(isNotNull(table.pushToken)),
  ],
);

export const entitlements = pgTable(
  'entitlements',
  {
    storeTxnId: text().primaryKey(),
    userId: owner(),
    plan: text().$type<PlanId>().notNull(),
    status: text().$type<Entitlement['status']>().notNull(),
    expiresAt: moment().notNull(),
    /** When it stops unlocking, any grace included. */
    endsAt: moment().notNull(),
    renews: boolean().notNull().default(false),
    granted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

/** The newest code sent to each address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: moment().notNull(),
});

/** The columns, and their order, are those that rate-limiter-flexible asks for. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
