import type { PlanId } from '@overline/core/accounts/plans';
import type { Entitlement, Language, Preferences } from '@overline/core/api/accounts';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  createdAt: moment().notNull().$defaultFn(Date.now),
});

/** Deleting an account erases every row that has this column. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId)],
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
  },
  (table) => [index().on(table.userId)],
);
