import { fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { NOW, renderApp } from './support/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));
const tick = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;

const player = {
  id: 'nba-ann',
  sport: 'nba',
  name: 'Ann Pell',
  teamId: 'nba-bos',
  position: 'G',
  status: 'Q',
};
const answer = {
  ...{ updatedAt: NOW, player, season: 2027, teammates: [], matchup: null },
  injury: {
    player,
    designation: 'doubtful',
    note: 'Knee',
    day: '2027-01-06',
    dated: true,
    replacement: null,
  },
  nextGame: {
    ...{ id: 'nba-2027-01-07-bos-nyk', sport: 'nba', day: '2027-01-07', state: 'scheduled' },
    ...{ startAt: '2027-01-08T00:30:00.000Z', timeKnown: true, neutral: false },
    ...{ homeId: 'nba-nyk', awayId: 'nba-bos', homeScore: null, awayScore: null },
  },
  games: [30, 20, 25].map((pts, index) => ({
    ...{ gameId: `nba-${index}`, day: `2027-01-0${5 - index}`, season: 2027, venue: 'home' },
    ...{ teamId: 'nba-bos', opponentId: 'nba-mia', teamScore: 99, opponentScore: 90 },
    ...{ usage: 30, stats: { pts } },
  })),
  offers: [
    {
      ...{ market: 'pts', mainLine: 24.5, oddsUpdatedAt: NOW },
      lines: [
        { line: 24.5, side: 'over', prices: [{ book: 'Harbor', odds: -108 }], marketChance: null },
      ],
      movement: [
        { at: '2027-01-07T12:00:00.000Z', line: 23.5 },
        { at: NOW, line: 24.5 },
      ],
    },
  ],
};
const responses = { 'GET /players/nba-ann/games': answer };

test('a step moves the line with a tick, and Save offers the nearest line', async () => {
  await renderApp('/player/nba-ann', { responses });
  await screen.findByText('Save Over 24.5 · −108 Harbor');
  expect(screen.getByText('Doubtful · Knee')).toBeOnTheScreen();
  expect(screen.getByText('Opened 23.5 · now 24.5')).toBeOnTheScreen();
  expect(screen.getByText(/break-even chance 52% · Odds updated 1:00 PM ET/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Raise the line'));
  expect(tick).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('hit-rate')).toHaveTextContent('1/2 50%');
  await screen.findByLabelText('Jan 3 vs MIA: 25, Push');

  fireEvent.press(screen.getByText('No book offers 25 · Use 24.5 at −108'));
  expect(screen.getByTestId('hit-rate')).toHaveTextContent('2/3 67%');
  await screen.findByLabelText('Jan 3 vs MIA: 25, Above the line, Hit');
});

test('once the game has started, lines from before it cannot be saved', async () => {
  await renderApp('/player/nba-ann?venue=away', { responses, now: '2027-01-08T01:00:00.000Z' });
  await screen.findByText('Line unavailable · The game has started');
  expect(screen.queryByText('Lines on offer')).toBeNull();
  expect(screen.getByTestId('hit-rate')).toHaveTextContent('No games');

  fireEvent.press(screen.getByText('Show recent games'));
  expect(screen.getByTestId('hit-rate')).toHaveTextContent('1/2 50%');
  await screen.findByLabelText('Jan 3 vs MIA: 25, Push');
});
