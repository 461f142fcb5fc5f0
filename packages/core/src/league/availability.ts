import { compareKeys, groupBy, remember } from '../collections.ts';
import { daysBetween, easternDay } from '../time.ts';
import type { Game } from './game.ts';
import { LISTING_SOURCES, type Designation, type Listing } from './player.ts';
import type { Schedule } from './schedule.ts';

/** A listing with the game that it speaks for, and that game's day. */
export interface PlacedListing extends Listing {
  gameId: string | null;
  day: string;
}

const RULED_OUT: readonly Designation[] = ['out', 'doubtful', 'reserve', 'assigned'];
const ABSENT: readonly Designation[] = ['out', 'reserve', 'assigned'];

/** A typed row reaches over a bye week to the next game, but not into the next season. */
const TYPED_REACH_DAYS = 16;

function newestFirst(a: PlacedListing, b: PlacedListing): number {
  return (
    compareKeys(b.day, a.day) ||
    (b.reportedAt ?? 0) - (a.reportedAt ?? 0) ||
    LISTING_SOURCES.indexOf(b.source) - LISTING_SOURCES.indexOf(a.source)
  );
}

/** A team's report is whole, so its newest one on a game clears the players that it drops. */
function withoutSuperseded(listings: readonly PlacedListing[]): PlacedListing[] {
  const newest = new Map<string, number | null>();
  return listings.filter(
    ({ source, teamId, day, reportedAt }) =>
      source !== 'report' || reportedAt === remember(newest, teamId + day, () => reportedAt),
  );
}

/** The day shown beside a status: the report's own, or else that of its game. */
export function listingDay(listing: PlacedListing): string {
  return listing.reportedAt === null ? listing.day : easternDay(listing.reportedAt);
}

/** What reports, rosters and sheets say of each player at the schedule's moment. */
export class Availability {
  private readonly byPlayer: Map<string, PlacedListing[]>;
  /** The day of the latest game that each team has reported on. */
  private readonly reportedThrough = new Map<string, string>();

  constructor(
    private readonly schedule: Schedule,
    listings: readonly Listing[],
    private readonly lastPlayedOn: (playerId: string) => string | undefined,
  ) {
    const gamesByDay = new Map<string, Game | null>();
    const placed = listings
      .filter(({ reportedAt }) => reportedAt === null || reportedAt <= schedule.at)
      .map((listing): PlacedListing => {
        const { teamId, forDay } = listing;
        const game = remember(
          gamesByDay,
          teamId + forDay,
          () => schedule.gamesOf(teamId).find(({ day }) => day >= forDay) ?? null,
        );
        // A publisher names the game's own day, so its report on a postponed game speaks for none.
        const reaches = ({ day }: Game) =>
          day === forDay ||
          (listing.source === 'sheet' && daysBetween(forDay, day) <= TYPED_REACH_DAYS);
        const own = game && reaches(game) ? game : null;
        return { ...listing, gameId: own?.id ?? null, day: own?.day ?? forDay };
      })
      .filter(({ reportedAt, teamId, day }) => {
        const horizon = schedule.nextGame(teamId)?.day;
        return reportedAt !== null || horizon === undefined || day <= horizon;
      })
      .sort(newestFirst);
    this.byPlayer = groupBy(withoutSuperseded(placed), ({ playerId }) => playerId);
    for (const { source, teamId, day } of placed) {
      if (source === 'report') remember(this.reportedThrough, teamId, () => day);
    }
  }

  /** Newest first. */
  listingsOf(playerId: string): readonly PlacedListing[] {
    return this.byPlayer.get(playerId) ?? [];
  }

  /** For picks and settlement: the newest report on that game, unless he is on injured reserve. */
  designationFor(playerId: string, game: Game): Designation {
    const listings = this.listingsOf(playerId).filter(({ day }) => day <= game.day);
    if (this.reserve(playerId, listings)) return 'reserve';
    const report = listings.find(({ gameId, source }) => gameId === game.id && source !== 'roster');
    return report?.designation ?? 'active';
  }

  /** Out, doubtful, on reserve or in the G League: he gets no pick. */
  isRuledOut(playerId: string, game: Game): boolean {
    return RULED_OUT.includes(this.designationFor(playerId, game));
  }

  /** Sure to miss the game, which a doubtful player is not. */
  isAbsent(playerId: string, game: Game): boolean {
    return ABSENT.includes(this.designationFor(playerId, game));
  }

  /** For display: his last status, until his team reports on a later game or he plays. */
  shownListing(playerId: string): PlacedListing | undefined {
    const listings = this.listingsOf(playerId);
    const reserve = this.reserve(playerId, listings);
    if (reserve) return reserve;
    const last = listings.find(({ source }) => source !== 'roster');
    if (!last || last.designation === 'reserve' || this.playedSince(playerId, last)) return;
    return (this.reportedThrough.get(last.teamId) ?? '') > last.day ? undefined : last;
  }

  /** Only a roster or a sheet puts a player on reserve or clears him; playing clears him too. */
  private reserve(playerId: string, listings: readonly PlacedListing[]) {
    const last = listings.find(({ source }) => source !== 'report');
    return last?.designation === 'reserve' && !this.playedSince(playerId, last) ? last : undefined;
  }

  private playedSince(playerId: string, listing: PlacedListing): boolean {
    return (this.lastPlayedOn(playerId) ?? '') >= listing.day;
  }
}
