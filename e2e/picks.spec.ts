import { getPicks, type RankedPick } from '@overline/core/api/picks';
import { MARKETS } from '@overline/core/markets';
import { marketGroups } from '@overline/core/picks/filters';
import { WINDOWS } from '@overline/core/samples/sample';
import { SPORTS } from '@overline/core/sports';
import { HOUR } from '@overline/core/time';
import type { Locator, Page } from '@playwright/test';
import { cardsOn, expectCards, oddsText, rateText, scrollList } from './support/cards.ts';
import { expect, expectAccessible, privateTest, test } from './support/test.ts';

/** Tall enough that all 25 cards are drawn. */
const WHOLE_LIST = { width: 390, height: 6000 };

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
const groupChip = (page: Page, group: string) => button(page, new RegExp(`^${group}$`, 'i'));
const sampleButton = (card: Locator) => button(card, /(Last \d+|Season)$/);
const openChart = (card: Locator) => card.getByRole('button').first().click();

async function expectChartOf(page: Page, pick: RankedPick, chosen = 'L10') {
  const labels = { l5: 'L5', l10: 'L10', l20: 'L20', season: 'Season' };
  for (const window of WINDOWS) {
    const name = `${rateText(pick, window)} ${labels[window]}`;
    const tile = page.getByRole('radio', { name, exact: true });
    await expect(tile).toBeChecked({ checked: labels[window] === chosen });
  }
}

