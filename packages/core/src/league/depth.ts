import { compareNames } from '../names.ts';
import { sum } from '../numbers.ts';
import { isPosition } from '../sports.ts';
import type { League } from './league.ts';
import type { Player } from './player.ts';

const FOOTBALL_STARTERS = { QB: 1, RB: 1, WR: 3, TE: 1 };
const BASKETBALL_STARTERS = 5;

/** His snaps or minutes over his last five games. */
export function recentUsage(league: League, playerId: string): number {
  return sum(league.recentGames(playerId).map(({ usage }) => usage ?? 0));
}

/** A team's players who have played, the most used first. In football: those who get the ball. */
export function depthChart(league: League, teamId: string): Player[] {
  return league
    .squad(teamId)
    .filter(({ sport, position }) => sport === 'nba' || !position || isPosition(sport, position))
    .filter(({ id }) => league.lastPlayedOn(id))
    .map((player) => ({ player, usage: recentUsage(league, player.id) }))
    .sort((a, b) => b.usage - a.usage || compareNames(a.player.name, b.player.name))
    .map(({ player }) => player);
}

export function starters(league: League, teamId: string): Player[] {
  const chart = depthChart(league, teamId).filter(({ id }) => recentUsage(league, id) > 0);
  if (league.schedule.sport === 'nba') return chart.slice(0, BASKETBALL_STARTERS);
  return Object.entries(FOOTBALL_STARTERS).flatMap(([position, places]) =>
    chart.filter((player) => player.position === position).slice(0, places),
  );
}

/** Whom the operator names, or else, for a starter who is out, the next healthy player. */
export function fillIn(league: League, player: Player): Player | undefined {
  const { availability } = league;
  const listing = availability.shownListing(player.id);
  if (listing?.replacementId) return league.player(listing.replacementId);
  if (listing?.designation !== 'out' && listing?.designation !== 'reserve') return undefined;
  const lineup = starters(league, listing.teamId);
  if (!lineup.includes(player)) return undefined;
  return depthChart(league, listing.teamId).find(
    (mate) =>
      mate.position === player.position &&
      !lineup.includes(mate) &&
      (availability.shownListing(mate.id)?.designation ?? 'active') === 'active',
  );
}
