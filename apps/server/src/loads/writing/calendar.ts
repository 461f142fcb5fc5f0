import { and, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { sourceGames } from '../../database/schema/loads.ts';
import { isWeek } from '../records.ts';
import { gameInId } from '../matching/game-in-id.ts';
import { among } from './bulk.ts';
import { slotKey, type TeamSlot, type Write } from './write.ts';

/** Turns a football team's weeks into the days of its games, and back. */
export interface Calendar {
  /** Leaves out a week whose game has not been loaded. */
  days(slots: readonly TeamSlot[]): TeamSlot[];
  /** The slot itself, and the week of that day or the day of that week. */
  bothSlots(teamSlot: TeamSlot): TeamSlot[];
}

/** The scheduled games on each day that one of these slots can mean. */
async function readWeeks({ tx }: Write, slots: readonly TeamSlot[]) {
  const { gameId, week } = sourceGames;
  const wanted = new Set(slots.map(({ slot }) => slot));
  const day = sql`substr(${gameId}, length('nfl-') + 1, length('YYYY-MM-DD'))`;
  const daysOfWeeks = tx.select({ day }).from(sourceGames).where(among(week, wanted));
  return tx
    .select({ gameId, week })
    .from(sourceGames)
    .where(and(isNotNull(week), or(among(day, wanted), inArray(day, daysOfWeeks))));
}

/** It covers these slots, and every team that plays on their days. */
export async function readCalendar(write: Write, covered: readonly TeamSlot[]): Promise<Calendar> {
  const rows = write.sport === 'nfl' ? await readWeeks(write, covered) : [];
  const twins = new Map<string, string>();
  for (const row of rows) {
    const { day, teamIds } = gameInId(row.gameId);
    for (const teamId of teamIds) {
      twins.set(slotKey({ teamId, slot: row.week ?? '' }), day);
      twins.set(slotKey({ teamId, slot: day }), row.week ?? '');
    }
  }
  return {
    days: (slots) =>
      slots.flatMap((own) => {
        const day = isWeek(own.slot) ? twins.get(slotKey(own)) : own.slot;
        return day ? [{ teamId: own.teamId, slot: day }] : [];
      }),
    bothSlots(own) {
      const twin = twins.get(slotKey(own));
      return twin ? [own, { teamId: own.teamId, slot: twin }] : [own];
    },
  };
}
