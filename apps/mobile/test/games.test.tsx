import { fireEvent, screen } from '@testing-library/react-native';
import { aDay, aGame, anInjury, aReceiver, aSide } from './support/games';
import { NOW, renderApp } from './support/render-app';

const final = (awayScore: number, homeScore: number) =>
  aGame({ state: 'final', startAt: '2027-01-07T06:00:00.000Z', awayScore, homeScore });

async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('a game’s card follows the clock, even from an old answer', async () => {
  const games = [
    aGame({ homeSpread: 2.5, neutral: true }),
    aGame({ startAt: '2027-01-07T17:00:00.000Z', homeSpread: 0, total: null }),
    aGame({ startAt: '2027-01-07T13:00:00.000Z', homeSpread: null, total: null }),
    aGame({ state: 'postponed' }),
  ];
  await renderApp('/games', { responses: { 'GET /games': aDay(games) } });

  await expectTexts('10:30 PM ET', 'GB −2.5 · O/U 47', 'Neutral site');
  await expectTexts('In play', 'Pick’em', 'Awaiting result', 'Line unavailable', 'Postponed');
  expect(screen.queryByText(/DAL −3/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Thursday, January 7' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Wednesday, January 6, no games' })).toBeOnTheScreen();
});

test('a final card says who covered and how the total went, with pushes and ties', async () => {
  const games = [final(10, 20), final(40, 40), final(22, 25)];
  await renderApp('/games', { responses: { 'GET /games': aDay(games) } });

  await expectTexts(
    'DAL covered −3 · Under 47',
    'GB covered +3 · Over 47',
    'Push at DAL −3 · Total push at 47',
  );
});

test('Game labels last season’s averages, and never shows what is missing as zero', async () => {
  const parts = [
    { part: 'first_half', points: 13.25 },
    { part: 'second_half', points: 10 },
    { part: 'overtime', points: 0.5 },
  ] as const;
  const answer = {
    ...{ updatedAt: NOW, game: aGame(), meetings: [] },
    averages: { season: 2025, lastSeason: true },
    away: aSide('nfl-gb', {
      pointsByPeriod: { games: 4, parts: [...parts] },
      injuries: [anInjury()],
    }),
    home: aSide('nfl-dal'),
  };
  const { id } = answer.game;
  await renderApp(`/game/${id}`, { responses: { [`GET /games/${id}`]: answer } });

  await expectTexts('GB · 4 games', 'DAL · Not available', 'Doubtful · Right wrist; bursitis');
  expect(screen.getAllByText('Per game, last season (2025)')).toHaveLength(2);
  expect(screen.getByLabelText('Overtime: Green Bay 0.5, Dallas Not available')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test('Defense lists a team without data as not available, and a ranked one opens', async () => {
  const dallas = {
    ...{ rank: 1, avgAllowed: 112.44, games: 3, nextGame: aGame() },
    team: { id: 'nfl-dal', name: 'Dallas Cowboys', abbr: 'DAL' },
    facing: [aReceiver('Theo Marsh')],
  };
  const answer = { updatedAt: NOW, season: 2026, lastSeason: false, ranks: [dallas] };
  await renderApp('/research?page=defense&position=WR', { responses: { 'GET /defense': answer } });

  await expectTexts('Allowed to receivers', 'Rank 1 allows the least', 'Buffalo');
  expect(screen.getAllByText('Not available')).not.toHaveLength(0);
  fireEvent.press(screen.getByText('112.4'));
  await expectTexts('GB @ DAL', 'Theo Marsh');
});

test('Injuries gives the status, note, date and replacement in Spanish', async () => {
  const injuries = [anInjury({ replacement: aReceiver('Theo Marsh') })];
  await renderApp('/research?page=injuries', {
    responses: { 'GET /injuries': { updatedAt: NOW, teams: [{ teamId: 'nfl-gb', injuries }] } },
    preferences: { locale: 'es' },
  });

  await expectTexts('Poco probable · Bursitis en la muñeca derecha', 'Reporte: 6 ene');
  await expectTexts('Green Bay Packers', 'Lo reemplaza: Theo Marsh');
});

test('Trends leads out of a finished season, and shows a trend that has no line', async () => {
  const game = aGame({ sport: 'nba', awayId: 'nba-bos', homeId: 'nba-nyk' });
  const trend = {
    ...{ id: 'nba-bos-win', type: 'win', situation: 'all', teamId: 'nba-bos', game, games: [] },
    ...{ gameId: game.id, wins: 6, losses: 2, market: 'moneyline', side: 'yes' },
    ...{ line: null, odds: null, book: null, text: { en: 'Boston has won 6 of 8', es: '' } },
  };
  const answer = ({ query }: any) => {
    const seasonOver = query.sport === 'nfl';
    return { updatedAt: NOW, lockedCount: 0, seasonOver, trends: seasonOver ? [] : [trend] };
  };
  await renderApp('/trends', { responses: { 'GET /trends': answer } });

  await expectTexts('The season is over');
  fireEvent.press(screen.getByText('Switch to basketball'));
  await expectTexts('Boston has won 6 of 8', '6–2', '75%', 'Line unavailable');
});
