import { compareNames } from '../names.ts';
import { sum } from '../numbers.ts';
import type { League } from './league.ts';
import type { Player } from './player.ts';

const FOOTBALL_STARTERS = { QB: 1, RB: 1, WR: 3, TE: 1 };
const BASKETBALL_STARTERS = 5;

/** A team's players who have had snaps or minutes, the most over their last five games first. */
export function depthChart(league: League, teamId: string): Player[] {
  return league
    .squad(teamId)
    .map((player) => ({
      player,
      usage: sum(league.recentGames(player.id).map(({ usage }) => usage ?? 0)),
    }))
    .filter(({ usage }) => usage > 0)
    .sort((a, b) => b.usage - a.usage || compareNames(a.player.name, b.player.name))
    .map(({ player }) => player);
}

export function starters(league: League, teamId: string): Player[] {
  const chart = depthChart(league, teamId);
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
