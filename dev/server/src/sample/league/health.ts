import type { Status } from '@overline/core/league/player';
import type { Sport } from '@overline/core/sports';
import { Dice } from './dice.ts';
import { dayNumber, type Fixture } from './fixtures.ts';
import type { Athlete } from './rosters.ts';

export interface Health {
  status: Status;
  note: string;
  plays: boolean;
}

const FIT: Health = { status: 'active', note: '', plays: true };

interface Ailment {
  status: Status;
  days: Record<Sport, number>;
  share: number;
  playsThrough: number;
  notes: string[];
}

const AILMENTS: Ailment[] = [
  {
    status: 'IR',
    days: { nfl: 42, nba: 42 },
    share: 0.02,
    playsThrough: 0,
    notes: ['Knee surgery', 'Broken foot', 'High ankle sprain', 'Broken hand', 'Shoulder surgery'],
  },
  {
    status: 'OUT',
    days: { nfl: 14, nba: 6 },
    share: 0.045,
    playsThrough: 0,
    notes: [
      'Hamstring strain',
      'Ankle sprain',
      'Concussion protocol',
      'Calf strain',
      'Groin strain',
    ],
  },
  {
    status: 'Q',
    days: { nfl: 1, nba: 1 },
    share: 0.05,
    playsThrough: 0.75,
    notes: ['Knee soreness', 'Illness', 'Back tightness', 'Bruised hip', 'Sore ankle', 'Sore ribs'],
  },
];

const NEWCOMER_DAYS = 14;

/** Books and injury reports leave a rookie out until he has played. */
export function isNewcomer(athlete: Athlete, day: string): boolean {
  return dayNumber(day) - athlete.debut < NEWCOMER_DAYS;
}

export function healthFor(seed: string, athlete: Athlete, { sport, day }: Fixture): Health {
  if (athlete.lastResort || isNewcomer(athlete, day)) return FIT;
  const careerDay = dayNumber(day) - athlete.debut;
  for (const { status, days, share, playsThrough, notes } of AILMENTS) {
    const dice = new Dice(seed, athlete.number, status, Math.floor(careerDay / days[sport]));
    if (dice.chance(share)) {
      return { status, note: dice.pick(notes), plays: dice.chance(playsThrough) };
    }
  }
  return FIT;
}
