import { randomUUID } from 'node:crypto';
import { getPicks, getProps, getTrackRecord } from '@overline/core/api/picks';
import { expect, test } from 'vitest';
import { pickLists, pickRuns } from '../../src/database/schema/picks.ts';
import { reader } from './reader.ts';

const EARLY = '2026-01-11T00:00Z';
const LATE = '2026-01-11T03:00Z';
const hits = (count: number) =>
  Array.from({ length: 10 }, (_, index) => ({
    pts: index < count ? 30 : 10,
    reb: 1,
    ast: 1,
    fg3m: 1,
  }));
const over = (odds = -110, line = 20.5) => [[line, odds, -110]];
const names = ({ picks }: any) => picks.map(({ name }: any) => name);

/** Ann (10/10) and Cal (8/10) play early; Bo (9/10) and Dee (7/10) play late. */
async function slate() {
  const t = await reader('nba', '2026-01-10T11:00Z');
  const { make } = t;
  const [ann, bo, cal, dee] = await Promise.all(
    ['Ann', 'Bo', 'Cal', 'Dee'].map((name) => make.player(name)),
  );
  await make.history(ann, 'BOS@NYK', '2026-01-09', hits(10));
  await make.history(cal, 'BOS@NYK', '2026-01-09', hits(8));
  await make.history(bo, 'LAL@GSW', '2026-01-09', hits(9));
  await make.history(dee, 'LAL@GSW', '2026-01-09', hits(7));
  const [early, late] = [await make.game('BOS@NYK', EARLY), await make.game('LAL@GSW', LATE)];
  await make.board(early, 'pts', '2026-01-10T10:00Z', { [ann.id]: over(), [cal.id]: over() });
  await make.board(late, 'pts', '2026-01-10T10:00Z', { [bo.id]: over(), [dee.id]: over() });
  await t.job.run('nba');
  const premium = await t.tokenFor('nba_monthly');
  const all = (input = {}) => t.get(getPicks, input, premium);
  return { ...t, ann, bo, cal, dee, early, late, premium, all };
}

test('a pick carries its figures, and its best odds over all books and keys', async () => {
  const t = await slate();
  const alternate = { book: 'Summit', alternate: true };
  await t.make.board(
    t.early,
    'pts',
    '2026-01-10T09:00Z',
    { [t.ann.id]: [[20.5, 104, null]] },
    alternate,
  );
  const list = await t.all();
  expect(names(list)).toEqual(['Ann', 'Bo', 'Cal', 'Dee']);
  expect(list.picks[0]).toMatchObject({
    ...{ rank: 1, market: 'pts', side: 'over', line: 20.5, hitCount: 10, sample: 10 },
    ...{ odds: 104, book: 'Summit', marketChance: 0.5, oddsUpdatedAt: '2026-01-10T09:00:00.000Z' },
  });
});

test('no route gives a locked pick to a visitor, a free account or another sport’s plan', async () => {
  const t = await slate();
  const locked = (await t.all()).picks[2];
  for (const token of [undefined, await t.tokenFor(), await t.tokenFor('nfl_monthly')]) {
    for (const input of [{}, { date: '' }, { date: '2026-01-10' }, { market: 'pts', page: 1 }]) {
      const list = await t.get(getPicks, input, token);
      expect([names(list), list.lockedCount]).toEqual([['Ann', 'Bo'], 2]);
    }
    expect((await t.call('GET', '/props?sport=nba', { token })).status).toBe(403);
    const body = { id: randomUUID(), pickId: locked.id };
    expect((await t.call('PUT', '/saved-picks', { token, body })).status).toBe(token ? 403 : 401);
  }
});

test('yesterday’s free pick is hidden while today’s list locks it', async () => {
  const t = await slate();
  const old = '2026-01-09T22:30Z';
  await t.make.board(t.early, 'pts', old, { [t.ann.id]: over(), [t.cal.id]: over() });
  await t.job.run('nba', Date.parse(old));
  expect(names(await t.all({ date: '2026-01-09' }))).toEqual(['Ann', 'Cal']);
  expect(await t.get(getPicks, { date: '2026-01-09' })).toMatchObject({
    picks: [{ name: 'Ann' }],
    lockedCount: 1,
  });
});

test('before a day’s first run, that day has the list in force', async () => {
  const t = await slate();
  const eve = '2026-01-09T22:30Z';
  await t.make.board(t.early, 'pts', eve, { [t.cal.id]: over() });
  await t.job.run('nba', Date.parse(eve));
  t.clock.set('2026-01-10T07:00Z');
  expect(names(await t.all({ date: '2026-01-10' }))).toEqual(['Cal']);
  expect(names(await t.all({ date: '2026-01-11' }))).toEqual([]);
});

test('a pick leaves at once when its player is ruled out or its line withdrawn', async () => {
  const t = await slate();
  t.clock.set('2026-01-10T15:00Z');
  await t.make.listing(t.ann, 'BOS', '2026-01-10', 'out');
  await t.make.board(t.late, 'pts', '2026-01-10T14:00Z', { [t.dee.id]: over() });
  expect(names(await t.all())).toEqual(['Cal', 'Dee']);
});

