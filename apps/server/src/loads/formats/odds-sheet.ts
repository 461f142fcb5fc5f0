import { remember } from '@overline/core/collections';
import { gameId } from '@overline/core/league/game';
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

type OddsRow = Row<typeof columns>;

/** The rows that give one start to one pair of teams. */
interface OddsEvent {
  /** The layout names no sport, and "Miami" at "Atlanta" could be either. */
  sports: Sport[];
  undecided: { row: OddsRow; where: string }[];
  game?: { id: string; facts: GameFacts & { quotedAt: number } };
}

function sportsOf({ home_team: home, away_team: away }: OddsRow): Sport[] {
  const known = (sport: Sport) => [home, away].filter((name) => teamsNamed(sport, name).length);
  const withBoth = SPORTS.filter((sport) => known(sport).length === 2);
  return withBoth.length ? withBoth : SPORTS.filter((sport) => known(sport).length).slice(0, 1);
}

function gameOf(row: OddsRow, sport: Sport, found: Collector) {
  const facts = {
    sport,
    day: row.commence_time.day,
    ...pairing(teamId(sport, row.home_team), teamId(sport, row.away_team)),
    startAt: row.commence_time.at,
    quotedAt: row.last_update,
  };
  return { id: found.game('odds', facts), facts };
}

function readQuote(event: OddsEvent, row: OddsRow, found: Collector, where: string): void {
  const [sport] = event.sports;
  if (!sport) return found.skip(SKIPS.otherTeams);
  const { market: key, bookmaker: book, last_update: updatedAt, label, point } = row;
  if (!event.game || updatedAt > event.game.facts.quotedAt) event.game = gameOf(row, sport, found);
  if (row.in_play) return found.skip(SKIPS.inPlay);
  if (!key || !isOffered(key.market, sport)) return found.skip(SKIPS.otherMarket);
  const { id, facts } = event.game;
  const board = { gameId: id, market: key.market, alternate: key.alternate, book, updatedAt };
  const outcome = { label, player: row.description, price: row.price, point, where };
  readOutcome(found, facts, board, outcome);
}

/** For an event whose props don't tell: the one sport in which those teams meet that day. */
async function scheduledSport(row: OddsRow, found: Collector, where: string): Promise<Sport> {
  const { commence_time: start, home_team: home, away_team: away } = row;
  const scheduled: Sport[] = [];
  for (const sport of SPORTS) {
    const ids = teamsNamed(sport, home).flatMap((host) =>
      teamsNamed(sport, away).map((guest) => gameId(sport, start.day, [host.id, guest.id])),
    );
    for (const id of ids) if (await found.hasGame(id)) scheduled.push(sport);
  }
  const [sport, other] = scheduled;
  if (sport && !other) return sport;
  const cure = "write the teams' full names";
  throw new FileFault(`"${away}" at "${home}" could be either sport; ${cure}`, where);
}

async function readUndecided(event: OddsEvent, found: Collector): Promise<void> {
  for (const { row, where } of event.undecided) {
    if (event.sports.length > 1) event.sports = [await scheduledSport(row, found, where)];
    try {
      readQuote(event, row, found, where);
    } catch (error) {
      throw locate(error, where);
    }
  }
}

function byEvent(events: Map<string, OddsEvent>): Format {
  return defineFormat({
    kind: 'odds sheet',
    typed: true,
    columns,
    read(row, found, where) {
      const { commence_time: start, home_team: home, away_team: away, market: key } = row;
      const id = `${start.at ?? start.day}|${home}|${away}`;
      const event = remember(events, id, () => ({ sports: sportsOf(row), undecided: [] }));
      if (event.sports.length < 2) return readQuote(event, row, found, where);
      const told = key && MARKETS[key.market].sport;
      if (told) event.sports = [told];
      event.undecided.push({ row, where });
    },
  });
}

export const oddsSheet: Format = {
  ...byEvent(new Map()),
  async read(table, found) {
    const events = new Map<string, OddsEvent>();
    await byEvent(events).read(table, found);
    for (const event of events.values()) await readUndecided(event, found);
  },
};
