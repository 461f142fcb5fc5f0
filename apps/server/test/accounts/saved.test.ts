import { randomUUID } from 'node:crypto';
import { getFavorites, getSavedPicks } from '@overline/core/api/saved';
import { addDays } from '@overline/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { raiseVersion } from '../../src/database/data-version.ts';
import { players } from '../../src/database/schema/league.ts';
import { Grants } from '../../src/entitlements/grants.ts';
import { leagueFactory } from '../support/league.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { statusesOf, testUser } from '../support/users.ts';
import { stageGame } from './slate.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

async function merge(from: { id: string }, into: { id: string }) {
  await server.db.update(players).set({ mergedInto: into.id }).where(eq(players.id, from.id));
  await raiseVersion(server.db, 'nba', 'league');
}

describe('saving a pick', () => {
  it('takes the server’s best odds, and keeps them when the line is withdrawn', async () => {
    const { nba, day, game, player, outcome } = await stageGame(server);
    const user = await testUser(server);
    await nba.board(
      game,
      'pts',
      `${day}T12:00Z`,
      { [player.id]: [[24.5, 105, -125]] },
      { book: 'Summit' },
    );
    const terms = { odds: 105, book: 'Summit', state: 'pending', name: player.name };
    expect((await user.save({ ...outcome(), odds: 900, state: 'hit' })).body).toMatchObject(terms);
    expect(await user.savedPicks()).toMatchObject([{ offered: true }]);

    for (const book of ['Harbor', 'Summit'])
      await nba.board(game, 'pts', `${day}T14:00Z`, {}, { book });
    const { savedPicks } = getSavedPicks.response.parse(
      (await user.call('GET', '/saved-picks')).body,
    );
    expect(savedPicks).toMatchObject([{ ...terms, offered: false }]);
  });

  it('says why it is refused', async () => {
    const { day, outcome, update } = await stageGame(server);
    const user = await testUser(server);
    const refusal = async (what: object) => (await user.save(what)).body.code;
    expect(await refusal(outcome(25.5))).toBe('line_unavailable');
    expect(await refusal(outcome(29.5, 'under'))).toBe('line_unavailable');
    expect(await refusal(outcome(24.5, 'yes'))).toBe('line_unavailable');
    expect(await refusal({ ...outcome(), subjectId: 'nba-bos' })).toBe('line_unavailable');
    expect(await refusal({ ...outcome(), subjectId: 'nba-lal' })).toBe('not_found');
    expect(await refusal({ ...outcome(), gameId: 'nba-none' })).toBe('not_found');
    expect(await refusal({ pickId: randomUUID() })).toBe('not_found');
    server.clock.set(`${day}T20:00Z`);
    expect(await refusal(outcome())).toBe('game_started');
    await update({ ending: 'postponed' });
    expect(await refusal(outcome())).toBe('line_unavailable');
    expect(await user.savedPicks()).toEqual([]);
  });

  it('succeeds on a replay, even at the limit and after the start', async () => {
    const { outcome, moveOn } = await stageGame(server);
    const user = await testUser(server);
    const request = { id: randomUUID(), ...outcome() };
    expect(await statusesOf(10, () => user.save(request))).toEqual({ 200: 10 });
    moveOn();
    expect((await user.save(request)).body.id).toBe(request.id);
    expect((await user.save(outcome())).body.id).toBe(request.id);
    expect(await user.savedPicks()).toHaveLength(1);
  });

  it('holds a game’s total once, under either team', async () => {
    const { nba, day, game, outcome } = await stageGame(server);
    await nba.board(game, 'total', `${day}T12:00Z`, { game: [[210.5, -110, -110]] });
    const user = await testUser(server, 'all_monthly');
    const save = (index: number) =>
      user.save({
        ...outcome(210.5),
        market: 'total',
        subjectId: index % 2 ? game.homeId : game.awayId,
      });
    expect(await statusesOf(6, save)).toEqual({ 200: 6 });
    expect(await user.savedPicks()).toHaveLength(1);
  });

  it('leaves a free user one of 50 simultaneous saves, until that one is deleted', async () => {
    const { nba, day, game, player, outcome } = await stageGame(server);
    const lines = Array.from({ length: 51 }, (_, index) => [index + 0.5, -110, -110]);
    await nba.board(game, 'pts', `${day}T13:00Z`, { [player.id]: lines });
    const user = await testUser(server);
    expect(await statusesOf(50, (index) => user.save(outcome(index + 0.5)))).toEqual({
      200: 1,
      403: 49,
    });
    const kept = await user.savedPicks();
    expect(kept).toHaveLength(1);
    expect(await statusesOf(2, () => user.call('DELETE', `/saved-picks/${kept[0].id}`))).toEqual({
      200: 2,
    });
    expect((await user.save(outcome(50.5))).status).toBe(200);
  });

  it('counts only uncovered sports, and keeps what was saved before a downgrade', async () => {
    const { day, outcome } = await stageGame(server);
    const nfl = leagueFactory(server.db, 'nfl');
    const game = await nfl.game('DET@CHI', `${day}T21:00Z`);
    await nfl.board(game, 'moneyline', `${day}T12:00Z`, {
      'nfl-det': [[0, -150, null]],
      'nfl-chi': [[0, 130, null]],
    });
    const win = (subjectId: string) => ({
      gameId: game.id,
      subjectId,
      market: 'moneyline',
      side: 'yes',
      line: 0,
    });
    const user = await testUser(server, 'nba_monthly');
    const statuses = [];
    for (const what of [outcome(20), outcome(), win('nfl-det'), win('nfl-chi'), outcome(29.5)]) {
      statuses.push((await user.save(what)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 403, 200]);

    await server.app.get(Grants).give(user.email, 'nba_monthly', 0);
    expect((await user.save(outcome(20, 'under'))).body.code).toBe('limit_reached');
    expect((await user.savedPicks()).map(({ line }) => line)).toEqual([29.5, 0, 24.5, 20]);
  });
});

describe('favorites', () => {
  it('show the next game and the last', async () => {
    const { nba, day, game, player } = await stageGame(server);
    await nba.history(player, 'BOS@MIA', addDays(day, -1), [
      { played: false },
      { pts: 31 },
      { pts: 12 },
    ]);
    const user = await testUser(server);
    const { body } = await user.star(player.id);
    expect(body).toMatchObject({ nextGame: { id: game.id }, lastGame: { stats: { pts: 31 } } });
    expect(
      getFavorites.response.parse((await user.call('GET', '/favorites')).body).favorites,
    ).toEqual([body]);
    expect((await user.star('nba-nobody')).status).toBe(404);
  });

  it('stop at three for a free user, however fast they come', async () => {
    const nfl = leagueFactory(server.db, 'nfl');
    const squad = await Promise.all(
      [...'abcdefgh'].map((letter) => nfl.player(`Sam Ort${letter}`)),
    );
    const user = await testUser(server, 'nba_monthly');
    expect(await statusesOf(8, (index) => user.star(squad[index].id))).toEqual({ 200: 3, 403: 5 });
    const [{ playerId }] = await user.favorites();
    expect((await user.star(playerId)).status).toBe(200);
    await user.call('DELETE', `/favorites/${playerId}`);
    expect(await user.favorites()).toHaveLength(2);
  });
});

it('follows a player who proves to be another', async () => {
  const { nba, player, outcome } = await stageGame(server);
  const proper = await nba.player('Daniela Reyes');
  const user = await testUser(server);
  const saved = (await user.save(outcome())).body;
  await user.star(player.id);
  await user.star(proper.id);
  await merge(player, proper);

  expect((await user.save({ ...outcome(), subjectId: proper.id })).body).toMatchObject({
    id: saved.id,
    name: proper.name,
  });
  expect(await user.favorites()).toMatchObject([{ playerId: proper.id }]);
  await user.call('DELETE', `/favorites/${proper.id}`);
  expect(await user.favorites()).toEqual([]);
});
