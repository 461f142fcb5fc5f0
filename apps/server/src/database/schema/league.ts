import type { Designation, Listing } from '@overline/core/league/player';
import type { Sport } from '@overline/core/sports';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { moment, slug } from './columns.ts';

// The facts as every reader sees them, with all sources merged. Only a load writes here.
// Core's Game, Player, Appearance and Listing say what each column means; teams live in core too.

export const games = pgTable(
  'games',
  {
    id: slug().primaryKey(),
    sport: text().$type<Sport>().notNull(),
    day: date().notNull(),
    startAt: moment().notNull(),
    timeKnown: boolean().notNull(),
    season: smallint().notNull(),
    regularSeason: boolean().notNull(),
    homeId: slug().notNull(),
    awayId: slug().notNull(),
    neutral: boolean().notNull(),
    ending: text().$type<'final' | 'postponed'>(),
    endingLoadedAt: moment(),
    homeScore: smallint(),
    awayScore: smallint(),
    homeFirstHalf: smallint(),
    homeSecondHalf: smallint(),
    awayFirstHalf: smallint(),
    awaySecondHalf: smallint(),
    homeSpread: real(),
    total: real(),
    fullBox: boolean().notNull(),
  },
  (table) => [index().on(table.sport, table.day)],
);

export const players = pgTable('players', {
  id: slug().primaryKey(),
  sport: text().$type<Sport>().notNull(),
  name: text().notNull(),
  position: text(),
  listedTeamId: slug(),
  /** Set when two players prove to be one. The old id then still leads to him. */
  mergedInto: slug(),
});

export const appearances = pgTable(
  'appearances',
  {
    playerId: slug().notNull(),
    gameId: slug().notNull(),
    teamId: slug().notNull(),
    /** His position that day. */
    position: text(),
    played: boolean().notNull(),
    /** A publisher's stat file covers this row. */
    published: boolean().notNull(),
    usage: real(),
    pts: smallint(),
    reb: smallint(),
    ast: smallint(),
    fg3m: smallint('fg3m'),
    ftm: smallint(),
    pass_yds: smallint(),
    pass_td: smallint(),
    rush_yds: smallint(),
    rush_td: smallint(),
    rec: smallint(),
    rec_yds: smallint(),
    td: smallint(),
    fg_made: smallint(),
  },
  // Game ids sort by day, so the key also lists each player's games in order.
  (table) => [primaryKey({ columns: [table.playerId, table.gameId] }), index().on(table.gameId)],
);

export const listings = pgTable(
  'listings',
  {
    sport: text().$type<Sport>().notNull(),
    playerId: slug().notNull(),
    teamId: slug().notNull(),
    source: text().$type<Listing['source']>().notNull(),
    forDay: date().notNull(),
    reportedAt: moment(),
    designation: text().$type<Designation>().notNull(),
    note: text(),
    replacementId: slug(),
  },
  (table) => [index().on(table.sport, table.forDay)],
);
