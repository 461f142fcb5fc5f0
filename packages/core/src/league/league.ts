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

type CountedRow = Pick<Participation, 'teamId' | 'played' | 'usage'> & { game: Game };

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
  private readonly rowsByPlayer: Map<string, Participation[]>;
  private readonly counted = new Map<string, CountedRow[]>();
  private readonly squads = new Map<string, Player[]>();
  private byTeam: Map<string | undefined, Player[]> | undefined;

  constructor(
    readonly schedule: Schedule,
    { players, recent, listings }: LeagueFacts,
  ) {
    this.players = players;
    this.byId = new Map(players.map((player) => [player.id, player]));
    this.rowsByPlayer = groupBy(recent, ({ playerId }) => playerId);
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
  recentGames(playerId: string): CountedRow[] {
    return this.rowsOf(playerId)
      .filter(({ played }) => played)
      .slice(0, RECENT_GAMES);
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
      this.byTeam ??= groupBy(this.players, ({ id }) => this.placement(id)?.teamId);
      return (this.byTeam.get(teamId) ?? []).filter(({ id }) => {
        const placement = this.placement(id);
        if (!placement || placement.released) return false;
        return placement.day >= since || this.statusOf(id) === 'IR';
      });
    });
  }

  /** His rows in games whose results count, newest first. */
  private rowsOf(playerId: string): CountedRow[] {
    return remember(this.counted, playerId, () =>
      (this.rowsByPlayer.get(playerId) ?? [])
        .flatMap(({ gameId, teamId, played, usage }) => {
          const game = this.schedule.result(gameId);
          return game ? { game, teamId, played, usage } : [];
        })
        .sort((a, b) => compareKeys(b.game.id, a.game.id)),
    );
  }

  private placement(playerId: string): Placement | undefined {
    const row = this.rowsOf(playerId)[0];
    const listing = this.availability.listingsOf(playerId)[0];
    if (listing && (!row || listing.day > row.game.day)) {
      const { teamId, day, designation } = listing;
      return { teamId, day, released: designation === 'released' };
    }
    return row && { teamId: row.teamId, day: row.game.day, released: false };
  }
}
