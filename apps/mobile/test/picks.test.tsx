import { fireEvent, screen, within } from '@testing-library/react-native';
import { layOutBars } from '../src/components/picks/card/chart-layout';
import { anAccount, anEntitlement } from './support/accounts';
import { aList, aPick, aRecord } from './support/picks';
import { NOW, renderApp } from './support/render-app';
import { server } from './support/server';

const preferences = { sport: 'nba' } as const;
const openHome = (list: unknown) =>
  renderApp('/', { preferences, responses: { 'GET /picks': list } });
const card = async (name: string) => within(await screen.findByLabelText(name));
const final = {
  day: '2027-01-06',
  startAt: '2027-01-07T00:30:00.000Z',
  state: 'final',
  awayScore: 101,
  homeScore: 108,
} as const;

test('a sample chosen on one card leaves the others alone', async () => {
  await openHome(aList([aPick('Ada Pell'), aPick('Bo Reyes')], { lockedCount: 23 }));
  fireEvent.press((await card('Ada Pell')).getByText('8/10'));
  for (const rate of ['4/5', '8/12', '2/3']) expect(screen.getByText(rate)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Season/ }));

  expect((await card('Ada Pell')).getByText('2/3')).toBeOnTheScreen();
  expect((await card('Bo Reyes')).getByText('8/10')).toBeOnTheScreen();
  expect(screen.getByText('23 more picks today')).toBeOnTheScreen();
  expect(screen.getByText('Updated 9:00 AM ET')).toBeOnTheScreen();
});

test.each([
  [{ marketChance: null, odds: 150 }, ['Break-even', '40%'], true],
  [{ caution: { kind: 'starter_out', name: 'Dario Askew' } }, [/starter D. Askew is out/], true],
  [{ oddsUpdatedAt: '2027-01-05T17:00:00.000Z' }, ['Line unavailable'], false],
  [{ game: { startAt: '2027-01-07T17:00:00.000Z' } }, ['In play'], false],
  [{ game: { startAt: '2027-01-07T12:00:00.000Z' } }, ['Awaiting result'], false],
  [{ game: final, state: 'hit', actual: 31 }, ['Hit', /31/, 'BOS 101–108 NYK'], false],
  [{ game: final, state: 'miss', market: 'spread', actual: -7 }, ['Miss', 'Lost by 7'], false],
  [{ game: final, state: 'void', voidReason: 'did_not_play' }, ['Void', 'Did not play'], false],
] as const)('a card with %j says so', async (changes, texts, savable) => {
  await openHome(aList([aPick('Ada Pell', changes)]));
  const shown = await card('Ada Pell');
  for (const text of texts) expect(shown.getByText(text)).toBeOnTheScreen();
  expect(shown.queryAllByLabelText(/^Save/)).toHaveLength(Number(savable));
});

test('with no lines, Home says when to come back', async () => {
  await openHome(aList([], { day: null }));
  expect(await screen.findByText(/Fri 7:30 PM ET. Check back that morning/)).toBeOnTheScreen();
});

test('a played list stays, with the time of the next games', async () => {
  const hit = aPick('Ada Pell', { game: final, state: 'hit', actual: 31 });
  await openHome(aList([hit], { day: final.day }));
  expect(await screen.findByText('Next games: Fri 7:30 PM ET')).toBeOnTheScreen();
  expect(screen.getByText('Latest picks')).toBeOnTheScreen();
});

test('the app opens on the sport in season, and then leaves the choice to the user', async () => {
  const over = aList([], { seasonOver: true, nextGameAt: null });
  const lists = { nfl: over, nba: aList([aPick('Ada Pell')]) };
  await renderApp('/', { responses: { 'GET /picks': ({ query }) => lists[query.sport] } });
  await card('Ada Pell');

  fireEvent.press(screen.getByRole(/tab|button/, { name: 'Football' }));
  expect(await screen.findByText('The season is over')).toBeOnTheScreen();
  expect(screen.getByRole(/tab|button/, { name: 'Football' })).toBeSelected();
});

test('All props asks only for the filters that fit the sport', async () => {
  const props = [aPick('Ada Pell')];
  await renderApp('/props?sort=l5&market=pass_yds&side=over&gameId=%3F', {
    preferences,
    account: anAccount({ entitlements: [anEntitlement('nba_monthly')] }),
    responses: {
      'GET /props': { updatedAt: NOW, props, total: 1, games: [], markets: [], books: [] },
    },
  });
  expect((await card('Ada Pell')).getByText('8/12')).toBeOnTheScreen();
  const asked = server.received.find(({ call }) => call === 'GET /props');
  expect(asked?.query).toEqual({ sport: 'nba', sort: 'l5', side: 'over', page: 0 });
});

test('Track record owns up to a losing record, and counts only that day’s locked picks', async () => {
  const total = aRecord(3, 2, 0.7);
  const period = { total, markets: [], days: [{ day: final.day, ...total }] };
  const picks = [aPick('Ada Pell', { game: final, state: 'hit', actual: 31 }), aPick('Bo Reyes')];
  await renderApp('/track-record', {
    preferences,
    responses: {
      'GET /track-record': { updatedAt: NOW, week: period, month: period, season: period },
      'GET /picks': aList(picks, { lockedCount: 23 }),
    },
  });
  await card('Ada Pell');
  expect(screen.getByText(/hit less often than their odds needed/)).toBeOnTheScreen();
  expect(screen.getByText('4 locked picks')).toBeOnTheScreen();
  expect(screen.queryByText('Bo Reyes')).toBeNull();
});

test.each([
  ['zeros', [0, 0, 0, 0, 0], 'moneyline', 0],
  ['losing margins', [-21, -3, -10], 'spread', 6.5],
  ['a line far above', [1, 0, 2, -1, 3], 'rush_yds', 265.5],
  ['a hundred games', Array.from({ length: 100 }, (_, game) => game % 41), 'pts', 24.5],
] as const)('the small chart holds %s', (_, values, market, line) => {
  const { bars, lineY } = layOutBars(values, { market, side: 'over', line }, 120, 40);
  const inside = (from: number, size: number, most: number) =>
    size > 0 && from >= 0 && from + size <= most + 0.001;
  expect(inside(lineY - 0.5, 1, 40)).toBe(true);
  expect(
    bars.filter((bar) => inside(bar.x, bar.width, 120) && inside(bar.y, bar.height, 40)),
  ).toHaveLength(values.length);
});
