import { compareKeys, groupBy } from '@overline/core/collections';
import type { Game } from '@overline/core/league/game';
import type { Player } from '@overline/core/league/player';
import type { Stats } from '@overline/core/markets';
import type { Sport } from '@overline/core/sports';
import { and, eq, not } from 'drizzle-orm';
import { appearances, games } from '../../database/schema/league.ts';
import { overlay } from '../merge.ts';
import { BOX_KINDS, type Entry, type SetKind } from '../records.ts';
import { among, copyRows } from './bulk.ts';
import { SetReading, type Derivation } from './set-reading.ts';
import { bothTeams, slotKey, type TeamSlot } from './write.ts';

type Appearance = typeof appearances.$inferInsert;
type TeamBox = Partial<Record<SetKind, Map<Player, Entry>>>;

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
function teamRows(gameId: string, teamId: string, box: TeamBox, covered: boolean): Appearance[] {
  const players = new Set(BOX_KINDS.flatMap((kind) => [...(box[kind]?.keys() ?? [])]));
  return [...players].flatMap((player) => {
    const [typed, stats, snaps] = [
      box.typed?.get(player),
      box.stats?.get(player),
      box.snaps?.get(player),
    ];
    const played = typed?.played ?? stats?.played ?? snaps?.played;
    if (played === undefined) return [];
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
  });
}

/** Should a team have two games on one day, its rows belong to the one that was played. */
function likeliestFirst(a: Game, b: Game): number {
  const rank = ({ ending }: Game) => ['final', null, 'postponed'].indexOf(ending);
  return rank(a) - rank(b) || compareKeys(a.id, b.id);
}

async function readGamesOn({ tx, sport }: Derivation, days: ReadonlySet<string>) {
  const found = await tx
    .select()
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

  const flipped: string[] = [];
  const rows = touched.flatMap((game) => {
    const sides = bothTeams(game).map((side) => {
      const matched = reading.at(side).map((set) => [set.kind, reading.match(set)] as const);
      const box: TeamBox = gamesOf(side)[0] === game ? Object.fromEntries(matched) : {};
      return { teamId: side.teamId, box };
    });
    const isFull = sides.every(({ box }) => FULL_BOX[sport].every((kind) => box[kind]));
    if (isFull !== game.fullBox) flipped.push(game.id);
    const covered = sides.some(({ box }) => box.stats);
    return sides.flatMap(({ teamId, box }) => teamRows(game.id, teamId, box, covered));
  });

  await tx.delete(appearances).where(
    among(
      appearances.gameId,
      touched.map(({ id }) => id),
    ),
  );
  await copyRows(tx, appearances, rows);
  if (flipped.length) {
    await tx
      .update(games)
      .set({ fullBox: not(games.fullBox) })
      .where(among(games.id, flipped));
  }
  await reading.close();
}
