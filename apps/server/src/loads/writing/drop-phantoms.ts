import { eq, sql } from 'drizzle-orm';
import { games } from '../../database/schema/league.ts';
import { pickRuns, picks } from '../../database/schema/picks.ts';
import { savedPicks } from '../../database/schema/saved.ts';
import { among } from './bulk.ts';
import type { Meant } from './place-boards.ts';
import type { Write } from './write.ts';

/**
 * Deletes the games that an odds file made on a wrong day, and returns them. Saved picks move to
 * the game that was meant. A published pick stands for its game for good, so that game stays.
 */
export async function dropPhantoms({ tx }: Write, phantoms: Meant) {
  if (!phantoms.size) return [];
  const stored = await tx.select().from(games).where(among(games.id, phantoms.keys()));
  const found = new Set(stored.filter(({ ending }) => !ending).map(({ id }) => id));
  if (!found.size) return [];

  // No list or save may come to name one of these games between the look and the deletion.
  await tx.execute(sql`lock table ${pickRuns}, ${savedPicks} in share row exclusive mode`);
  for (const [id, gameId] of phantoms) {
    if (found.has(id)) await tx.update(savedPicks).set({ gameId }).where(eq(savedPicks.gameId, id));
  }
  const published = await tx.select().from(picks).where(among(picks.gameId, found));
  for (const { gameId } of published) found.delete(gameId);
  return tx.delete(games).where(among(games.id, found)).returning();
}
