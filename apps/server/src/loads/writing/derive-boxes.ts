import { compareKeys, groupBy, remember } from '@overline/core/collections';
import type { Game } from '@overline/core/league/game';
import type { Player } from '@overline/core/league/player';
import type { Stats } from '@overline/core/markets';
import type { Sport } from '@overline/core/sports';
import { and, eq, not } from 'drizzle-orm';
import { appearances, games } from '../../database/schema/league.ts';
import { overlay } from '../merge.ts';
import { BOX_KINDS, type Entry, type SetKind } from '../records.ts';
import { among, copyRows } from './bulk.ts';
import { SetReading, type Derivation, type StoredSet } from './set-reading.ts';
import { bothTeams, slotKey, type TeamSlot } from './write.ts';

type Appearance = typeof appearances.$inferInsert;

/** What each kind of file says of one player in one game. */
type Said = Partial<Record<SetKind, Entry>> & { teamId: string };

type BoxGame = Pick<Game, 'id' | 'ending' | 'fullBox'>;

interface Box {
  game: BoxGame;
  sets: StoredSet[];
}

const FULL_BOX: Record<Sport, SetKind[]> = { nfl: ['stats', 'snaps'], nba: ['stats'] };

const ZEROS: Stats = {
  pass_yds: 0,
  pass_td: 0,
  rush_yds: 0,
  rush_td: 0,
  rec: 0,
  rec_yds: 0,
  td: 0,
  fg_made: 0,
};

/** `covered` says that a publisher's stat file has this game, so that snaps alone mean zeros. */
function appearance(gameId: string, player: Player, said: Said, covered: boolean) {
  const { teamId, typed, stats, snaps } = said;
  const played = typed?.played ?? stats?.played ?? snaps?.played;
  if (played === undefined) return undefined;
  const publishedStats = stats?.stats ?? (covered && snaps?.played ? ZEROS : {});
  return {
    playerId: player.id,
    gameId,
    teamId,
    position: typed?.position ?? stats?.position ?? snaps?.position ?? (typed && player.position),
    played,
    published: covered && Boolean(stats ?? snaps),
    usage: played ? (typed?.usage ?? stats?.usage ?? snaps?.usage) : null,
    ...(played && (typed ? overlay(publishedStats, typed.stats) : publishedStats)),
  };
}

function saidByPlayer(sets: readonly StoredSet[], reading: SetReading): Map<Player, Said> {
  const byPlayer = new Map<Player, Said>();
  for (const set of BOX_KINDS.flatMap((kind) => sets.filter((own) => own.kind === kind))) {
    for (const [player, entry] of reading.match(set)) {
      const said = remember(byPlayer, player, (): Said => ({ teamId: set.teamId }));
      said[set.kind] = entry;
      said.teamId = set.teamId;
    }
  }
  return byPlayer;
}

function* appearancesIn(boxes: readonly Box[], reading: SetReading): Generator<Appearance> {
  for (const { game, sets } of boxes) {
    const covered = sets.some(({ kind }) => kind === 'stats');
    for (const [player, said] of saidByPlayer(sets, reading)) {
      const row = appearance(game.id, player, said, covered);
      if (row) yield row;
    }
  }
}

function isFull(sport: Sport, { sets }: Box): boolean {
  return FULL_BOX[sport].every((kind) => sets.filter((set) => set.kind === kind).length === 2);
}

/** Should a team have two games on one day, its rows belong to the one that was played. */
function likeliestFirst(a: BoxGame, b: BoxGame): number {
  const rank = ({ ending }: BoxGame) => ['final', null, 'postponed'].indexOf(ending);
  return rank(a) - rank(b) || compareKeys(a.id, b.id);
}

async function readGamesOn({ tx, sport }: Derivation, days: ReadonlySet<string>) {
  const { id, day, homeId, awayId, ending, fullBox } = games;
  const found = await tx
    .select({ id, day, homeId, awayId, ending, fullBox })
    .from(games)
    .where(and(eq(games.sport, sport), among(games.day, days)));
  const sides = found
    .sort(likeliestFirst)
    .flatMap((game) => bothTeams(game).map((side) => ({ game, side })));
  const bySide = groupBy(sides, ({ side }) => slotKey(side));
  return (side: TeamSlot) => (bySide.get(slotKey(side)) ?? []).map(({ game }) => game);
}

/** Writes again the appearances in these teams' games, and whether each box score is full. */
export async function deriveBoxes(derivation: Derivation, slots: readonly TeamSlot[]) {
  if (!slots.length) return;
  const { tx, sport, calendar } = derivation;
  const teamDays = calendar.days(slots);
  const gamesOf = await readGamesOn(derivation, new Set(teamDays.map(({ slot }) => slot)));
  const touched = [...new Set(teamDays.flatMap(gamesOf))];
  const reading = await SetReading.open(derivation, BOX_KINDS, [
    ...slots,
    ...touched.flatMap(bothTeams),
  ]);

  const boxes = touched.map((game) => {
    const sides = bothTeams(game).filter((side) => gamesOf(side)[0] === game);
    return { game, sets: sides.flatMap((side) => reading.at(side)) };
  });
  const idsOf = (own: readonly Box[]) => own.map(({ game }) => game.id);

  await tx.delete(appearances).where(among(appearances.gameId, idsOf(boxes)));
  await copyRows(tx, appearances, appearancesIn(boxes, reading));
  const flipped = idsOf(boxes.filter((box) => isFull(sport, box) !== box.game.fullBox));
  if (flipped.length) {
    await tx
      .update(games)
      .set({ fullBox: not(games.fullBox) })
      .where(among(games.id, flipped));
  }
  await reading.close();
}
