import { z } from 'zod';
import { MARKETS } from '../markets.ts';
import { isPosition, POSITIONS } from '../sports.ts';
import type { Call } from './call.ts';
import {
  averagesSeasonSchema,
  gameRefSchema,
  idSchema,
  injurySchema,
  marketSchema,
  momentSchema,
  playerRefSchema,
  sportQuery,
} from './common.ts';

const defenseRowSchema = z.object({
  rank: z.int().describe('1 allows the least'),
  team: z.object({ id: idSchema, name: z.string(), abbr: z.string() }),
  avgAllowed: z.number(),
  games: z.int(),
  nextGame: gameRefSchema.nullable(),
  facing: z.array(playerRefSchema).describe('The next opponent’s players at that position'),
});
export type DefenseRow = z.infer<typeof defenseRowSchema>;

export const getDefense = {
  method: 'GET',
  path: '/defense',
  summary: 'What each defense allows a game to one position; teams with no data are left out',
  access: 'public',
  query: sportQuery
    .extend({ position: z.enum([...POSITIONS.nfl, ...POSITIONS.nba]), stat: marketSchema })
    .refine(
      ({ sport, position, stat }) => isPosition(sport, position) && MARKETS[stat].sport === sport,
      'The position and the stat must belong to the sport',
    ),
  response: averagesSeasonSchema.extend({
    updatedAt: momentSchema,
    ranks: z.array(defenseRowSchema),
  }),
} as const satisfies Call;

export const getInjuries = {
  method: 'GET',
  path: '/injuries',
  summary: 'Players who are questionable, out or on injured reserve, by team',
  access: 'public',
  query: sportQuery.partial(),
  response: z.object({
    updatedAt: momentSchema,
    teams: z.array(z.object({ teamId: idSchema, injuries: z.array(injurySchema) })),
  }),
} as const satisfies Call;
