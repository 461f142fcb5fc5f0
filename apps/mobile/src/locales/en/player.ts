export const player = {
  favorite: 'Favorite',
  noTeam: 'No team',
  matchup: 'Matchup',
  defense: '%{team} defense',
  allows: '%{team} allows %{amount}',
  thisSeason: 'Per game to all %{players}',
  lastSeason: 'Per game to all %{players}, last season',
  ordinals: { second: '%{place}nd', third: '%{place}rd', other: '%{place}th' },
  most: { top: 'The most', ranked: '%{place} most' },
  fewest: { top: 'The fewest', ranked: '%{place} fewest' },
  averages: 'Average %{without} without him, %{with} with',
  log: 'Game log',
} as const;
