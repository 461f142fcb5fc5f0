import { compareKeys, groupBy, remember } from '../collections.ts';
import { teamById } from '../teams/teams.ts';
import { Availability } from './availability.ts';
import type { Game } from './game.ts';
import { STATUS_OF, type Appearance, type Listing, type Player, type Status } from './player.ts';
import type { Schedule } from './schedule.ts';

/** How many games decide who starts, and who still belongs to a team. */
export const RECENT_GAMES = 5;

export type Participation = Omit<Appearance, 'stats'>;

export interface LeagueFacts {
  players: readonly Player[];
  /** At least each player's newest box-score row, and his last five games played. */
  recent: readonly Participation[];
  listings: readonly Listing[];
}

interface Placement {
  teamId: string;
  day: string;
  released: boolean;
}

/** One sport's players as they stand at the schedule's moment. */
export class League {
  readonly players: readonly Player[];
  readonly availability: Availability;
  private readonly byId: Map<string, Player>;
  private readonly rowsByPlayer: Map<string, (Participation & { game: Game })[]>;
  private readonly squads = new Map<string, Player[]>();

  constructor(
    readonly schedule: Schedule,
    { players, recent, listings }: LeagueFacts,
  ) {
    this.players = players;
    this.byId = new Map(players.map((player) => [player.id, player]));
    const rows = recent.flatMap((row) => {
      const game = schedule.result(row.gameId);
      return game ? [{ ...row, game }] : [];
    });
    this.rowsByPlayer = groupBy(rows, ({ playerId }) => playerId);
    for (const own of this.rowsByPlayer.values()) {
      own.sort((a, b) => compareKeys(b.gameId, a.gameId));
    }
    this.availability = new Availability(schedule, listings, (id) => this.lastPlayedOn(id));
  }

  player(id: string): Player | undefined {
    const player = this.byId.get(id);
    return player?.mergedInto ? this.player(player.mergedInto) : player;
  }

  /** The present id of a team, or of a player who may since have been merged. */
  subjectId(id: string): string {
    return this.player(id)?.id ?? id;
  }

  subjectName(id: string): string {
    return (this.player(id) ?? teamById(id)).name;
  }

  /** The team in his newest roster, injury or box-score row. */
  teamOf(player: Player): string | null {
    return this.placement(player.id)?.teamId ?? player.listedTeamId;
  }

  statusOf(playerId: string): Status {
    return STATUS_OF[this.availability.shownListing(playerId)?.designation ?? 'active'];
  }

  /** His last five games played, newest first. */
  recentGames(playerId: string): (Participation & { game: Game })[] {
    const rows = this.rowsByPlayer.get(playerId) ?? [];
    return rows.filter(({ played }) => played).slice(0, RECENT_GAMES);
  }

  lastPlayedOn(playerId: string): string | undefined {
    return this.recentGames(playerId)[0]?.game.day;
  }

  /**
   * A team's present players. No file says that a player has retired, so he belongs while he is
   * on reserve or some row names him within the team's last five games of its latest season.
   */
  squad(teamId: string): readonly Player[] {
    return remember(this.squads, teamId, () => {
      const results = this.schedule.resultsOf(teamId).slice(0, RECENT_GAMES);
      const since = results.filter(({ season }) => season === results[0]?.season).at(-1)?.day ?? '';
      return this.players.filter(({ id }) => {
        const placement = this.placement(id);
        if (placement?.teamId !== teamId || placement.released) return false;
        return placement.day >= since || this.statusOf(id) === 'IR';
      });
    });
  }

  private placement(playerId: string): Placement | undefined {
    const row = this.rowsByPlayer.get(playerId)?.[0];
    const listing = this.availability.listingsOf(playerId)[0];
    if (listing && (!row || listing.day > row.game.day)) {
      const { teamId, day, designation } = listing;
      return { teamId, day, released: designation === 'released' };
    }
    return row && { teamId: row.teamId, day: row.game.day, released: false };
  }
}
