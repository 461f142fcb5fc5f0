import { firstOfEach } from '@overline/core/collections';
import { LISTING_SOURCES, type Listing } from '@overline/core/league/player';
import { easternMoment } from '@overline/core/time';
import { and, eq } from 'drizzle-orm';
import { listings } from '../../database/schema/league.ts';
import { copyRows, sameAs } from './bulk.ts';
import { SetReading, type Derivation } from './set-reading.ts';
import { slotKey, type TeamSlot } from './write.ts';

function listingsOn(reading: SetReading, teamDay: TeamSlot): Listing[] {
  const { teamId, slot: forDay } = teamDay;
  return reading.at(teamDay).flatMap((set) => {
    const source = LISTING_SOURCES.find((own) => own === set.kind) ?? 'sheet';
    const undated = source === 'sheet' ? easternMoment(forDay) : null;
    const reportedAt = set.edition ? Date.parse(set.edition) : undated;
    return [...reading.match(set)].flatMap(([{ id: playerId }, entry]) => {
      const { designation, note = null, replacement } = entry;
      if (!designation) return [];
      const replacementId = replacement ? (reading.teammate(set, replacement)?.id ?? null) : null;
      return { playerId, teamId, source, forDay, reportedAt, designation, note, replacementId };
    });
  });
}

/** Writes again what reports, rosters and sheets list for these teams and days. */
export async function deriveListings(derivation: Derivation, slots: readonly TeamSlot[]) {
  if (!slots.length) return;
  const { tx, sport, calendar } = derivation;
  const reading = await SetReading.open(derivation, LISTING_SOURCES, slots);
  const teamDays = firstOfEach(calendar.days(slots), slotKey);
  const keys = teamDays.map(({ teamId, slot }) => ({ teamId, forDay: slot }));
  await tx
    .delete(listings)
    .where(and(eq(listings.sport, sport), sameAs(listings, ['teamId', 'forDay'], keys)));
  const rows = teamDays.flatMap((teamDay) => listingsOn(reading, teamDay));
  await copyRows(
    tx,
    listings,
    rows.map((row) => ({ ...row, sport })),
  );
  await reading.close();
}
