import { z } from 'zod';
import type { Call } from './call.ts';
import {
  doneSchema,
  gameRefSchema,
  gradeSchema,
  idSchema,
  logEntrySchema,
  momentSchema,
  outcomeSchema,
  playerRefSchema,
} from './common.ts';

export const savedPickSchema = outcomeSchema.extend({
  ...gradeSchema.shape,
  id: z.guid(),
  name: z.string(),
  game: gameRefSchema,
  player: playerRefSchema.nullable().describe('Null where the subject is a team'),
  odds: z.int().describe('The best odds when it was saved'),
  book: z.string(),
  offered: z.boolean().describe('Whether a book still offers the line'),
  createdAt: momentSchema,
});
export type SavedPick = z.infer<typeof savedPickSchema>;

export const getSavedPicks = {
  method: 'GET',
  path: '/saved-picks',
  summary: 'The account’s saved picks in both sports, newest first',
  access: 'account',
  response: z.object({ updatedAt: momentSchema, savedPicks: z.array(savedPickSchema) }),
} as const satisfies Call;

const clientId = z.object({ id: z.guid().describe('Made by the client, so a replay is harmless') });

export const savePick = {
  method: 'PUT',
  path: '/saved-picks',
  summary: 'Saves a recommended pick or any offered line; the same outcome twice is one item',
  access: 'account',
  body: z.union([clientId.extend({ pickId: z.guid() }), clientId.extend(outcomeSchema.shape)]),
  response: savedPickSchema,
} as const satisfies Call;

export const deleteSavedPick = {
  method: 'DELETE',
  path: '/saved-picks/:id',
  summary: 'Removes a saved pick, if it is there',
  access: 'account',
  params: clientId,
  response: doneSchema,
} as const satisfies Call;

export const favoriteSchema = z.object({
  playerId: idSchema,
  player: playerRefSchema,
  nextGame: gameRefSchema.nullable(),
  lastGame: logEntrySchema.nullable(),
  createdAt: momentSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const getFavorites = {
  method: 'GET',
  path: '/favorites',
  summary: 'The account’s favorite players in both sports',
  access: 'account',
  response: z.object({ updatedAt: momentSchema, favorites: z.array(favoriteSchema) }),
} as const satisfies Call;

export const addFavorite = {
  method: 'PUT',
  path: '/favorites',
  summary: 'Adds a favorite player',
  access: 'account',
  body: z.object({ playerId: idSchema }),
  response: favoriteSchema,
} as const satisfies Call;

export const removeFavorite = {
  method: 'DELETE',
  path: '/favorites/:playerId',
  summary: 'Removes a favorite player, if he is one',
  access: 'account',
  params: z.object({ playerId: idSchema }),
  response: doneSchema,
} as const satisfies Call;
