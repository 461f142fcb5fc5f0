import { foldName } from '@overline/core/names';
import { text } from '../cells/words.ts';

/** Each book's proper name, then The Odds API's keys and titles that don't fold to it. */
const BOOKS = [
  ['Bally Bet'],
  ['bet365'],
  ['BetAnySports', 'betanything'],
  ['BetMGM'],
  ['BetOnline.ag', 'betonline'],
  ['betPARX'],
  ['BetRivers'],
  ['BetUS'],
  ['BookMaker', 'bookmaker.eu'],
  ['Bovada'],
  ['Caesars', 'williamhill_us', 'caesars sportsbook'],
  ['Circa Sports', 'circa'],
  ['DraftKings'],
  ['ESPN BET'],
  ['Fanatics'],
  ['FanDuel'],
  ['Fliff'],
  ['Hard Rock Bet', 'hard rock'],
  ['LowVig.ag', 'lowvig'],
  ['MyBookie.ag', 'mybookie'],
  ['Pinnacle'],
  ['PointsBet', 'pointsbetus'],
  ['PrizePicks'],
  ['ProphetX'],
  ['ReBet'],
  ['SuperBook'],
  ['Underdog', 'underdog fantasy'],
  ['Unibet', 'unibet_us'],
  ['Wind Creek'],
  ['WynnBET'],
] as const;

export const foldBook = (name: string) => foldName(name).replaceAll(' ', '') || name;

const PROPER_NAMES = new Map(
  BOOKS.flatMap((names) => names.map((name) => [foldBook(name), names[0]] as const)),
);

export const isListedBook = (name: string) => PROPER_NAMES.has(foldBook(name));

/** A book that is not listed keeps the name it came with; a bare key gets capitals. */
export function bookName(key: string, title = key): string {
  const known = PROPER_NAMES.get(foldBook(key)) ?? PROPER_NAMES.get(foldBook(title));
  if (known) return known;
  if (/[A-Z]/.test(title)) return text(title);
  return text(title.replaceAll('_', ' ')).replace(/(^| )[a-z]/g, (start) => start.toUpperCase());
}
