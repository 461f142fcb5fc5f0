import { sum } from '@overline/core/numbers';
import type { Dice } from './dice.ts';
import { castRoles, pairOf, type BoxLine, type Lineup, type Play } from './play.ts';

/** For each minute on the court, except `threes`, which is a share of his baskets. */
const role = (reb: number, ast: number, threes: number) => (minutes: number) => ({
  minutes,
  reb,
  ast,
  threes,
});

const ROLES = {
  G: [34, 31, 19, 10, 4].map(role(0.12, 0.15, 0.38)),
  F: [34, 30, 18, 10, 4].map(role(0.19, 0.08, 0.31)),
  C: [29, 13, 4].map(role(0.32, 0.08, 0.1)),
};
const FREE_THROW_TRIPS = 0.2;

function boxLines(dice: Dice, lineup: Lineup, score: number, gameMinutes: number): BoxLine[] {
  const cast = castRoles(lineup.available, ROLES).map(({ athlete, role }) => ({
    athlete,
    role,
    stint: Math.max(1, dice.normal(role.minutes, 3)),
  }));
  const stretch = (5 * gameMinutes) / sum(cast.map(({ stint }) => stint));
  const lines = cast.map(({ athlete, role, stint }) => {
    const usage = Math.min(gameMinutes, Math.round(stint * stretch));
    const room = usage * (lineup.allowed[athlete.position] ?? 1);
    const reb = dice.count(room * role.reb * (1 - 0.3 * athlete.style));
    const ast = dice.count(room * role.ast * (1 + 0.5 * athlete.skill));
    return {
      athlete,
      usage,
      stats: { pts: 0, fg3m: 0, ftm: 0, reb, ast },
      shots: room * (1 + role.minutes / 50) * (1 + 0.35 * athlete.volume),
      threes: role.threes * (1 + 0.5 * athlete.style),
    };
  });
  const shots = lines.map((line) => line.shots);
  for (let left = score; left > 0;) {
    const { stats, threes } = dice.weighted(lines, shots);
    const fouled = left === 1 || dice.chance(FREE_THROW_TRIPS);
    const points = Math.min(left, (fouled ? 1 : 2) + Number(dice.chance(fouled ? 0.7 : threes)));
    if (fouled) stats.ftm += points;
    if (points === 3) stats.fg3m += 1;
    stats.pts += points;
    left -= points;
  }
  return lines;
}

export const playBasketball: Play = (dice, lineups) => {
  const pace = dice.normal(0, 3);
  const halves = pairOf((venue): [number, number] => {
    const half = () => Math.round(dice.normal(lineups[venue].expectedPoints / 2 + pace, 6.5));
    return [half(), half()];
  });
  const score = pairOf((venue) => sum(halves[venue]));
  let minutes = 48;
  while (score.home === score.away) {
    score.home += dice.count(11);
    score.away += dice.count(11);
    minutes += 5;
  }
  return pairOf((venue) => ({
    halves: halves[venue],
    score: score[venue],
    lines: boxLines(dice, lineups[venue], score[venue], minutes),
  }));
};
