import { expect, test } from 'vitest';
import { checkAge } from '../src/accounts/age.ts';

const TODAY = '2027-03-10';

test('someone who turns 19 or more this year passes', () => {
  expect(checkAge('2008', TODAY)).toEqual({ verdict: 'adult' });
  expect(checkAge('1930', TODAY)).toEqual({ verdict: 'adult' });
});

test('someone who turns 17 or less is blocked until the year they turn 18', () => {
  expect(checkAge('2010', TODAY, true)).toEqual({ verdict: 'minor', blockedUntil: '2028-01-01' });
  expect(checkAge('2027', TODAY)).toEqual({ verdict: 'minor', blockedUntil: '2045-01-01' });
});

test('for someone who turns 18 this year, the birthday decides', () => {
  expect(checkAge('2009', TODAY)).toEqual({ verdict: 'ask_birthday' });
  expect(checkAge('2009', TODAY, true)).toEqual({ verdict: 'adult' });
  expect(checkAge('2009', TODAY, false)).toEqual({ verdict: 'minor', blockedUntil: '2027-03-11' });
});

test.each(['', '99', '2028', '1850', '19.5', '2e03', 'year'])(
  '"%s" is not a birth year',
  (text) => {
    expect(checkAge(text, TODAY)).toEqual({ verdict: 'not_a_year' });
  },
);
