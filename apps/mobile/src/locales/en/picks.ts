export const picks = {
  today: 'Today’s picks',
  latest: 'Latest picks',
  monthRecord: 'Our picks, last 30 days',
  footnote:
    'Ranked by hit rate in the last 10 games, then by odds. A hit rate is history, not a forecast.',
  card: {
    save: 'Save %{name}, %{pick}',
    open: 'Opens the chart',
    bestOdds: 'Best odds',
    finished: 'Finished with %{value}',
    totalPoints: '%{value} total points',
    wonBy: 'Won by %{value}',
    lostBy: 'Lost by %{value}',
    tied: 'Ended in a tie',
  },
  cautions: {
    starter_out: 'His role may grow: starter %{name} is out',
    far_line: 'This line is far from his usual %{usual}',
    new_team: 'New team: some of these games were with his old one',
    questionable: 'Questionable: he may sit out or play less',
    few_games: {
      one: 'Only %{count} game to go on',
      other: 'Only %{count} games to go on',
    },
    no_games: 'No games to go on yet',
  },
  sample: {
    title: 'Sample size',
    average: 'Average %{value}',
    pushes: { one: '%{count} push', other: '%{count} pushes' },
    note: 'This changes only this card. The list stays ranked by the last 10 games.',
  },
  figures: {
    title: 'What these figures mean',
    hitRate:
      'The hit rate is how often this line would have hit in past games: it is history, not the chance that it hits next time.',
    marketChance:
      'The market chance is how likely the sportsbooks’ odds say it is once their cut is taken out, and it is usually the better guide.',
    breakEven:
      'No sportsbook prices both sides of this line, so we show the break-even chance: how often a pick at %{odds} must hit to come out even.',
    price: 'Best odds %{odds} at %{book}',
  },
  filters: {
    title: 'Filters',
    side: 'Over or under',
    bothSides: 'Both',
    game: 'Game',
    allGames: 'All games',
    show: { one: 'Show %{count} pick', other: 'Show %{count} picks' },
    clear: 'Clear filters',
  },
  locked: {
    past: { one: '%{count} locked pick', other: '%{count} locked picks' },
    moreToday: { one: '%{count} more pick today', other: '%{count} more picks today' },
    unlock: 'Unlock all picks',
  },
  noMatch: {
    title: 'No picks match',
    premium: 'No such pick made the list. All props has every main line on offer.',
    freeTitle: 'No free picks match',
    free: 'Premium opens the rest of the list, and every main line on offer.',
    seeProps: 'See all props',
  },
  wait: {
    noLines: 'No lines yet',
    notPosted: 'Picks appear once sportsbooks post their lines.',
    notPicked: 'Their picks aren’t out yet.',
    nextGames: 'Next games: %{when}',
    comeBackThatDay: 'Check back that morning.',
    comeBackAt: 'Check back after %{when}.',
    comeBack: 'Check back closer to the start.',
  },
  seasonOver: 'Picks appear in the week before the next game.',
} as const;
