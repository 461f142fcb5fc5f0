import { expect, test } from 'vitest';
import { fillIn, starters } from '../src/league/depth.ts';
import { cautionFor } from '../src/picks/caution.ts';
import { at, game, league, player } from './factories.ts';

const [week1, week2, week3, week4] = ['11-22', '11-29', '12-06', '12-13'].map((day, index) =>
  game('nfl', 'KC@BUF', `2026-${day}T18:00Z`, index < 2 ? [20, 17] : undefined),
);
const [ace, backup, third] = ['ace', 'backup', 'third'].map((name) => player('nfl', name, 'RB'));

const row = (who, { id }, usage: number, teamId = 'nfl-kc') => ({
  playerId: who.id,
  gameId: id,
  teamId,
  played: true,
  usage,
});
const listed = (who, { day }, designation: string, fields = {}) => ({
  ...{ playerId: who.id, teamId: 'nfl-kc', source: 'report', forDay: day, reportedAt: null },
  ...{ designation, note: null, replacementId: null, ...fields },
});
const usual = [row(ace, week1, 60), row(backup, week1, 20), row(third, week1, 5)];
const saturday = (listings, recent = usual) =>
  league('nfl', '2026-12-05T18:00Z', [week1, week2, week3, week4], {
    players: [ace, backup, third],
    recent,
    listings,
  });

test('a report speaks for its own game only, though its status stays on show', () => {
  const now = saturday([listed(ace, week2, 'out')]);
  expect(now.availability.isRuledOut(ace.id, week3)).toBe(false);
  expect(now.statusOf(ace.id)).toBe('OUT');
});

test('a typed row speaks for the next game, unless that is weeks away', () => {
  const ruledOut = (day: string) => {
    const listings = [listed(ace, { day }, 'out', { source: 'sheet', reportedAt: at(day) })];
    const facts = { players: [ace], recent: [], listings };
    return league('nfl', '2026-12-05T18:00Z', [week3], facts).availability.isRuledOut(
      ace.id,
      week3,
    );
  };
  expect(['2026-11-24', '2026-01-12'].map(ruledOut)).toEqual([true, false]);
});

test('a status clears when his team reports on its next game, or he plays', () => {
  const doubt = listed(ace, week2, 'questionable');
  expect(saturday([doubt, listed(third, week3, 'active')]).statusOf(ace.id)).toBe('active');
  expect(saturday([doubt], [row(ace, week2, 50)]).statusOf(ace.id)).toBe('active');
});

test('the newest report wins, and counts from its own day', () => {
  const on = (day: string) => ({ reportedAt: at(`2026-12-${day}T05:00Z`) });
  const reports = [listed(ace, week3, 'out', on('04')), listed(ace, week3, 'doubtful', on('05'))];
  const now = saturday([...reports, listed(ace, week3, 'active', on('06'))]);
  expect(now.availability.designationFor(ace.id, week3)).toBe('doubtful');
  expect(now.statusOf(ace.id)).toBe('Q');
  const dropped = saturday([reports[0], listed(third, week3, 'out', on('05'))]);
  expect(dropped.availability.isRuledOut(ace.id, week3)).toBe(false);
});

test('a later week’s undated report is not known yet', () => {
  expect(saturday([listed(ace, week4, 'out')]).statusOf(ace.id)).toBe('active');
});

test('injured reserve outlasts reports, until a roster or a game clears it', () => {
  const reserve = listed(ace, week2, 'reserve', { source: 'roster' });
  const still = saturday([reserve, listed(third, week3, 'out')]);
  expect([still.statusOf(ace.id), still.availability.isRuledOut(ace.id, week3)]).toEqual([
    'IR',
    true,
  ]);
  expect(
    saturday([reserve, listed(ace, week3, 'active', { source: 'roster' })]).statusOf(ace.id),
  ).toBe('active');
  expect(saturday([reserve], [row(ace, week2, 10)]).statusOf(ace.id)).toBe('active');
});

test('his team is the one in his newest row', () => {
  expect(saturday([]).teamOf(ace)).toBe('nfl-kc');
  expect(saturday([listed(ace, week3, 'active', { teamId: 'nfl-buf' })]).teamOf(ace)).toBe(
    'nfl-buf',
  );
});

test('the next healthy player at the position fills in for a starter, unless one is named', () => {
  const out = listed(ace, week3, 'out');
  expect(starters(saturday([out]), 'nfl-kc')).toEqual([ace]);
  expect(fillIn(saturday([out]), ace)).toBe(backup);
  expect(fillIn(saturday([out, listed(backup, week3, 'out')]), ace)).toBe(third);
  expect(fillIn(saturday([{ ...out, replacementId: third.id }]), ace)).toBe(third);
  expect(fillIn(saturday([listed(backup, week3, 'out')]), backup)).toBeUndefined();
});

test('a card names the one reason why its history may mislead', () => {
  const caution = (now, line = 20.5, games = 10) => {
    const history = { values: Array(games).fill(20), seasonGames: games };
    return cautionFor(now, { game: week3, subjectId: backup.id, line, history } as any);
  };
  const traded = [row(backup, week1, 20, 'nfl-buf'), row(backup, week2, 20)];
  expect(caution(saturday([]))).toBeNull();
  expect(caution(saturday([listed(ace, week3, 'out')]), 65.5)).toEqual({
    kind: 'starter_out',
    name: 'ace',
  });
  expect(caution(saturday([]), 65.5)).toEqual({ kind: 'far_line', usual: 20 });
  expect(caution(saturday([], traded))).toEqual({ kind: 'new_team' });
  expect(caution(saturday([listed(backup, week3, 'questionable')]))).toEqual({
    kind: 'questionable',
  });
  expect(caution(saturday([]), 20.5, 6)).toEqual({ kind: 'few_games', games: 6 });
});
