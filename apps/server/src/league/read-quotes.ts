import { groupBy } from '@overline/core/collections';
import type { Game } from '@overline/core/league/game';
import { isTeamMarket, MARKET_KEYS, TEAM_MARKETS, type Market } from '@overline/core/markets';
import { mergeLines, QUOTE_LIFE, type Board, type PricedLine } from '@overline/core/odds/boards';
import { quotesOn, standingQuotes, type GameQuotes, type Quote } from '@overline/core/odds/quotes';
import { isTeamId } from '@overline/core/teams/teams';
import { isoMoment } from '@overline/core/time';
import { sql } from 'drizzle-orm';
import type { Snapshot } from './snapshots.ts';

type BoardRow = Omit<Board, 'lines'> & { lines: Record<string, PricedLine[] | null> };

const BOARD_COLUMNS = sql`b.book, b.market, b.alternate,
  (extract(epoch from b.updated_at) * 1000)::float8 as "updatedAt"`;

/** Puts ids in the place of names. Two spellings of one player become one list of lines. */
function toBoard(row: BoardRow, playerNamed: (name: string) => string | undefined): Board {
  const { book, market, alternate, updatedAt } = row;
  const lines = new Map<string, PricedLine[]>();
  for (const name in row.lines) {
    const subjectId = isTeamMarket(market) ? name : playerNamed(name);
    const priced = row.lines[name];
    if (!subjectId || !priced) continue;
    const held = lines.get(subjectId);
    lines.set(subjectId, held ? mergeLines([...held, ...priced]) : priced);
  }
  return { book, market, alternate, updatedAt, lines };
}

/** Every quote that stands on each game, by game id. */
export async function readGameQuotes(
  { tx, at }: Snapshot,
  games: readonly Game[],
  { markets = MARKET_KEYS, alternates = true }: { markets?: Market[]; alternates?: boolean } = {},
): Promise<Map<string, GameQuotes>> {
  if (!games.length) return new Map();
  const { rows } = await tx.execute<{
    id: string;
    boards: BoardRow[] | null;
    names: Record<string, string> | null;
  }>(sql`
    select g.id,
      (select json_agg(newest) from (
        select distinct on (b.market, b.alternate, b.book) ${BOARD_COLUMNS}, b.lines
        from odds_boards b
        where b.game_id = g.id and b.market = any(${sql.param(markets)})
          and (${alternates} or not b.alternate)
          and b.updated_at between ${isoMoment(at - QUOTE_LIFE)} and g.until
        order by b.market desc, b.alternate desc, b.book desc, b.updated_at desc
      ) newest) as boards,
      (select json_object_agg(name, player_id) from odds_names
        where game_id = g.id and player_id is not null) as names
    from unnest(
      ${sql.param(games.map(({ id }) => id))}::text[],
      ${sql.param(games.map(({ startAt }) => isoMoment(Math.min(at, startAt))))}::timestamptz[]
    ) g(id, until)`);
  return new Map(
    games.map((game) => {
      const row = rows.find(({ id }) => id === game.id);
      const names = new Map(Object.entries(row?.names ?? {}));
      const boards = (row?.boards ?? []).map((board) => toBoard(board, (name) => names.get(name)));
      return [game.id, standingQuotes(game, boards, at)];
    }),
  );
}

export interface Subject {
  game: Game;
  subjectId: string;
  /** Every market of the subject, if absent. */
  market?: Market;
}

/**
 * For each subject, each book's newest board, cut down to that subject's lines.
 * `withPast` adds every earlier board of the main keys, for a line's movement.
 */
export async function readSubjectBoards(
  { tx, at }: Pick<Snapshot, 'tx' | 'at'>,
  subjects: readonly Subject[],
  { withPast = false } = {},
): Promise<Board[][]> {
  if (!subjects.length) return [];
  const wanted = subjects.map(({ game, subjectId, market }, index) => ({
    index,
    game: game.id,
    player: isTeamId(subjectId) ? null : subjectId,
    market,
    until: isoMoment(Math.min(at, game.startAt)),
  }));
  const { rows } = await tx.execute<BoardRow & { index: number }>(sql`
    select w.index, ${BOARD_COLUMNS},
      case when w.player is null then b.lines
        else (select json_object_agg(name, b.lines -> name) from unnest(n.names) name)
      end as lines
    from json_to_recordset(${JSON.stringify(wanted)})
      w(index int, game text, player text, market text, until timestamptz)
    cross join lateral (
      select array_agg(name) as names from odds_names where player_id = w.player and game_id = w.game
    ) n
    cross join lateral (
      select distinct on (market, alternate, book, past) *,
        case when ${withPast} and not alternate then updated_at end as past
      from odds_boards
      where (w.player is null or n.names is not null)
        and game_id = w.game and updated_at <= w.until
        and (w.market is null or market = w.market)
        and (market = any(${sql.param(TEAM_MARKETS)})) = (w.player is null)
      order by market, alternate, book, past, updated_at desc
    ) b`);
  const byIndex = groupBy(rows, ({ index }) => index);
  return subjects.map(({ subjectId }, index) =>
    (byIndex.get(index) ?? []).map((row) => toBoard(row, () => subjectId)),
  );
}

/** For each subject, the quotes that stand in its market. */
export async function readMarketQuotes(
  snapshot: Pick<Snapshot, 'tx' | 'at'>,
  subjects: readonly Required<Subject>[],
): Promise<Quote[][]> {
  const boards = await readSubjectBoards(snapshot, subjects);
  return subjects.map(({ game, subjectId, market }, index) =>
    quotesOn(standingQuotes(game, boards[index] ?? [], snapshot.at), subjectId, market),
  );
}
