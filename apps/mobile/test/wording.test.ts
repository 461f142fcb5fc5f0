import { ERROR_STATUS } from '@overline/core/api/call';
import { MARKET_KEYS } from '@overline/core/markets';
import { dateFormats } from '../src/format/dates';
import { gameFormats } from '../src/format/games';
import { numberFormats } from '../src/format/numbers';
import { pickFormats } from '../src/format/picks';
import { en } from '../src/locales/en';
import { es } from '../src/locales/es';
import { TRANSLATORS } from '../src/locales/translate';

const inBoth = (write: (t: any, language: any) => string) =>
  Object.entries(TRANSLATORS).map(([language, t]) => write(t, language));

function placeholders(section: any): unknown {
  if (typeof section === 'string') return new Set(section.match(/%\{\w+\}/g));
  return Object.fromEntries(
    Object.entries(section).map(([key, part]) => [key, placeholders(part)]),
  );
}

test('English and Spanish have the same keys and placeholders', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('every market and refusal has its words', () => {
  expect(Object.keys(en.markets)).toEqual(expect.arrayContaining(MARKET_KEYS));
  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
});

test('counts choose their plural, and values stay as given', () => {
  expect([0, 1, 2].map((count) => TRANSLATORS.es('common.games', { count }))).toEqual([
    '0 partidos',
    '1 partido',
    '2 partidos',
  ]);
  expect(TRANSLATORS.en('common.clear', { name: '$& <b>' })).toBe('Clear $& <b>');
});

test.each([
  ['odds', -108, '−108'],
  ['odds', 100, '+100'],
  ['spread', -3.5, '−3.5'],
  ['spread', 0, 'PK'],
  ['line', 25, '25'],
  ['average', 126, '126.0'],
  ['average', -0.04, '0.0'],
  ['percent', 23 / 40, '58%'],
  ['percent', null, '–'],
])('%s of %p reads %s', (kind, value, text) => {
  expect(numberFormats[kind](value)).toBe(text);
});

test.each([
  ['pts', 'over', 24.5, 'Over 24.5 points', 'Más de 24.5 puntos'],
  ['td', 'yes', 0.5, 'Anytime TD', 'Anota TD'],
  ['td', 'yes', 1.5, 'Over 1.5 touchdowns', 'Más de 1.5 touchdowns'],
  ['spread', 'yes', -3.5, 'Spread −3.5', 'Hándicap −3.5'],
  ['moneyline', 'yes', 0, 'To win', 'Gana'],
  ['total', 'under', 44, 'Under 44 total points', 'Menos de 44 puntos en total'],
])('%s %s %p reads "%s"', (market, side, line, ...texts) => {
  expect(inBoth((t) => pickFormats(t).pick({ market, side, line }))).toEqual(texts);
});

test('an empty sample reads "No games"', () => {
  const { hitRate } = pickFormats(TRANSLATORS.en);
  expect([0, 9].map((sample) => hitRate({ hitCount: 0, sample }))).toEqual(['No games', '0/9']);
});

const tonight = {
  day: '2027-01-07',
  startAt: '2027-01-08T03:30:00Z',
  timeKnown: true,
  awayId: 'nba-bos',
  homeId: 'nba-nyk',
};
const on = (day: string) => ({ day, startAt: `${day}T18:00:00Z` });

test.each([
  [{}, 'BOS @ NYK · 10:30 PM ET', 'BOS @ NYK · 22:30 ET'],
  [on('2027-01-10'), 'BOS @ NYK · Sun 1:00 PM ET', 'BOS @ NYK · dom 13:00 ET'],
  [on('2027-01-03'), 'BOS @ NYK · Jan 3, 1:00 PM ET', 'BOS @ NYK · 3 ene, 13:00 ET'],
  [{ neutral: true, timeKnown: false }, 'BOS vs NYK · Time TBD', 'BOS vs NYK · Hora por definir'],
  [{ state: 'postponed' }, 'BOS @ NYK · Postponed', 'BOS @ NYK · Pospuesto'],
])('a game with %j has its caption', (changes, ...texts) => {
  const caption = (t, language) =>
    gameFormats(t, dateFormats(t, language, tonight.day)).game({ ...tonight, ...changes });
  expect(inBoth(caption)).toEqual(texts);
});
