import type { Sport } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type {
  Entry,
  GameFacts,
  GameSource,
  PlayerFacts,
  PlayerRecord,
  SetKind,
} from '../../loads/records.ts';
import { moment, slug } from './columns.ts';

// What each source has said, from which the league's tables are derived. Keeping it is what
// lets files load in any order. The loader's records say what each column means.

export const sourceGames = pgTable(
  'source_games',
  {
    gameId: slug().notNull(),
    source: text().$type<GameSource>().notNull(),
    publisherId: slug(),
    week: slug(),
    facts: json().$type<GameFacts>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.source] }), index().on(table.publisherId)],
);

export const sourcePlayers = pgTable(
  'source_players',
  {
    key: slug().notNull(),
    source: text().$type<PlayerRecord['source']>().notNull(),
    sport: text().$type<Sport>().notNull(),
    facts: json().$type<PlayerFacts>().notNull(),
    /** The last player that this row was found to be. */
    playerId: slug(),
  },
  (table) => [primaryKey({ columns: [table.key, table.source] })],
);

export const sourceSets = pgTable(
  'source_sets',
  {
    teamId: slug().notNull(),
    slot: slug().notNull(),
    kind: text().$type<SetKind>().notNull(),
    edition: slug().notNull(),
    sport: text().$type<Sport>().notNull(),
    entries: json().$type<Entry[]>().notNull(),
    /** What its players are looked up by, to find the set again when a match may have changed. */
    lookups: text().array().notNull(),
    /** Its names that match nobody. */
    unmatched: text().array().notNull(),
    /** Its game has not been loaded. */
    waiting: boolean().notNull(),
    /** The name of the file that last changed it. */
    fileName: text().notNull(),
  },
  ({ teamId, slot, kind, edition, sport }) => [
    primaryKey({ columns: [teamId, slot, kind, edition] }),
    index()
      .on(sport)
      .where(sql`waiting or unmatched <> '{}'`),
  ],
);

export const aliases = pgTable(
  'aliases',
  {
    sport: text().$type<Sport>().notNull(),
    alias: text().notNull(),
    teamId: slug().notNull(),
    player: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sport, table.alias, table.teamId] })],
);

/** Changes with a sport's players or aliases, so that a process can keep its index of names. */
export const nameRevisions = pgTable('name_revisions', {
  sport: text().$type<Sport>().primaryKey(),
  revision: uuid().notNull(),
});

/** The last load of each kind of file. */
export const lastLoads = pgTable(
  'last_loads',
  {
    sport: text().$type<Sport>().notNull(),
    kind: text().notNull(),
    fileName: text().notNull(),
    loadedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sport, table.kind] })],
);
