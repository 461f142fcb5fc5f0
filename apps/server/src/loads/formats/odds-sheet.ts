import { remember } from '@overline/core/collections';
import { MARKETS } from '@overline/core/markets';
import { SPORTS, type Sport } from '@overline/core/sports';
import { teamsNamed } from '@overline/core/teams/teams';
import { filled, optional, present, type Row } from '../cells/columns.ts';
import { dayAndTime, moment, monthFirst } from '../cells/dates.ts';
import { line, price } from '../cells/numbers.ts';
import { flag, pairing, personName, teamId, text } from '../cells/words.ts';
import type { Collector } from '../collector.ts';
import { FileFault, locate } from '../files/file-fault.ts';
import type { GameFacts } from '../records.ts';
import { bookName } from './books.ts';
import { defineFormat, type Format } from './format.ts';
import { isOffered, marketKey, readOutcome } from './odds.ts';
import { SKIPS } from './skips.ts';

const columns = {
  game_id: optional(text),
  commence_time: filled(monthFirst(dayAndTime)),
  in_play: optional(flag),
  bookmaker: filled((name) => bookName(name)),
  last_update: filled(monthFirst(moment)),
  home_team: filled(text),
  away_team: filled(text),
  market: filled(marketKey),
  label: filled(text),
  description: present(personName),
  price: present(price),
  point: present(line),
};

interface Quote {
  row: Row<typeof columns>;
  where: string;
}
type EventRows = [Quote, ...Quote[]];

/** The layout names no sport, and "Miami" at "Atlanta" could be either: then the props tell. */
function sportOf(quotes: EventRows): Sport | undefined {
  const { home_team: home, away_team: away } = quotes[0].row;
  const known = (sport: Sport) => [home, away].filter((name) => teamsNamed(sport, name).length);
  const most = Math.max(...SPORTS.map((sport) => known(sport).length));
  if (!most) return undefined;
  const [only, other] = SPORTS.filter((sport) => known(sport).length === most);
  if (!other || most < 2) return only;
  const told = quotes
    .map(({ row }) => row.market && MARKETS[row.market.market].sport)
    .find(Boolean);
  if (told) return told;
  throw new FileFault(`"${away}" at "${home}" could be either sport; write the teams' full names`);
}

function gameOf(quotes: EventRows): GameFacts | undefined {
  const sport = sportOf(quotes);
  if (!sport) return undefined;
  const { commence_time: start, home_team: home, away_team: away } = quotes[0].row;
  return {
    sport,
    day: start.day,
    ...pairing(teamId(sport, home), teamId(sport, away)),
    startAt: start.at,
    quotedAt: quotes.reduce((newest, { row }) => Math.max(newest, row.last_update), 0),
  };
}

function readEvent(quotes: EventRows, found: Collector): void {
  let { where } = quotes[0];
  try {
    const game = gameOf(quotes);
    if (!game) return found.skip(SKIPS.otherTeams, quotes.length);
    const gameId = found.game('odds', game);
    for (const quote of quotes) {
      where = quote.where;
      const { in_play, market: key, bookmaker: book, last_update: updatedAt, ...row } = quote.row;
      if (in_play) found.skip(SKIPS.inPlay);
      else if (!key || !isOffered(key.market, game.sport)) found.skip(SKIPS.otherMarket);
      else {
        const board = { gameId, market: key.market, alternate: key.alternate, book, updatedAt };
        const { label, description: player, point } = row;
        readOutcome(found, game, board, { label, player, price: row.price, point, where });
      }
    }
  } catch (error) {
    throw locate(error, where);
  }
}

function byEvent(events: Map<string, Quote[]>): Format {
  return defineFormat({
    kind: 'odds sheet',
    typed: true,
    columns,
    read(row, _, where) {
      const { commence_time: start, home_team: home, away_team: away } = row;
      remember(events, `${start.at ?? start.day}|${home}|${away}`, () => []).push({ row, where });
    },
  });
}

export const oddsSheet: Format = {
  ...byEvent(new Map()),
  async read(table, found) {
    const events = new Map<string, EventRows>();
    await byEvent(events).read(table, found);
    for (const quotes of events.values()) readEvent(quotes, found);
  },
};
