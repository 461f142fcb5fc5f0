export const SPORTS = ['nfl', 'nba'] as const;
export type Sport = (typeof SPORTS)[number];

export function otherSport(sport: Sport): Sport {
  return sport === 'nfl' ? 'nba' : 'nfl';
}

/** Every team, player and game id begins with its sport. */
export function sportOfId(id: string): Sport | undefined {
  return SPORTS.find((sport) => id.startsWith(`${sport}-`));
}

/** The positions that defenses are ranked against. */
export const POSITIONS = {
  nfl: ['QB', 'RB', 'WR', 'TE'],
  nba: ['G', 'F', 'C'],
} as const satisfies Record<Sport, readonly string[]>;
export type Position = (typeof POSITIONS)[Sport][number];

export function isPosition(sport: Sport, position: string | null): position is Position {
  return POSITIONS[sport].some((known) => known === position);
}

/** Seasons are numbered as publishers do: football by its first year, basketball by its last. */
export function seasonOfDay(sport: Sport, day: string): number {
  const year = Number(day.slice(0, 4));
  const month = Number(day.slice(5, 7));
  const firstYear = month >= 8 ? year : year - 1;
  return sport === 'nfl' ? firstYear : firstYear + 1;
}

export function seasonLabel(sport: Sport, season: number): string {
  return sport === 'nfl' ? String(season) : `${season - 1}–${String(season).slice(2)}`;
}
