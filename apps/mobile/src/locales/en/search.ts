export const search = {
  field: 'Player or team',
  clear: 'Clear search',
  recent: 'Recent searches',
  forget: 'Clear recent searches',
  today: 'Playing today',
  upNext: 'Playing next',
  mainLines: 'Main lines',
  idleTitle: 'Find any player',
  idle: 'No games are coming up. Type a name or a team to see past games.',
  none: 'No matches in %{sport}',
  advice: 'Check the spelling, or try a last name or a team.',
  offline: 'While you’re offline, search covers only the players already on this phone.',
  elsewhere: {
    one: '%{count} player matches in %{sport}.',
    other: '%{count} players match in %{sport}.',
  },
  switch: 'Search %{sport}',
} as const;
