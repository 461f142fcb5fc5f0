import type { Market } from '@overline/core/markets';
import type { PricedLine } from '@overline/core/odds/boards';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, slug } from './columns.ts';

/** One row is all that a book offered on a game under one market key, at one update. */
export const oddsBoards = pgTable(
  'odds_boards',
  {
    gameId: slug().notNull(),
    market: text().$type<Market>().notNull(),
    alternate: boolean().notNull(),
    book: text().notNull(),
    updatedAt: moment().notNull(),
    /** By team id, by core's WHOLE_GAME, or by a player's name as it stands in `odds_names`. */
    lines: json().$type<Record<string, PricedLine[]>>().notNull(),
    loadedAt: moment().notNull(),
    /** The id that the odds file gave the game, where it had the day wrong. */
    quotedAs: slug(),
  },
  ({ gameId, market, alternate, book, updatedAt, quotedAs }) => [
    primaryKey({ columns: [gameId, market, alternate, book, updatedAt] }),
    index()
      .on(quotedAs)
      .where(sql`quoted_as is not null`),
  ],
);

/** Who each name on a game's boards is. A late match changes one row here, and no board. */
export const oddsNames = pgTable(
  'odds_names',
  { gameId: slug().notNull(), name: text().notNull(), playerId: slug() },
  (table) => [
    primaryKey({ columns: [table.gameId, table.name] }),
    index().on(table.playerId, table.gameId),
  ],
);
