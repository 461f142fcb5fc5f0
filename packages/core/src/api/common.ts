import { z } from 'zod';
import { GAME_STATES, VENUES } from '../league/game.ts';
import { DESIGNATIONS, STATUSES } from '../league/player.ts';
import { MARKET_KEYS, SIDES, STATS } from '../markets.ts';
import { PICK_STATES, VOID_REASONS } from '../settlement/grade.ts';
import { SPORTS } from '../sports.ts';

export const momentSchema = z.iso.datetime();
export const daySchema = z.iso.date().regex(/^(19|2\d)/, 'Expected a year from 1900 to 2999');
/** The id of a team, player or game. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/, 'Expected an id');
export const sportSchema = z.enum(SPORTS);
export const marketSchema = z.enum(MARKET_KEYS);
export const sideSchema = z.enum(SIDES);
export const sportQuery = z.object({ sport: sportSchema });
/** `date=` with nothing after it asks for no day in particular. */
export const dateParam = z
  .union([daySchema, z.literal('')])
  .transform((day) => day || undefined)
  .optional();
export const idParams = z.object({ id: idSchema });
export const doneSchema = z.object({ ok: z.literal(true) });

export const outcomeSchema = z.object({
  gameId: idSchema,
  subjectId: idSchema,
  market: marketSchema,
  side: sideSchema,
  line: z.number().min(-10_000).max(10_000),
});

export const gradeSchema = z.object({
  state: z.enum(PICK_STATES),
  actual: z.number().nullable().describe('The final figure, margin or total'),
  voidReason: z.enum(VOID_REASONS).nullable(),
});

export const gameRefSchema = z.object({
  id: idSchema,
  sport: sportSchema,
  day: daySchema,
  startAt: momentSchema,
  timeKnown: z.boolean(),
  homeId: idSchema,
  awayId: idSchema,
  neutral: z.boolean(),
  state: z.enum(GAME_STATES),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
});
export type GameRef = z.infer<typeof gameRefSchema>;

export const playerRefSchema = z.object({
  id: idSchema,
  sport: sportSchema,
  name: z.string(),
  teamId: idSchema.nullable(),
  position: z.string().nullable(),
  status: z.enum(STATUSES),
});
export type PlayerRef = z.infer<typeof playerRefSchema>;

export const injurySchema = z.object({
  player: playerRefSchema,
  designation: z.enum(DESIGNATIONS),
  note: z.string().nullable().describe('As the report words it, in English'),
  day: daySchema.describe('The day of the report, or of its game where it has no date'),
  dated: z.boolean().describe('Whether `day` is the report’s own'),
  replacement: playerRefSchema.nullable(),
});
export type Injury = z.infer<typeof injurySchema>;

export const logEntrySchema = z.object({
  gameId: idSchema,
  day: daySchema,
  season: z.int(),
  teamId: idSchema,
  opponentId: idSchema,
  venue: z.enum(VENUES),
  teamScore: z.int().nullable(),
  opponentScore: z.int().nullable(),
  usage: z.number().nullable().describe('Minutes or snaps'),
  stats: z.partialRecord(z.enum(STATS), z.number()),
});

export const offeredLineSchema = z.object({
  line: z.number(),
  side: sideSchema,
  prices: z.array(z.object({ book: z.string(), odds: z.int() })).describe('The best first'),
  marketChance: z.number().nullable(),
});
export type OfferedLine = z.infer<typeof offeredLineSchema>;

/** All that books offer in one market of one player or team. */
export const offerSchema = z.object({
  market: marketSchema,
  mainLine: z.number().nullable().describe('Null where only alternate lines are offered'),
  oddsUpdatedAt: momentSchema,
  lines: z.array(offeredLineSchema).describe('The lowest line first'),
  movement: z.array(z.object({ at: momentSchema, line: z.number() })),
});
export type Offer = z.infer<typeof offerSchema>;

/** A player with the main lines of his next game, the most telling first. */
export const pricedPlayerSchema = playerRefSchema.extend({
  lines: z.array(z.object({ market: marketSchema, line: z.number() })),
});
export type PricedPlayer = z.infer<typeof pricedPlayerSchema>;

export const averagesSeasonSchema = z.object({
  season: z.int(),
  lastSeason: z.boolean().describe('True until every team has played three games'),
});
