import { truncateSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FileFault } from '../../src/loads/files/file-fault.ts';
import { MAX_BYTES } from '../../src/loads/files/read-bytes.ts';
import { readFile } from '../../src/loads/read-file.ts';
import { catches, csv, nflStats, oddsSheet, scratchFolder } from './files.ts';

const { save } = scratchFolder();
const noGames = () => Promise.resolve(false);
const read = (contents: string | Buffer) => readFile(save(contents), noGames);

const CLEAN = csv(
  'sport,date,away,home,time,home_spread,total',
  'nba,2026-12-18,NYK,BOS,19:30,-6.5,221.5',
  'nfl,2026-12-06,DET,GB,13:00,,47',
);
const LONG = csv(
  'sport,date,away,home,home_spread,total',
  ...Array(120).fill('nba,2026-12-18,NYK,BOS,-6.5,221.5'),
);
const dated = (first: string, second: string) =>
  CLEAN.replace('2026-12-18', first).replace('2026-12-06', second);

const GAME = {
  start: '2026-12-19T00:30:00Z',
  home: 'Boston Celtics',
  away: 'New York Knicks',
  updated: '2026-12-18T15:00:00Z',
};
const priced = (...prices: string[]) =>
  oddsSheet(GAME, ...prices.map((price, at) => `player_points,Over,Dario Pell,${price},${at}.5`));

describe('a file as people save it', () => {
  it.each<[string, string | Buffer]>([
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['no last line end', CLEAN.trimEnd()],
    [
      'headers in another case',
      CLEAN.replace('home_spread', 'Home Spread').replace('sport', 'SPORT'),
    ],
    ['columns in another order', CLEAN.replace(/^(\w+),(.*)$/gm, '$2,$1')],
    ['an extra column', CLEAN.replace(/^(?=.)/gm, 'remark,')],
    ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,,\n')],
    ['a title above the header', `"Líneas, week 15"\n\n${CLEAN}`],
    ['NA and a true minus', CLEAN.replace(',,', ',NA,').replace('-6.5', '−6.5')],
    ['month-first dates', dated('12/18/2026', '12/6/26')],
    ['day-first dates', dated('18/12/2026', '06/12/2026')],
    ['named months', dated('"Friday, December 18th, 2026"', '6-Dec-26')],
    ['dots and midnight', dated('18.12.2026', '2026-12-06 00:00:00')],
    ['day numbers from a spreadsheet', dated('46374', '46362')],
    ['a 12-hour clock', CLEAN.replace('19:30', '7:30 PM ET').replace('13:00', '1pm')],
    ['other names for teams', CLEAN.replace('NYK', ' knicks ').replace('GB', 'Green Bay Packers')],
    ['gzip', gzipSync(CLEAN)],
  ])('reads the same with %s', async (_, contents) => {
    const { records } = await read(contents);
    expect(records).toHaveLength(2);
    expect(records).toEqual((await read(CLEAN)).records);
  });

  it.each(['Player Points', 'pts'])('reads the market %j', async (key) => {
    expect(await read(priced('120').replace('player_points', key))).toEqual(
      await read(priced('120')),
    );
  });

  it.each(['-3,210.5', ','])('reads a long file that ends in %j with no line end', async (end) => {
    const contents = `${LONG}nba,2026-12-19,NYK,BOS,${end}`;
    expect(await read(contents)).toEqual(await read(`${contents}\n`));
  });

  it.each([
    [
      ['+110', '−110', 'EVEN', '"+1,200"', '-999900'],
      [110, -110, 100, 1200, -999_900],
    ],
    [
      ['2.1', '1.5', '2', '13', '101'],
      [110, -200, 100, 1200, 10_000],
    ],
    [
      ['1.91', '1.5', '3', '+110'],
      [-110, -200, 200, 110],
    ],
    [
      ['-110', '120', '2.5'],
      [-110, 120, 150],
    ],
  ])('reads the prices %j', async (written, american) => {
    const { records } = await read(priced(...written));
    expect(records[0]?.boards[0]?.lines['Dario Pell']?.map(([, over]) => over)).toEqual(american);
  });
});

it("tells an odds sheet's sport by its props, where both sports have the two cities", async () => {
  const cities = { ...GAME, home: 'Atlanta', away: 'Miami' };
  const moneyline = 'h2h,Miami,,120,';
  const { records } = await read(
    oddsSheet(cities, moneyline, 'player_points,Over,Dario Pell,100,9.5'),
  );
  expect(records).toMatchObject([
    { sport: 'nba', boards: [{ market: 'moneyline' }, { market: 'pts' }] },
  ]);
  await expect(read(oddsSheet(cities, moneyline))).rejects.toThrow(/line 2.*either sport/);
});

