/** Why rows are left out, as the report words it after their count. */
export const SKIPS = {
  noPlayer: 'with no player',
  exhibition: 'of preseason or All-Star games',
  otherTeams: 'with teams outside the league',
  noReport: 'with no report submitted',
  otherMarket: 'in other markets',
  inPlay: 'quoted in play',
  noOutcome: 'on a "No" outcome',
  notAPlayer: 'on a defense or on no scorer',
  noPrice: 'with no price',
};
