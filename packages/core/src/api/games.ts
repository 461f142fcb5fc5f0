import { z } from 'zod';
import { PERIODS, SCORE_TYPES } from '../league/team-form.ts';
import type { Call } from './call.ts';
import {
  averagesSeasonSchema,
  dateParam,
  daySchema,
  gameRefSchema,
  idParams,
  idSchema,
  injurySchema,
  logEntrySchema,
  momentSchema,
  offerSchema,
  pricedPlayerSchema,
  sportQuery,
} from './common.ts';

const teamRecordSchema = z.object({ wins: z.int(), losses: z.int(), ties: z.int() });

const matchupSchema = gameRefSchema.extend({
  season: z.int(),
  homeRecord: teamRecordSchema.describe('In that regular season, up to and with this game'),
  awayRecord: teamRecordSchema,
  homeSpread: z.number().nullable().describe('The main line, or the closing line once started'),
  total: z.number().nullable(),
});
export type Matchup = z.infer<typeof matchupSchema>;

export const getGames = {
  method: 'GET',
  path: '/games',
  summary: 'One day’s games; with no date, those of the nearest day that has any',
  access: 'public',
  query: sportQuery.partial().extend({ date: dateParam }),
  response: z.object({
    updatedAt: momentSchema,
    day: daySchema,
    gameDays: z.array(daySchema).describe('The days with games within a year of `day`'),
    games: z.array(matchupSchema),
  }),
} as const satisfies Call;

function averagePointsSchema<const Parts extends readonly string[]>(parts: Parts) {
  const part = z.object({ part: z.enum(parts), points: z.number() });
  return z
    .object({ games: z.int(), parts: z.array(part) })
    .nullable()
    .describe('Null where the data has not been loaded');
}

const gameSideSchema = z.object({
  teamId: idSchema,
  games: z.array(logEntrySchema).describe('Its results before this game, newest first'),
  pointsByPeriod: averagePointsSchema(PERIODS),
  pointsByType: averagePointsSchema(SCORE_TYPES),
  offers: z.array(offerSchema).describe('Moneyline, spread and total, until the start'),
  injuries: z.array(injurySchema).describe('Empty once the game is over'),
  players: z.array(pricedPlayerSchema).describe('Those with lines, or else the most used'),
});
export type GameSide = z.infer<typeof gameSideSchema>;

export const getGame = {
  method: 'GET',
  path: '/games/:id',
  summary: 'All that the Game screen shows',
  access: 'public',
  params: idParams,
  response: z.object({
    updatedAt: momentSchema,
    game: matchupSchema,
    averages: averagesSeasonSchema,
    home: gameSideSchema,
    away: gameSideSchema,
    meetings: z.array(matchupSchema).describe('The last five, newest first'),
  }),
} as const satisfies Call;
