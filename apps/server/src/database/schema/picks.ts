import type { Market, Side } from '@overline/core/markets';
import type { Caution } from '@overline/core/picks/caution';
import type { History } from '@overline/core/samples/sample';
import type { Sport } from '@overline/core/sports';
import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, slug } from './columns.ts';

export const outcomeColumns = () => ({
  sport: text().$type<Sport>().notNull(),
  gameId: slug().notNull(),
  subjectId: slug().notNull(),
  market: text().$type<Market>().notNull(),
  side: text().$type<Side>().notNull(),
  line: doublePrecision().notNull(),
});

/** Each outcome that was ever recommended, under the id that it keeps from list to list. */
export const picks = pgTable(
  'picks',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...outcomeColumns(),
    /** Set once, if its game starts while it is listed. These picks are the track record. */
    frozenOdds: integer(),
  },
  ({ gameId, subjectId, market, side, line }) => [
    unique().on(gameId, subjectId, market, side, line),
  ],
);

export const pickLists = pgTable(
  'pick_lists',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    sport: text().$type<Sport>().notNull(),
    day: date().notNull(),
    publishedAt: moment().notNull(),
  },
  (table) => [index().on(table.sport, table.day, table.id)],
);

/** A pick's place and figures on one list. */
export const pickEntries = pgTable(
  'pick_entries',
  {
    listId: integer()
      .notNull()
      .references(() => pickLists.id),
    rank: smallint().notNull(),
    pickId: uuid()
      .notNull()
      .references(() => picks.id),
    odds: integer().notNull(),
    book: text().notNull(),
    oddsUpdatedAt: moment().notNull(),
    marketChance: doublePrecision(),
    history: jsonb().$type<History>().notNull(),
    caution: jsonb().$type<Caution>(),
  },
  (table) => [primaryKey({ columns: [table.listId, table.rank] }), index().on(table.pickId)],
);

/** When the pick job last ran for a sport, and the version of the facts that it saw. */
export const pickRuns = pgTable('pick_runs', {
  sport: text().$type<Sport>().primaryKey(),
  ranAt: moment().notNull(),
  loadedVersion: bigint({ mode: 'number' }).notNull(),
});

/** One row, whose random key makes this database's pick ids unguessable. */
export const pickSecret = pgTable('pick_secret', {
  id: smallint().primaryKey().default(1),
  key: uuid().notNull().defaultRandom(),
});