test('acceptance 1: a birth year that makes 17 blocks the app', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Birth year').fill(String(new Date().getUTCFullYear() - 17));
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('Overline is for adults')).toBeVisible();

  await page.goto('/track-record');
  await expect(page.getByText('Overline is for adults')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a visitor reads two picks, and a filter that leaves none leads to the Paywall', async ({
  page,
  open,
  api,
}) => {
  const { picks, monthRecord } = await api.call(getPicks, { query: { sport: 'nba' } });
  await open('/', { sport: 'nba', theme: 'dark' });
  await expectCards(page, picks);
  const [pick, card] = [picks[0], cardsOn(page).first()];
  await expect(button(card, `${pick.hitCount}/${pick.sample} Last 10`)).toBeVisible();
  await expect(button(card, `${oddsText(pick.odds)} ${pick.book}`)).toBeVisible();
  await expect(button(page, /^Track record/)).toContainText(
    `${monthRecord.hits}–${monthRecord.misses}`,
  );
  await expectAccessible(page);

  await button(card, `${Math.round(pick.marketChance! * 100)}% Market chance`).click();
  await expect(page.getByText(/it is history, not the chance/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  const taken = picks.map(({ market }) => MARKETS[market].group);
  await groupChip(
    page,
    marketGroups('nba').find((group) => !taken.includes(group))!,
  ).click();
  await expect(page.getByText('No free picks match')).toBeVisible();
  await button(page, 'Unlock all picks').click();
  await expect(page).toHaveURL(/\/paywall\?reason=picks/);
  await page.goBack();
  await button(page, 'Clear filters').click();
  await expectCards(page, picks);
});

test('acceptance 7: a basketball plan opens every basketball pick and no more football', async ({
  page,
  open,
  api,
}) => {
  const user = await open('/', { as: 'nba_monthly', sport: 'nfl' });
  await expect(page.getByText('23 more picks today')).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(2);

  await page.getByRole('tab', { name: 'Basketball' }).click();
  const { picks } = await api.call(getPicks, { query: { sport: 'nba' } }, user);
  await expectCards(page, picks);
  await page.setViewportSize(WHOLE_LIST);
  await expect(cardsOn(page)).toHaveCount(25);
  await expect(button(page, 'Unlock all picks')).toHaveCount(0);
});

test('a subscriber changes one card’s sample, saves it and filters the list', async ({
  page,
  open,
  api,
}) => {
  const user = await open('/', { as: 'all_monthly', sport: 'nba' });
  const { picks } = await api.call(getPicks, { query: { sport: 'nba' } }, user);
  const [first] = picks;
  await button(cardsOn(page).first(), /^Save/).click();
  await sampleButton(cardsOn(page).first()).click();
  await expect(page.getByRole('radio')).toContainText(
    WINDOWS.map((window) => rateText(first, window)),
  );
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Last 20' }).click();

  // The card's view is handed to other picks on the way down, and its choices must not go with it.
  const changed = cardsOn(page).filter({ hasText: 'Last 20' });
  await expect(changed).toContainText(rateText(first, 'l20'));
  await scrollList(page, 3000);
  await expect(changed).toHaveCount(0);
  await scrollList(page, -3000);
  await expect(changed).toHaveAccessibleName(first.name);
  await expect(button(changed, /^Save/)).toHaveAttribute('aria-pressed', 'true');
  await expectCards(page, picks);

  const unders = picks.filter(({ side }) => side === 'under');
  const { game, market } = unders.at(-1)!;
  const inGame = unders.filter(({ gameId }) => gameId === game.id);
  const matchup = `${game.awayId.slice(4)} @ ${game.homeId.slice(4)}`.toUpperCase();
  await button(page, 'Filters').click();
  await page.getByRole('tab', { name: 'Under' }).click();
  await expect(button(page, `Show ${unders.length} picks`)).toBeVisible();
  await button(page, matchup).click();
  await expectAccessible(page);
  await button(page, new RegExp(`^Show ${inGame.length} pick`)).click();
  await expectCards(page, inGame);

  await button(page, `Clear ${matchup}`).click();
  await expectCards(page, unders);
  const inGroup = (group: string) => unders.filter((pick) => MARKETS[pick.market].group === group);
  await groupChip(page, MARKETS[market].group).click();
  await expectCards(page, inGroup(MARKETS[market].group));

  const empty = marketGroups('nba').find((group) => !inGroup(group).length)!;
  await groupChip(page, empty).click();
  await expect(page.getByText('No picks match')).toBeVisible();
  await button(page, 'See all props').click();
  await expect(page).toHaveURL(`/props?side=under&group=${empty}`);
  await expect(cardsOn(page).first()).toContainText('Under');
});

test('a player card and a team card open charts with the same figures in every window', async ({
  page,
  open,
  api,
}) => {
  const user = await api.newUser('all_monthly');
  const lists = await Promise.all(
    SPORTS.map((sport) => api.call(getPicks, { query: { sport } }, user)),
  );
  const { picks } = lists.find((list) => list.picks.some(({ player }) => !player))!;
  await open('/', { as: user, sport: picks[0].game.sport });

  for (const pick of [picks.find(({ player }) => player)!, picks.find(({ player }) => !player)!]) {
    await groupChip(page, MARKETS[pick.market].group).click();
    const card = page
      .getByRole('article', { name: pick.name })
      .filter({ has: button(page, `${oddsText(pick.odds)} ${pick.book}`) });
    await sampleButton(card).click();
    await page.getByRole('radio', { name: 'Last 5' }).click();
    await openChart(card);
    await expect(page).toHaveURL(pick.player ? /\/player\// : /\/game\//);
    await expectChartOf(page, pick, 'L5');
    await button(page, 'Back').click();
  }
});

test('acceptance 10: offline, Home shows the cached picks and when, and nothing can be bought', async ({
  page,
  context,
  open,
  api,
}) => {
  const { picks } = await api.call(getPicks, { query: { sport: 'nba' } });
  const chartFetched = page.waitForResponse(
    new RegExp(`/${picks[0].player?.id ?? picks[0].gameId}`),
  );
  await open('/', { as: 'free', sport: 'nba' });
  await (await chartFetched).finished();
  await context.setOffline(true);

  await expect(page.getByText(/Offline · Last updated .+ ET/)).toBeVisible();
  await expectCards(page, picks);
  await sampleButton(cardsOn(page).first()).click();
  await page.getByRole('radio', { name: 'Season' }).click();
  await openChart(cardsOn(page).first());
  await expectChartOf(page, picks[0], 'Season');
  await button(page, 'Back').click();
  await button(page, 'Unlock all picks').click();
  await expect(button(page, /free trial|^Subscribe/)).toBeDisabled();

  // A browser needs the network to load the app itself, so for a later launch only the API is cut.
  await context.route(/\/picks\?/, (route) => route.abort('internetdisconnected'));
  // A page reads 1970 while Playwright installs its clock, and would stamp the cache with that.
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.clock.setSystemTime(Date.now() + HOUR);
  await page.goto('/');
  await expect(page.getByText(/Last updated .+ ET/)).toBeVisible();
  await expectCards(page, picks);
});

privateTest(
  'a pick keeps its place once played, with its result and its own figures',
  async ({ page, open, api }) => {
    const user = await api.newUser('nfl_monthly');
    const read = () => api.call(getPicks, { query: { sport: 'nfl' } }, user);
    const { picks, nextGameAt } = await read();
    const place = picks.findIndex(({ game, player }) => player && game.startAt === nextGameAt);
    const before = picks[place];
    await api.advance({ gameId: before.gameId });
    const after = (await read()).picks[place];
    await page.setViewportSize(WHOLE_LIST);
    await open('/', { as: user, sport: 'nfl' });

    const card = cardsOn(page).nth(place);
    await expect(card).toHaveAccessibleName(before.name);
    await expect(card.getByText(new RegExp(`^${after.state}$`, 'i'))).toBeVisible();
    await expect(card).toContainText(`${after.game.awayScore}–${after.game.homeScore}`);
    await expect(button(card, /^Save/)).toHaveCount(0);
    await openChart(card);
    await expectChartOf(page, before);
  },
);
