import { sum } from '@overline/core/numbers';
import type { Dice } from './dice.ts';
import { castRoles, pairOf, VENUES, type BoxLine, type Lineup, type Play } from './play.ts';
import type { Athlete } from './rosters.ts';

/** His share of the snaps, and what he gets in an average game. */
type Role = readonly [snaps: number, carries: number, catches: number, yardsACatch: number];

const ROLES: Record<string, readonly Role[]> = {
  QB: [[1, 4, 0, 0]],
  RB: [
    [0.6, 14.5, 2.6, 7.5],
    [0.33, 8, 1.2, 7.5],
    [0.08, 1.2, 0.3, 7],
  ],
  WR: [
    [0.88, 0.2, 5.1, 13.2],
    [0.8, 0.1, 3.7, 12.6],
    [0.6, 0.1, 2.6, 12],
    [0.3, 0, 1.6, 11.5],
    [0.1, 0, 0.3, 11],
  ],
  TE: [
    [0.78, 0, 3.4, 10.5],
    [0.35, 0, 1.7, 9.5],
  ],
  K: [[0, 0, 0, 0]],
};

const DRIVES = 11;
const FIELD_GOALS_A_DRIVE = 0.155;
const PASSING_SHARE_OF_TOUCHDOWNS = 0.6;

interface Scoring {
  halves: [number, number];
  score: number;
  touchdowns: number;
  fieldGoals: number;
}

function runDrives(dice: Dice, { expectedPoints }: Lineup): Scoring {
  const touchdownsADrive = (expectedPoints / DRIVES - 3 * FIELD_GOALS_A_DRIVE) / 7;
  const drives = Array.from({ length: DRIVES }, (): number => {
    const roll = dice.next();
    if (roll < touchdownsADrive) return dice.weighted([6, 7, 8], [6, 90, 4]);
    return roll < touchdownsADrive + FIELD_GOALS_A_DRIVE ? 3 : 0;
  });
  const halfTime = dice.pick([5, 6]);
  return {
    halves: [sum(drives.slice(0, halfTime)), sum(drives.slice(halfTime))],
    score: sum(drives),
    touchdowns: drives.filter((points) => points > 3).length,
    fieldGoals: drives.filter((points) => points === 3).length,
  };
}

function yardage(dice: Dice, athlete: Athlete, role: Role, room: number) {
  const [, carries, catches, yardsACatch] = role;
  const { position, volume, skill, style } = athlete;
  const gained = (plays: number, each: number) =>
    plays && Math.round(plays * each * (1 + 0.12 * skill) * dice.form(1 + plays));
  const share = room * (1 + 0.22 * volume);
  const runs = dice.count(carries * share * (position === 'QB' ? 1 + 0.7 * style : 1));
  const rec = dice.count(catches * share);
  const yards = { rec, rec_yds: gained(rec, yardsACatch), rush_yds: gained(runs, 4.3) };
  return { pass_yds: 0, pass_td: 0, rush_td: 0, td: 0, fg_made: 0, ...yards };
}

function boxLines(dice: Dice, lineup: Lineup, { touchdowns, fieldGoals }: Scoring): BoxLine[] {
  const plays = dice.normal(64, 6);
  const flow = 0.85 + 0.06 * touchdowns;
  const lines = castRoles(lineup.available, ROLES).map(({ athlete, role }) => ({
    athlete,
    usage: Math.round(plays * Math.min(1, role[0] * dice.between(0.9, 1.15))),
    stats: yardage(dice, athlete, role, flow * (lineup.allowed[athlete.position] ?? 1)),
  }));
  const caught = lines.map(({ stats }) => stats.rec_yds);
  const run = lines.map(({ stats }) => stats.rush_yds);
  let thrown = 0;
  for (let scored = 0; scored < touchdowns; scored += 1) {
    const byAir = dice.chance(PASSING_SHARE_OF_TOUCHDOWNS);
    const { stats } = dice.weighted(lines, byAir ? caught : run);
    stats.td += 1;
    if (byAir) thrown += 1;
    else stats.rush_td += 1;
  }
  for (const { athlete, stats } of lines) {
    if (athlete.position === 'QB') Object.assign(stats, { pass_yds: sum(caught), pass_td: thrown });
    if (athlete.position === 'K') stats.fg_made = fieldGoals;
  }
  return lines;
}

export const playFootball: Play = (dice, lineups) => {
  const scoring = pairOf((venue) => runDrives(dice, lineups[venue]));
  if (scoring.home.score === scoring.away.score) {
    const winnerInOvertime = scoring[dice.pick(VENUES)];
    winnerInOvertime.score += 3;
    winnerInOvertime.fieldGoals += 1;
  }
  return pairOf((venue) => {
    const { halves, score } = scoring[venue];
    return { halves, score, lines: boxLines(dice, lineups[venue], scoring[venue]) };
  });
};
