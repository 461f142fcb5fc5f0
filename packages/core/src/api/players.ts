import { z } from 'zod';
import type { Call } from './call.ts';
import {
  averagesSeasonSchema,
  gameRefSchema,
  idParams,
  idSchema,
  injurySchema,
  logEntrySchema,
  marketSchema,
  momentSchema,
  offerSchema,
  playerRefSchema,
  pricedPlayerSchema,
  sportQuery,
} from './common.ts';

const teammateSchema = playerRefSchema.extend({
  starter: z.boolean(),
  out: z.boolean().describe('Listed out or on injured reserve'),
  with: z.array(z.int()).describe('Indexes into `games` of those that both played'),
  without: z.array(z.int()).describe('Indexes of those he missed after joining the team'),
});
export type Teammate = z.infer<typeof teammateSchema>;

export const getPlayer = {
  method: 'GET',
  path: '/players/:id/games',
  summary: 'All that the Player screen shows',
  access: 'public',
  params: idParams,
  response: z.object({
    updatedAt: momentSchema,
    player: playerRefSchema,
    injury: injurySchema.nullable(),
    season: z.int().describe('The season of his next game, or else his latest'),
    nextGame: gameRefSchema.nullable().describe('The game that `offers` are for; it may be live'),
    games: z.array(logEntrySchema).describe('The games he played, newest first'),
    teammates: z.array(teammateSchema).describe('The most used first'),
    offers: z.array(offerSchema),
    matchup: averagesSeasonSchema
      .extend({
        teamId: idSchema,
        allowed: z.array(
          z.object({ market: marketSchema, avgAllowed: z.number(), rank: z.int(), of: z.int() }),
        ),
      })
      .nullable()
      .describe('What the next defense allows to his position; rank 1 allows the least'),
  }),
} as const satisfies Call;

export const searchPlayers = {
  method: 'GET',
  path: '/players',
  summary: 'Players by name or team; with no words, the players of the next slate',
  access: 'public',
  query: sportQuery.extend({ q: z.string().max(100).default('') }),
  response: z.object({
    updatedAt: momentSchema,
    players: z.array(pricedPlayerSchema.extend({ nextGame: gameRefSchema.nullable() })),
  }),
} as const satisfies Call;
