import { z } from 'zod';
import { PROP_SORTS } from '../picks/ranking.ts';
import type { Call } from './call.ts';
import {
  dateParam,
  daySchema,
  gameRefSchema,
  gradeSchema,
  idSchema,
  marketSchema,
  momentSchema,
  outcomeSchema,
  playerRefSchema,
  sideSchema,
  sportQuery,
} from './common.ts';
import { MARKET_KEYS, MARKETS } from '../markets.ts';

const cautionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('starter_out'), name: z.string() }),
  z.object({ kind: z.literal('far_line'), usual: z.number() }),
  z.object({ kind: z.literal('new_team') }),
  z.object({ kind: z.literal('questionable') }),
  z.object({ kind: z.literal('few_games'), games: z.int() }),
]);

const propSchema = outcomeSchema.extend({
  name: z.string(),
  game: gameRefSchema,
  player: playerRefSchema.nullable().describe('Null where the subject is a team'),
  odds: z.int(),
  book: z.string(),
  oddsUpdatedAt: momentSchema,
  hitCount: z.int().describe('Over the last 10 games'),
  sample: z.int(),
  marketChance: z.number().nullable().describe('From 0 to 1; null where no book quotes both sides'),
  history: z.object({
    values: z.array(z.number()).describe('Newest first'),
    seasonGames: z.int().describe('How many of the first values are this season’s'),
  }),
  caution: cautionSchema.nullable(),
});
export type Prop = z.infer<typeof propSchema>;

const pickSchema = propSchema.extend({ id: z.uuid(), rank: z.int(), ...gradeSchema.shape });
export type RankedPick = z.infer<typeof pickSchema>;

const recordSchema = z.object({
  hits: z.int(),
  misses: z.int(),
  voids: z.int(),
  pending: z.int(),
  breakEven: z.number().nullable(),
});

export const getPicks = {
  method: 'GET',
  path: '/picks',
  summary: 'The recommended picks: the present list, or the last list of a day',
  access: 'tiered',
  query: sportQuery.extend({ date: dateParam }),
  response: z.object({
    updatedAt: momentSchema,
    day: daySchema.nullable().describe('The day the list was made; null with no list'),
    picks: z.array(pickSchema),
    lockedCount: z.int(),
    open: z.boolean().describe('Whether any pick on the whole list has yet to start'),
    nextGameAt: momentSchema.nullable(),
    seasonOver: z.boolean().describe('No game starts within seven days'),
    monthRecord: recordSchema,
  }),
} as const satisfies Call;

export const PROPS_PAGE_SIZE = 40;

export const getProps = {
  method: 'GET',
  path: '/props',
  summary: 'Each side of every main line on the slate, for premium, a page at a time',
  access: 'tiered',
  query: sportQuery.extend({
    sort: z.enum(PROP_SORTS).default('l10'),
    gameId: idSchema.optional(),
    group: z.enum(MARKET_KEYS.map((market) => MARKETS[market].group)).optional(),
    market: marketSchema.optional(),
    side: sideSchema.optional(),
    book: z.string().max(100).optional().describe('Only this book’s lines, at its prices'),
    page: z.coerce.number<number>().int().min(0).max(10_000).default(0),
  }),
  response: z.object({
    updatedAt: momentSchema,
    props: z.array(propSchema),
    total: z.int(),
    games: z.array(gameRefSchema).describe('With `markets` and `books`, the filters’ choices'),
    markets: z.array(marketSchema),
    books: z.array(z.string()),
  }),
} as const satisfies Call;

const periodSchema = z.object({
  total: recordSchema,
  markets: z.array(recordSchema.extend({ market: marketSchema })),
  days: z.array(recordSchema.extend({ day: daySchema })).describe('Newest first'),
});

export const getTrackRecord = {
  method: 'GET',
  path: '/track-record',
  summary: 'How the recommended picks have done over 7 days, 30 days and the season',
  access: 'public',
  query: sportQuery,
  response: z.object({
    updatedAt: momentSchema,
    week: periodSchema,
    month: periodSchema,
    season: periodSchema,
  }),
} as const satisfies Call;
