import { Injectable } from '@nestjs/common';
import type { ResponseOf } from '@overline/core/api/call';
import type { Favorite, getFavorites } from '@overline/core/api/saved';
import { firstOfEach, groupBy } from '@overline/core/collections';
import type { League } from '@overline/core/league/league';
import type { Player } from '@overline/core/league/player';
import type { LogEntry } from '@overline/core/samples/log';
import { SPORTS } from '@overline/core/sports';
import { isoMoment } from '@overline/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { lockAccount } from '../accounts/account-lock.ts';
import { Database, type Db } from '../database/database.ts';
import { favorites } from '../database/schema/saved.ts';
import { ApiError } from '../http/api-error.ts';
import { readLogs } from '../league/read-logs.ts';
import { currentGameRef, playerRef } from '../league/refs.ts';
import { Snapshots, type Snapshot } from '../league/snapshots.ts';
import { Clock } from '../services.ts';
import { requireRoom, type Keeper } from './free-limit.ts';

interface Starred {
  league: League;
  player: Player;
  /** The id he was starred under, which differs from his own once he has been merged. */
  storedId: string;
  createdAt: number;
}

async function readLeagues(snapshot: Snapshot): Promise<League[]> {
  const leagues = [];
  for (const sport of SPORTS) leagues.push(await snapshot.league(sport));
  return leagues;
}

function findPlayer(leagues: readonly League[], id: string) {
  return leagues.flatMap((league) => {
    const player = league.player(id);
    return player ? { league, player } : [];
  })[0];
}

async function readStarred(db: Db, leagues: readonly League[], userId: string): Promise<Starred[]> {
  const rows = await db
    .select()
    .from(favorites)
    .where(eq(favorites.userId, userId))
    .orderBy(favorites.sequence);
  return rows.flatMap(({ playerId, createdAt }) => {
    const found = findPlayer(leagues, playerId);
    return found ? { ...found, storedId: playerId, createdAt } : [];
  });
}

const oneEach = (starred: readonly Starred[]) => firstOfEach(starred, ({ player }) => player.id);

async function readLastGames(db: Db, starred: readonly Starred[]) {
  const lastGames = new Map<string, LogEntry | undefined>();
  for (const [{ schedule }, own] of groupBy(starred, ({ league }) => league)) {
    const ids = own.map(({ player }) => player.id);
    for (const [id, log] of await readLogs(db, schedule, ids, 1)) lastGames.set(id, log[0]);
  }
  return lastGames;
}

function showFavorite(
  { league, player, createdAt }: Starred,
  lastGames: Map<string, LogEntry | undefined>,
): Favorite {
  return {
    playerId: player.id,
    player: playerRef(league, player),
    nextGame: currentGameRef(league, league.teamOf(player)),
    lastGame: lastGames.get(player.id) ?? null,
    createdAt: isoMoment(createdAt),
  };
}

@Injectable()
export class Favorites {
  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
    private readonly clock: Clock,
  ) {}

  /** In the order in which they were starred. */
  list(userId: string): Promise<ResponseOf<typeof getFavorites>> {
    return this.snapshots.read(async (snapshot) => {
      const starred = oneEach(await readStarred(snapshot.tx, await readLeagues(snapshot), userId));
      const lastGames = await readLastGames(snapshot.tx, starred);
      return {
        updatedAt: snapshot.updatedAt(),
        favorites: starred.map((one) => showFavorite(one, lastGames)),
      };
    });
  }

  async add(keeper: Keeper, playerId: string): Promise<Favorite> {
    const { userId } = keeper;
    const leagues = await this.snapshots.read(readLeagues);
    const found = findPlayer(leagues, playerId);
    if (!found) throw new ApiError('not_found', 'There is no such player.');
    const { id, sport } = found.player;
    return this.database.transaction(async (tx) => {
      await lockAccount(tx, userId);
      const held = oneEach(await readStarred(tx, leagues, userId));
      let starred = held.find(({ player }) => player.id === id);
      if (!starred) {
        requireRoom(
          keeper,
          'favorites',
          sport,
          held.map(({ player }) => player),
        );
        const createdAt = this.clock.now();
        await tx.insert(favorites).values({ userId, playerId: id, createdAt });
        starred = { ...found, storedId: id, createdAt };
      }
      return showFavorite(starred, await readLastGames(tx, [starred]));
    });
  }

  async remove(userId: string, playerId: string): Promise<void> {
    const { db } = this.database;
    const leagues = await this.snapshots.read(readLeagues);
    const unwanted = findPlayer(leagues, playerId)?.player;
    const held = await readStarred(db, leagues, userId);
    const ids = held.filter(({ player }) => player === unwanted).map(({ storedId }) => storedId);
    await db
      .delete(favorites)
      .where(and(eq(favorites.userId, userId), inArray(favorites.playerId, ids)));
  }
}
