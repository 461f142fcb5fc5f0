import { getGame, getGames } from '@overline/core/api/games';
import { teamById } from '@overline/core/teams/teams';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, privateTest, test } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const back = (page: Page) => button(page, /^Back$/).click();
const expectHeading = (page: Page, name: string | RegExp) =>
  expect(page.getByRole('heading', { name })).toBeVisible();

test('the date strip and the calendar travel through the season', async ({ page, open }) => {
  await open('/games');
  await expectHeading(page, 'Sunday, November 16');
  await expect(button(page, / at .* PM ET · .* O\/U /).first()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Tuesday, November 18, no games').click();
  await expectHeading(page, 'No games on this day');
  await button(page, 'Previous games: Nov 17').click();
  await button(page, 'Wednesday, November 19, no games').click();
  await button(page, 'Next games: Nov 20').click();
  await expectHeading(page, 'Thursday, November 20');

  await button(page, 'Choose a day').click();
  for (const step of ['Previous', 'Previous', 'Previous', 'Next']) {
    await button(page, `${step} month`).click();
  }
  await expect(page.getByText('September 2025')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sunday, September 7').click();
  await expect(button(page, 'Monday, September 8')).toBeInViewport();
  await page.reload();
  await expectHeading(page, 'Sunday, September 7');
  await expect(button(page, 'Sunday, September 7')).toBeInViewport();
  await expect(button(page, /Final · \w+ covered .* · (Over|Under) /).first()).toBeVisible();

  await button(page, 'Choose a day').click();
  await button(page, /^Today$/).click();
  await button(page, 'Thursday, November 13').click();
  await page.getByRole('tab', { name: 'Basketball' }).click();
  await expectHeading(page, 'Sunday, November 16');
  await button(page, 'Friday, November 14').click();
  await expect(button(page, /Postponed$/)).toBeVisible();
});

test('Game shows both teams, and leads to their players and past games', async ({
  page,
  open,
  api,
}) => {
  const { games } = await api.call(getGames, { query: { sport: 'nba' } });
  const answers = await Promise.all(games.map(({ id }) => api.call(getGame, { params: { id } })));
  const { game, away, home, meetings } = answers.find(
    (answer) => answer.meetings.length && answer.away.injuries.length,
  )!;
  const [visitors, hosts] = [teamById(game.awayId), teamById(game.homeId)];
  await open('/games', { sport: 'nba', theme: 'dark' });
  await button(page, hosts.name).click();

  await expectHeading(page, new RegExp(`${visitors.name} .* at ${hosts.name}`));
  await expect(page.getByText(`${hosts.abbr} moneyline`)).toBeInViewport();
  const facing = (split: 'pointsByPeriod' | 'pointsByType') =>
    [away, home]
      .map((side) => `${teamById(side.teamId).label} ${side[split]!.parts[0]!.points.toFixed(1)}`)
      .join(', ');
  await expect(
    page.getByRole('img', { name: `First half: ${facing('pointsByPeriod')}` }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: `Twos: ${facing('pointsByType')}` })).toBeVisible();
  await expectAccessible(page);

  const lastFive = button(page, new RegExp(`^${hosts.label} · (Win|Loss)`));
  await expect(lastFive).toHaveCount(5);
  await page.getByRole('tablist', { name: 'Players of' }).getByText(hosts.nickname).click();
  const [priced, injured] = [home.players[0]!, away.injuries[0]!.player];
  const links = [
    [lastFive.last(), `/game/${home.games[0]!.gameId}`],
    [button(page, injured.name).first(), `/player/${injured.id}`],
    [
      button(page, new RegExp(`${priced.name}.*${priced.lines[0]!.line} PTS`)),
      `/player/${priced.id}`,
    ],
    [button(page, / \d+ at .* \d+ · /).first(), `/game/${meetings[0]!.id}`],
  ] as const;
  for (const [link, address] of links) {
    await link.click();
    await expect(page).toHaveURL(address);
    await back(page);
  }

  // The chart stays below the matchup when it puts its market in the address.
  const total = page.getByRole('tab', { name: 'Game total' });
  await total.click();
  await expect(page).toHaveURL(/market=total/);
  await expect(total).toBeInViewport();
});

privateTest(
  'a late game is listed on its Eastern day in any time zone',
  async ({ page, open, api, browser, site }) => {
    await api.load(`
    game_id,commence_time,in_play,bookmaker,last_update,home_team,away_team,market,label,description,price,point
    late,2027-01-08T03:30:00Z,FALSE,Harbor,2025-11-16T15:00:00Z,Los Angeles Lakers,Washington Wizards,totals,Over,,-110,233.5`);
    await open('/games?date=2027-01-07', { sport: 'nba' });
    await expect(button(page, 'Los Angeles Lakers')).toContainText('10:30 PM ET');

    for (const timezoneId of ['UTC', 'Pacific/Kiritimati']) {
      const storageState = await page.context().storageState();
      const abroad = await browser.newPage({ timezoneId, storageState });
      await abroad.goto(`${site.appUrl}/games?date=2027-01-08`);
      await button(abroad, 'Previous games: Jan 7').click();
      await expectHeading(abroad, 'Thursday, January 7');
      await expect(button(abroad, 'Los Angeles Lakers')).toContainText('10:30 PM ET');
      await abroad.close();
    }
  },
);
