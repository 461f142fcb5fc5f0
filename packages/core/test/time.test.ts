import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lastDailyRun } from '../src/picks/daily-run.ts';
import { easternClock, easternDay, easternMoment, isoMoment } from '../src/time.ts';
import { at } from './factories.ts';

const moments = fc.integer({ min: at('2008-01-01'), max: at('2060-01-01') });
const intl = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('the Eastern clock agrees with Intl, at any moment and through both clock changes', () => {
  const agrees = (moment: number) =>
    expect(easternClock(moment).format('YYYY-MM-DD HH:mm')).toBe(intl.format(moment));
  fc.assert(fc.property(moments, (moment) => void agrees(moment)));
  for (const change of ['2026-03-08T07:00Z', '2026-11-01T06:00Z']) {
    [at(change) - 1, at(change)].forEach(agrees);
  }
});

test('a day begins at its Eastern midnight', () => {
  fc.assert(
    fc.property(moments, (moment) => {
      const start = easternMoment(easternDay(moment));
      expect(intl.format(start)).toBe(`${easternDay(moment)} 00:00`);
    }),
  );
});

test('a late game belongs to its Eastern day', () => {
  expect(easternClock(at('2027-01-08T03:30Z')).format('YYYY-MM-DD h:mm A')).toBe(
    '2027-01-07 10:30 PM',
  );
});

test.each([
  ['2026-10-31T10:00Z', '2026-10-31T10:00'],
  ['2026-11-01T10:59Z', '2026-10-31T10:00'],
  ['2026-11-01T11:00Z', '2026-11-01T11:00'],
  ['2027-03-14T09:59Z', '2027-03-13T11:00'],
  ['2027-03-14T10:00Z', '2027-03-14T10:00'],
])('at %s the last daily run was due at %s UTC', (now, due) => {
  expect(isoMoment(lastDailyRun(at(now)))).toContain(due);
});
