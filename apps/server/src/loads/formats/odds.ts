import { MARKET_KEYS, MARKETS, type Market } from '@overline/core/markets';
import { WHOLE_GAME } from '@overline/core/odds/boards';
import { foldName } from '@overline/core/names';
import type { Sport } from '@overline/core/sports';
import { teamsNamed } from '@overline/core/teams/teams';
import type { Price } from '../board-collector.ts';
import { refuse } from '../cells/columns.ts';
import type { Collector } from '../collector.ts';
import { FileFault } from '../files/file-fault.ts';
import type { BoardRecord, GameFacts } from '../records.ts';
import { SKIPS } from './skips.ts';

// What The Odds API's two layouts have in common.

interface MarketKey {
  market: Market;
  alternate: boolean;
}

/** Whoever types a sheet may use Overline's own key for a market, and any case or spacing. */
const BY_ODDS_KEY = new Map(
  MARKET_KEYS.flatMap((market) =>
    [MARKETS[market].oddsKey, market].map(foldName).flatMap((key): [string, MarketKey][] => [
      [key, { market, alternate: false }],
      [`${key} alternate`, { market, alternate: true }],
      [`alternate ${key}`, { market, alternate: true }],
    ]),
  ),
);

export const marketKey = (key: string) => BY_ODDS_KEY.get(foldName(key));

export const isOffered = (market: Market, sport: Sport) =>
  (MARKETS[market].sport ?? sport) === sport;

interface Outcome {
  /** A side, or in a spread or moneyline, a team. */
  label: string;
  player: string | undefined;
  price: Price | undefined;
  point: number | undefined;
  where: string;
}

const NOT_A_PLAYER = /\bd\/?st\b|\bdefense\b|\bspecial teams\b|^no (\w+ )?(scorer|touchdown|td)/i;

function subjectOf(game: GameFacts, market: Market, { label, player }: Outcome): string {
  if (market === 'spread' || market === 'moneyline') {
    const [team, other] = teamsNamed(game.sport, label).filter(
      ({ id }) => id === game.homeId || id === game.awayId,
    );
    return team && !other ? team.id : refuse(label, "one of this game's two teams");
  }
  const sides = market === 'td' ? /^(yes|over)$/i : /^(over|under)$/i;
  if (!sides.test(label)) refuse(label, market === 'td' ? 'Yes or No' : 'Over or Under');
  if (market === 'total') return WHOLE_GAME;
  if (!player) throw new FileFault('"description" must name the player');
  return player;
}

function reasonToSkip(market: Market, { label, player, point = 0 }: Outcome): string | undefined {
  if (market === 'moneyline' && /^(draw|tie)$/i.test(label)) return SKIPS.otherMarket;
  if (market !== 'td') return undefined;
  if (/^(no|under)$/i.test(label)) return SKIPS.noOutcome;
  // Two touchdowns or more is another market.
  if (point > 1) return SKIPS.otherMarket;
  return NOT_A_PLAYER.test(player ?? '') ? SKIPS.notAPlayer : undefined;
}

const FIXED_LINES: Partial<Record<Market, number>> = { moneyline: 0, td: 0.5 };

export function readOutcome(
  found: Collector,
  game: GameFacts,
  board: Omit<BoardRecord, 'lines'>,
  outcome: Outcome,
): void {
  const reason = reasonToSkip(board.market, outcome);
  if (reason) return found.skip(reason);
  const { label, price, where } = outcome;
  // A decimal price of 1 pays nothing: books post it on a line that they have suspended.
  if (price === undefined || price.figure === 1) return found.skip(SKIPS.noPrice);
  const line = FIXED_LINES[board.market] ?? outcome.point;
  if (line === undefined) throw new FileFault('"point" must give the line');
  if (line < 0 && board.market !== 'spread') {
    throw new FileFault(`"point" is ${line}, but only a spread's line can be below 0`);
  }
  const subject = subjectOf(game, board.market, outcome);
  found.boards.add(board, { subject, line, under: /^under$/i.test(label), price, where });
}
