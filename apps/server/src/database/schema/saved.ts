import type { PickState, VoidReason } from '@overline/core/settlement/grade';
import type { Sport } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner, sessions } from './accounts.ts';
import { moment, slug } from './columns.ts';
import { outcomeColumns } from './picks.ts';

const gradeColumns = () => ({
  state: text().$type<PickState>().notNull().default('pending'),
  actual: doublePrecision(),
  voidReason: text().$type<VoidReason>(),
});

/** The order in which rows were made, which moments can't give when they are equal. */
const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const savedPicks = pgTable(
  'saved_picks',
  {
    id: uuid().primaryKey(),
    sequence: sequence(),
    userId: owner(),
    ...outcomeColumns(),
    odds: integer().notNull(),
    book: text().notNull(),
    ...gradeColumns(),
    createdAt: moment().notNull(),
  },
  ({ userId, sport, gameId, subjectId, market, side, line }) => [
    index().on(userId),
    index().on(gameId, subjectId, market, side, line),
    index('saved_picks_pending_index')
      .on(sport, gameId)
      .where(sql`state = 'pending'`),
  ],
);

export const favorites = pgTable(
  'favorites',
  {
    userId: owner(),
    playerId: slug().notNull(),
    sequence: sequence(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.playerId] })],
);

/** The version of each sport's facts that all its saved picks were last checked against. */
export const settledVersions = pgTable('settled_versions', {
  sport: text().$type<Sport>().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    savedPickId: uuid()
      .notNull()
      .references(() => savedPicks.id, { onDelete: 'cascade' }),
    /** The pick's owner, repeated here to be indexed. */
    userId: uuid().notNull(),
    name: text().notNull(),
    ...gradeColumns(),
    seen: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.savedPickId),
    index()
      .on(table.userId, table.sequence)
      .where(sql`not seen`),
  ],
);

/** A notice that has yet to reach one session's phone. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: sequence().primaryKey(),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    tokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    tries: smallint().notNull().default(0),
    dueAt: moment()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.noticeId), index().on(table.tokenHash), index().on(table.dueAt)],
);
