import { randomUUID } from 'node:crypto';
import { addDays, easternDay, easternMoment, HOUR, isoMoment, MINUTE } from '@overline/core/time';
import { expect } from 'vitest';
import { eventually, type LiveServer } from './processes.ts';
import type { Site } from './site.ts';

// The production build keeps real time, so these sheets describe a game that starts tomorrow.

const now = Date.now();
export const TOMORROW = addDays(easternDay(now), 1);
const PAST_DAYS = [3, 4, 5, 6, 7, 8].map((back) => addDays(TOMORROW, -back));
const PLAYERS = ['Ada Brook', 'Cy Dunn', 'Eli Frost'];

const games = (rows: string[]) =>
  ['sport,date,time,away,home,state,away_score,home_score', ...rows, ''].join('\n');
const finals = (days: string[]) =>
  games(days.map((day) => `nba,${day},19:00,BOS,NYK,final,110,104`));

function boxScores(days: string[], pts: number) {
  const rows = days.flatMap((day) => PLAYERS.map((name) => `nba,${day},BOS,${name},G,30,${pts}`));
  return ['sport,date,team,player,position,minutes,pts', ...rows, ''].join('\n');
}

/** A higher line is a later update. */
export function odds(line: number) {
  const updated = isoMoment(now - HOUR + line * MINUTE);
  const game = `g1,${isoMoment(easternMoment(TOMORROW, '19:00'))},False,Harbor,${updated},New York Knicks,Boston Celtics`;
  return [
    'game_id,commence_time,in_play,bookmaker,last_update,home_team,away_team,market,label,description,price,point',
    ...PLAYERS.flatMap((name) =>
      ['Over', 'Under'].map((side) => `${game},player_points,${side},${name},-110,${line}`),
    ),
    '',
  ].join('\n');
}

export const SLATE = [
  finals(PAST_DAYS),
  games([`nba,${TOMORROW},19:00,BOS,NYK,,,`]),
  boxScores(PAST_DAYS, 28),
  odds(24.5),
];
export const FINAL = finals([TOMORROW]);
export const scored = (pts: number) => boxScores([TOMORROW], pts);

/** The free picks, once the list stands at this line. */
export function picksAt(server: LiveServer, line: number): Promise<any[]> {
  return eventually(async () => {
    const list = await server.get('/picks?sport=nba');
    expect(list).toMatchObject({ lockedCount: 1, picks: [{ line }, { line }] });
    return list.picks;
  });
}

/** A new user who has saved the top pick. Returns the token. */
export async function follower(site: Site, server: LiveServer) {
  const token = await site.signIn(server);
  const [{ id: pickId }] = await picksAt(server, 24.5);
  const saved = await server.call('PUT', '/saved-picks', {
    token,
    body: { id: randomUUID(), pickId },
  });
  expect(saved.status).toBe(200);
  return token;
}

export async function resultsOf(server: LiveServer, token: string) {
  const states = (items: any[]) => items.map(({ state }) => state);
  return {
    saved: states((await server.get('/saved-picks', token)).savedPicks),
    notices: states((await server.get('/notices', token)).notices),
  };
}

/** Waits until the user's pick has gone through these states, with one notice for each. */
export function settledAs(server: LiveServer, token: string, ...notices: string[]) {
  return eventually(async () =>
    expect(await resultsOf(server, token)).toEqual({ saved: notices.slice(-1), notices }),
  );
}
