import { setImmediate } from 'node:timers/promises';
import type { Sport } from '@overline/core/sports';
import { teamsNamed } from '@overline/core/teams/teams';
import { z } from 'zod';
import { cellReader, optional } from '../cells/columns.ts';
import { dayAndTime, moment } from '../cells/dates.ts';
import { line, price } from '../cells/numbers.ts';
import { pairing, personName, teamId } from '../cells/words.ts';
import type { Collector } from '../collector.ts';
import { FileFault, locate } from '../files/file-fault.ts';
import { PLAIN_STYLE } from '../files/table.ts';
import type { GameFacts } from '../records.ts';
import { bookName } from './books.ts';
import { isOffered, marketKey, readOutcome } from './odds.ts';
import { SKIPS } from './skips.ts';

export const ODDS_JSON = 'odds JSON';

const figure = z.union([z.number(), z.string()]).nullable();
/** The API writes ISO times, or on request, seconds since 1970. */
const time = z.union([
  z.string(),
  z
    .number()
    .min(0)
    .max(2 ** 32)
    .transform((seconds) => new Date(seconds * 1000).toISOString()),
]);

const marketSchema = z.object({
  key: z.string(),
  last_update: time.nullish(),
  outcomes: z.array(
    z.object({
      name: z.string(),
      description: z.string().nullish(),
      price: figure,
      point: figure.optional(),
    }),
  ),
});

const eventSchema = z.object({
  sport_key: z.string(),
  commence_time: time,
  home_team: z.string(),
  away_team: z.string(),
  bookmakers: z.array(
    z.object({
      key: z.string(),
      title: z.string().nullish(),
      last_update: time.nullish(),
      markets: z.array(marketSchema),
    }),
  ),
});
type Event = z.output<typeof eventSchema>;

const SPORT_KEYS = new Map<string, Sport>([
  ['americanfootball_nfl', 'nfl'],
  ['basketball_nba', 'nba'],
]);

function gameOf(event: Event): GameFacts | undefined {
  const { home_team: home, away_team: away } = event;
  const sport = SPORT_KEYS.get(event.sport_key);
  if (!sport || ![home, away].some((name) => teamsNamed(sport, name).length)) return undefined;
  const { day, at } = dayAndTime(event.commence_time, PLAIN_STYLE);
  return { sport, day, startAt: at, ...pairing(teamId(sport, home), teamId(sport, away)) };
}

function valueReaders() {
  return {
    moment: cellReader(optional(moment), PLAIN_STYLE),
    name: cellReader(optional(personName), PLAIN_STYLE),
    price: cellReader(optional(price), PLAIN_STYLE),
    line: cellReader(optional(line), PLAIN_STYLE),
  };
}

function readEvent(
  event: Event,
  found: Collector,
  read: ReturnType<typeof valueReaders>,
  where: string,
) {
  const game = gameOf(event);
  if (!game) return found.skip(SKIPS.otherTeams);
  const markets = event.bookmakers.flatMap(({ key, title, last_update, markets: own }) => {
    const book = bookName(key, title ?? key);
    return own.map((market) => {
      const updatedAt = read.moment(market.last_update ?? last_update ?? '');
      if (updatedAt === undefined) throw new FileFault(`${book} has no "last_update"`);
      return { book, updatedAt, key: marketKey(market.key), outcomes: market.outcomes };
    });
  });
  const quotedAt = markets.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), 0);
  const gameId = found.game('odds', { ...game, quotedAt });
  for (const { book, updatedAt, key, outcomes } of markets) {
    if (!key || !isOffered(key.market, game.sport)) {
      found.skip(SKIPS.otherMarket, outcomes.length);
      continue;
    }
    const board = { gameId, ...key, book, updatedAt };
    found.boards.open(board);
    for (const outcome of outcomes) {
      readOutcome(found, game, board, {
        label: outcome.name.trim(),
        player: read.name(outcome.description ?? ''),
        price: read.price(String(outcome.price ?? '')),
        point: read.line(String(outcome.point ?? '')),
        where,
      });
    }
  }
}

/** One event, a list of them, or the historical endpoint's wrapper around either. */
function eventsIn(json: unknown): unknown[] {
  if (Array.isArray(json)) return json.flatMap(eventsIn);
  return json && typeof json === 'object' && 'data' in json ? eventsIn(json.data) : [json];
}

export async function readOddsJson(json: unknown, found: Collector): Promise<void> {
  const read = valueReaders();
  for (const [index, event] of eventsIn(json).entries()) {
    const where = `event ${index + 1}`;
    const { data, error } = eventSchema.safeParse(event);
    if (error) {
      const [problem] = error.issues.map(({ path, message }) => `"${path.join('.')}": ${message}`);
      throw new FileFault(`not in The Odds API's layout, at ${problem}`, where);
    }
    try {
      readEvent(data, found, read, where);
    } catch (fault) {
      throw locate(fault, where);
    }
    await setImmediate();
  }
}
