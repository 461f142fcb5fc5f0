import { z } from 'zod';
import { SITUATIONS } from '../trends/situations.ts';
import { TREND_TYPES } from '../trends/trends.ts';
import type { Call } from './call.ts';
import {
  gameRefSchema,
  idSchema,
  logEntrySchema,
  marketSchema,
  momentSchema,
  sideSchema,
  sportQuery,
} from './common.ts';

const trendSchema = z.object({
  id: idSchema,
  type: z.enum(TREND_TYPES),
  situation: z.enum(SITUATIONS),
  text: z.object({ en: z.string(), es: z.string() }),
  teamId: idSchema,
  gameId: idSchema,
  game: gameRefSchema,
  wins: z.int(),
  losses: z.int(),
  market: marketSchema,
  side: sideSchema,
  line: z.number().nullable().describe('With `odds` and `book`, null where no book offers it'),
  odds: z.int().nullable(),
  book: z.string().nullable(),
  games: z
    .array(
      logEntrySchema
        .omit({ season: true, teamId: true, usage: true, stats: true })
        .extend({ line: z.number(), verdict: z.enum(['hit', 'miss', 'push']) }),
    )
    .describe('The games behind the record, newest first, each with its closing line'),
});
export type TrendCard = z.infer<typeof trendSchema>;

export const getTrends = {
  method: 'GET',
  path: '/trends',
  summary: 'Recurring situations that describe each team’s next game',
  access: 'tiered',
  query: sportQuery,
  response: z.object({
    updatedAt: momentSchema,
    trends: z.array(trendSchema),
    lockedCount: z.int(),
    seasonOver: z.boolean(),
  }),
} as const satisfies Call;
