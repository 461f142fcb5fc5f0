import { raiseVersion } from '../../database/data-version.ts';
import { BOX_KINDS, type Records, type SetKey } from '../records.ts';
import { readCalendar } from './calendar.ts';
import { deriveBoxes } from './derive-boxes.ts';
import { deriveGames } from './derive-games.ts';
import { deriveListings } from './derive-listings.ts';
import { deriveOddsNames } from './derive-odds-names.ts';
import { placeBoards } from './place-boards.ts';
import { storeGames } from './store-games.ts';
import { storePlayers, type KnownPlayers } from './store-players.ts';
import { setsLookingUp, storeSets } from './store-sets.ts';
import { emptyTally } from './tally.ts';
import { bothTeams, type Write } from './write.ts';

const isBox = ({ kind }: SetKey) => BOX_KINDS.some((own) => own === kind);

/**
 * Keeps what a file says, then derives again only the games, players and days that it touched.
 * `visible` says whether readers will see a change.
 */
export async function writeRecords(write: Write, records: Records, known: KnownPlayers) {
  const { tx, sport } = write;
  // The games and players that rows or odds merely mention stay out of the count.
  const aside =
    records.sets.length || records.boards.length ? { ...write, tally: emptyTally() } : write;
  const sources = await storeGames(aside, records.games);
  const players = await storePlayers(aside, records, known);
  const doubted = await setsLookingUp(write, players.lookups);
  const written = await storeSets(write, records.sets);
  const { boards, phantoms, gameIds } = await placeBoards(write, records.boards, sources.changed);

  const games = await deriveGames(write, gameIds, phantoms);
  const sets = [...written, ...doubted];
  const rescheduled = sources.rescheduled.flatMap(({ facts }) => bothTeams(facts));
  const boxSlots = [...sets.filter(isBox), ...rescheduled, ...games.turned.flatMap(bothTeams)];
  const listingSlots = [...sets.filter((set) => !isBox(set)), ...rescheduled];
  const hasRows = boxSlots.length + listingSlots.length > 0;
  if (hasRows) {
    const calendar = await readCalendar(write, [...boxSlots, ...listingSlots]);
    const derivation = { ...write, directory: players.directory, calendar, written };
    await deriveBoxes(derivation, boxSlots);
    await deriveListings(derivation, listingSlots);
  }
  const namesChanged = await deriveOddsNames(write, boards, players);

  const league = hasRows || players.changed || games.changed.length > 0;
  const odds = namesChanged || boards.length > 0;
  if (league) await raiseVersion(tx, sport, 'league');
  if (odds) await raiseVersion(tx, sport, 'odds');
  return { visible: league || odds, newPlayers: players.typedNewcomers };
}
