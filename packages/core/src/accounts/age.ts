import { addDays } from '../time.ts';

const ADULT_AGE = 18;
const OLDEST_AGE = 120;

export type AgeCheck =
  { verdict: 'adult' | 'ask_birthday' | 'not_a_year' } | { verdict: 'minor'; blockedUntil: string };

/** A minor is blocked until the first day on which they can be 18. */
export function checkAge(birthYear: string, today: string, hadBirthday?: boolean): AgeCheck {
  if (!/^\d{4}$/.test(birthYear)) return { verdict: 'not_a_year' };
  const turns = Number(today.slice(0, 4)) - Number(birthYear);
  if (turns < 0 || turns > OLDEST_AGE) return { verdict: 'not_a_year' };
  if (turns < ADULT_AGE) {
    return { verdict: 'minor', blockedUntil: `${Number(birthYear) + ADULT_AGE}-01-01` };
  }
  if (turns > ADULT_AGE || hadBirthday) return { verdict: 'adult' };
  if (hadBirthday === undefined) return { verdict: 'ask_birthday' };
  return { verdict: 'minor', blockedUntil: addDays(today, 1) };
}
