import { addDays } from '@overline/core/time';
import { leagueFactory } from '../support/league.ts';
import type { TestServer } from '../support/server.ts';

let staged = 0;

/** A game of its own, some hours before the start, with one player priced at three lines. */
export async function stageGame({ db, clock }: TestServer) {
  const nba = leagueFactory(db, 'nba');
  const day = addDays('2026-01-01', 5 * ++staged);
  const start = `${day}T20:00Z`;
  const game = await nba.game('BOS@NYK', start);
  const player = await nba.player(`Dana Reyes${'s'.repeat(staged)}`);
  const lines = [
    [20, -200, 160],
    [24.5, -110, -110],
    [29.5, 180, null],
  ];
  await nba.board(game, 'pts', `${day}T12:00Z`, { [player.id]: lines });
  clock.set(`${day}T15:00Z`);

  const moveOn = (days = 1) => clock.set(`${addDays(day, days)}T20:00Z`);
  const update = (fields: object) => nba.game('BOS@NYK', start, fields);
  return {
    nba,
    day,
    game,
    player,
    moveOn,
    update,
    outcome: (line = 24.5, side = 'over') => ({
      gameId: game.id,
      subjectId: player.id,
      market: 'pts',
      side,
      line,
    }),
    /** Ends the game, with the player's box-score row if one is given. */
    async finish(row?: object, fields = {}) {
      await update({ score: [110, 104], ...fields });
      if (row) await nba.box(player, game, 'BOS', row);
      moveOn();
    },
  };
}