test('a started pick keeps its place, id and terms, and is then graded into the track record', async () => {
  const t = await slate();
  const [first] = (await t.all()).picks;
  t.clock.set('2026-01-11T01:00Z');
  await t.make.board(t.early, 'pts', '2026-01-10T23:59Z', {});
  await t.make.board(t.late, 'pts', '2026-01-11T00:30Z', {
    [t.bo.id]: over(150, 5.5),
    [t.dee.id]: over(160, 5.5),
  });
  await t.job.runWhereDue(0);
  const inPlay = await t.all();
  expect(names(inPlay)).toEqual(['Ann', 'Dee', 'Cal', 'Bo']);
  expect(inPlay.picks[0]).toEqual({ ...first, game: { ...first.game, state: 'live' } });

  t.clock.set('2026-01-11T12:00Z');
  await t.make.game('BOS@NYK', EARLY, { score: [100, 90], fullBox: true });
  await t.make.box(t.ann, t.early, 'BOS', { pts: 12 });
  await t.job.runWhereDue(0);
  const morning = await t.all();
  expect(morning).toMatchObject({ day: '2026-01-10', open: false, seasonOver: true });
  expect(morning.picks.map(({ state }: any) => state)).toEqual([
    'miss',
    'pending',
    'void',
    'pending',
  ]);
  expect(morning.picks[0]).toMatchObject({ actual: 12, hitCount: 10, sample: 10 });

  await t.make.box(t.ann, t.early, 'BOS', { pts: 21 });
  const { week } = await t.get(getTrackRecord);
  expect(week.total).toMatchObject({ hits: 1, misses: 0, voids: 1, pending: 2 });
  expect(week.days).toMatchObject([{ day: '2026-01-10', hits: 1 }]);
});

test('a game called off before its start leaves the list and the track record', async () => {
  const t = await slate();
  await t.make.game('BOS@NYK', EARLY, {
    ending: 'postponed',
    endingLoadedAt: Date.parse('2026-01-10T20:00Z'),
  });
  t.clock.set('2026-01-11T01:00Z');
  await t.job.runWhereDue(0);
  const list = await t.all();
  expect([names(list), list.monthRecord.voids]).toEqual([['Bo', 'Dee'], 0]);
});

test('odds dated ahead of their load are ranked once their time comes', async () => {
  const t = await slate();
  await t.make.board(t.late, 'reb', '2026-01-10T11:05Z', { [t.dee.id]: over(120, 0.5) });
  await t.job.runWhereDue(0);
  expect(names(await t.all())).toEqual(['Ann', 'Bo', 'Cal', 'Dee']);
  t.clock.set('2026-01-10T11:06Z');
  await t.job.runWhereDue(0);
  expect(names(await t.all())).toEqual(['Dee', 'Ann', 'Bo', 'Cal', 'Dee']);
});

test('jobs that overlap or repeat publish one list', async () => {
  const t = await slate();
  await t.make.board(t.late, 'pts', '2026-01-10T10:30Z', { [t.bo.id]: over(120) });
  await Promise.all([t.job.run('nba'), t.job.run('nba'), t.job.runWhereDue(0)]);
  expect(await t.db.select().from(pickLists)).toHaveLength(2);
});

test('the daily run comes once, at 06:00 Eastern, on both sides of the clock change', async () => {
  const t = await reader('nba', '2026-10-31T08:00Z');
  const runs = new Set();
  for (const time of [
    '10-31T08',
    '10-31T09',
    '10-31T10',
    '10-31T11',
    '11-01T10',
    '11-01T11',
    '11-01T12',
  ]) {
    t.clock.set(`2026-${time}:00Z`);
    await t.job.runWhereDue(0);
    runs.add(new Date((await t.db.select().from(pickRuns))[0].ranAt).toISOString().slice(5, 13));
  }
  expect([...runs]).toEqual(['10-31T08', '10-31T10', '11-01T11']);
});

test('a game with an unknown stat leaves that market’s sample, which reaches further back', async () => {
  const t = await slate();
  await t.make.history(t.ann, 'BOS@NYK', '2026-01-09', [{ pts: null }, ...hits(9)]);
  await t.job.run('nba');
  expect((await t.all()).picks[0]).toMatchObject({ name: 'Ann', hitCount: 9, sample: 10 });
});

test('all props hold both sides of each main line, sorted and filtered', async () => {
  const t = await slate();
  await t.make.board(
    t.late,
    'pts',
    '2026-01-10T10:00Z',
    { [t.dee.id]: [[20.5, -130, 115]] },
    { book: 'Summit' },
  );
  const props = async (input: object) =>
    (await t.get(getProps, input, t.premium)).props.map(
      ({ name, side, odds }: any) => `${name} ${side} ${odds}`,
    );
  expect(await props({})).toHaveLength(8);
  expect((await props({ sort: 'odds' }))[0]).toBe('Dee under 115');
  expect(await props({ book: 'Summit' })).toEqual(['Dee over -130', 'Dee under 115']);
  expect(await props({ gameId: t.early.id, side: 'over' })).toEqual([
    'Ann over -110',
    'Cal over -110',
  ]);
  expect(await props({ group: 'rebounds' })).toEqual([]);
});