describe('a bad file', () => {
  const stats = nflStats(
    catches('p1,Teo Marsh', 1, 'DET', 60),
    catches('p2,Ike Rowe', 1, 'DET', 9),
  );

  it.each<[string, string | Buffer, RegExp]>([
    ['a renamed column', stats.replace('receiving_yards', 'yds'), /line 1.*"receiving_yards"/],
    ['a cut in a row', stats.slice(0, -12), /line 3.*cut off/],
    ['a cut in a typed row', CLEAN.slice(0, -7), /line 3/],
    ['a cut at a decimal point', `${CLEAN}nba,2026-12-19,NYK,BOS,,,221.`, /line 4.*cut off/],
    ['a cut in the last cell', LONG.slice(0, -3), /line 121.*"221".*cut off/],
    ['a cut before the last cell', LONG.slice(0, -6), /line 121.*cut off/],
    ['a cut that was saved again', `${LONG.slice(0, -9)}\n`, /line 121.*cut off/],
    ['a cut in a quote', `${CLEAN}nba,"Dec 1`, /line 4.*cut off/],
    ['a cut in gzip', gzipSync(stats).subarray(0, 80), /cut off/],
    ['a cut in JSON', '[{"id": "e1",\n"sport_key": "bask', /cut off/],
    ['a cut in Parquet', 'PAR1 and little else', /Parquet.*cut off/],
    ['ambiguous dates', dated('01/02/2026', '03/02/2026'), /line 2, column "date".*ambiguous/],
    ['a time with no AM or PM', CLEAN.replace('19:30', '7:30'), /line 2.*AM or PM/],
    ['a day that never was', dated('2026-02-30', '2026-12-06'), /line 2.*not a date/],
    ['a city with two teams', CLEAN.replace('NYK', 'Los Angeles'), /line 2.*Clippers or.*Lakers/],
    ['an unknown team', CLEAN.replace('GB', 'Packrs'), /line 3.*"Packrs" is not an NFL team/],
    ['a word for a number', CLEAN.replace('47', 'high'), /line 3, column "total"/],
    ['an unquoted decimal comma', CLEAN.replace('-6.5', '-6,5'), /line 2.*8 cells/],
    ['a price that is too short', priced('-110', '120', '1.200'), /line 4.*1\.2 .*American/],
    ['a price in either notation', priced('1.9', '1.8', '1.7', '-110', '120'), /line 6.*ambiguous/],
    [
      'a price in the place of the line',
      oddsSheet(GAME, 'player_assists,Over,Dario Pell,5.5,-110'),
      /line 2.*below 0/,
    ],
    ['Latin-1', Buffer.from(`Líneas\n${CLEAN}`, 'latin1'), /not UTF-8/],
    ['UTF-16', Buffer.from(CLEAN, 'utf16le'), /not UTF-8/],
    ['nothing', '', /empty/],
    ['another subject', csv('name,price', 'tea,3'), /header is not that of any/],
    ['other JSON', '{"message": "Usage quota reached"}', /not in The Odds API's layout/],
    ['endless nesting', '['.repeat(100_000), /nested over the limit/],
  ])('is refused for %s', async (_, contents, cause) => {
    await expect(read(contents)).rejects.toThrow(cause);
  });

  it('is refused past the size limit, packed or unpacked', async () => {
    const path = save(CLEAN);
    truncateSync(path, MAX_BYTES + 1);
    await expect(readFile(path, noGames)).rejects.toThrow(/limit of 256 MB/);
    const megabyte = gzipSync(Buffer.alloc(2 ** 20));
    await expect(read(Buffer.concat(Array(257).fill(megabyte)))).rejects.toThrow(/limit of 256 MB/);
  });

  it('is read or refused with a cause, however it is damaged', async () => {
    const junk = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', ',', '\n', '9999', '-', ':'),
    );
    const damaged = fc
      .tuple(fc.constantFrom(CLEAN, stats, priced('-110', '120')), fc.nat(400), fc.nat(5), junk)
      .map(([text, at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));
    const property = fc.asyncProperty(damaged, async (contents) => {
      await read(contents).catch((error) => expect(error).toBeInstanceOf(FileFault));
    });
    await fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
