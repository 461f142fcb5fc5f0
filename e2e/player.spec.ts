import { getPicks } from '@overline/core/api/picks';
import { getPlayer, searchPlayers } from '@overline/core/api/players';
import { shortName } from '@overline/core/names';
import type { Locator, Page } from '@playwright/test';
import { PrivateApi, type Api } from './support/api.ts';
import { startSite, type Site } from './support/servers.ts';
import { expect, expectAccessible, privateTest, test } from './support/test.ts';

function chartOn(page: Page) {
  const named = (role: 'button' | 'tab' | 'radio') => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  return {
    button: named('button'),
    tab: named('tab'),
    radio: named('radio'),
    rate: page.getByTestId('hit-rate'),
    line: page.getByRole('textbox', { name: 'Line' }),
    handle: page.getByTestId('line-handle'),
    bars: page.getByRole('group', { name: 'Games in the chart' }).getByRole('button'),
    /** All bars of a colour are one path, in which each begins with a move. */
    drawn: (standing: string) =>
      page.getByTestId(`bars-${standing}`).evaluate((path) => ({
        bars: path.getAttribute('d')!.split('M').length - 1,
        color: path.getAttribute('fill'),
      })),
  };
}

async function swipeUp(page: Page, from: Locator, distance: number) {
  const box = (await from.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height - 10];
  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let moved = 10; moved <= distance; moved += 10) {
    await device.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y - moved }],
    });
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function topScorer(api: Api) {
  const { players } = await api.call(searchPlayers, { query: { sport: 'nba' } });
  const data = await api.call(getPlayer, { params: { id: players[0].id } });
  const offer = data.offers.find(({ market }) => market === 'pts')!;
  return { ...data, offer, main: offer.mainLine!, path: `/player/${data.player.id}` };
}

async function loadThreeGames(api: PrivateApi) {
  await api.load(
    `sport,date,away,home,away_score,home_score
       nba,2023-01-02,NYK,BOS,99,110
       nba,2023-01-04,BOS,MIA,101,104
       nba,2023-01-06,CHI,BOS,95,97`,
    `sport,date,team,player,pts,minutes
       nba,2023-01-02,BOS,Quill Zander,30,36
       nba,2023-01-04,BOS,Quill Zander,20,31
       nba,2023-01-06,BOS,Quill Zander,25,33`,
  );
  const { players } = await api.call(searchPlayers, {
    query: { sport: 'nba', q: 'quill zander' },
  });
  return `/player/${players[0].id}`;
}

const scorerTest = privateTest.extend<object, { scorer: { site: Site; path: string } }>({
  scorer: [
    async ({}, use) => {
      const site = await startSite();
      try {
        await use({ site, path: await loadThreeGames(new PrivateApi(site.apiUrl)) });
      } finally {
        await site.stop();
      }
    },
    { scope: 'worker' },
  ],
  site: ({ scorer }, use) => use(scorer.site),
});

scorerTest.describe('games of 30, 20 and 25 points', () => {
  // One worker takes all of these, so they share one server.
  scorerTest.describe.configure({ mode: 'default' });
  scorerTest.beforeEach(({ open, scorer }) => open(scorer.path, { theme: 'light' }));

  scorerTest('acceptance 4: against 24.5 they are two green bars and a red', async ({ page }) => {
    const { line, rate, drawn } = chartOn(page);
    await line.fill('24.5');
    await expect(rate).toHaveText('2/3 67%');
    expect(await drawn('above')).toEqual({ bars: 2, color: '#177901' });
    expect(await drawn('below')).toEqual({ bars: 1, color: '#cc0000' });
  });

  scorerTest('acceptance 5: a game equal to the line is a push, left out', async ({ page }) => {
    const { line, rate, bars } = chartOn(page);
    await line.fill('20');
    await expect(rate).toHaveText('2/2 100%');
    await expect(page.getByText('PUSH', { exact: true })).toBeVisible();
    await expect(page.getByText('Average 25.0 · Median 25 · 1 push')).toBeVisible();
    await expect(bars.nth(1)).toHaveAccessibleName(/@ MIA: 20, Push$/);
  });

  scorerTest('acceptance 6: the home filter charts only home games', async ({ page }) => {
    const { tab, bars } = chartOn(page);
    await tab('Home').click();
    await expect(bars).toHaveCount(2);
    await expect(bars.first()).toHaveAccessibleName(/vs NYK: 30/);
    await expect(bars.last()).toHaveAccessibleName(/vs CHI: 25/);
  });

  scorerTest('a missing line and a missing stat each say so', async ({ page }) => {
    const { line, tab, rate } = chartOn(page);
    await expect(line).toHaveValue('25');
    await expect(page.getByText(/^Line unavailable/)).toBeVisible();
    await tab('Rebounds').click();
    await expect(rate).toHaveText('No games');
    await expect(page.getByText('This stat isn’t available for these games.')).toBeVisible();
  });
});

test('the line moves by every control, and Save follows it', async ({ page, open, api }) => {
  const { path, main } = await topScorer(api);
  await open(path, { as: 'free' });
  const { button, tab, line, handle, bars } = chartOn(page);
  const value = async () => Number(await line.inputValue());
  const backToBook = async () => {
    await button(`Back to the book’s line, ${main}`).click();
    await expect(line).toHaveValue(`${main}`);
  };

  await button('Raise the line').click();
  await expect(handle).toHaveText(`${main + 0.5}`);
  await button('Lower the line').click();
  await expect(line).toHaveValue(`${main}`);
  await line.fill('14,5');
  await expect(handle).toHaveText('14.5');
  await line.blur();
  await line.fill('lots');
  await expect(page.getByText('Type a line from 0 to 999.5.')).toBeVisible();
  await line.blur();
  await expect(line).toHaveValue('14.5');
  await backToBook();

  await page.getByRole('slider').click({ position: { x: 12, y: 10 } });
  await expect.poll(value).toBeLessThan(main);
  const low = await value();
  const top = (await tab('Points').boundingBox())!.y;
  await swipeUp(page, handle, 50);
  await expect.poll(value).toBeGreaterThan(low);
  expect((await tab('Points').boundingBox())!.y).toBe(top);
  await backToBook();
  await swipeUp(page, bars.first(), 80);
  await expect.poll(async () => (await tab('Points').boundingBox())!.y).toBeLessThan(top);
  expect(await value()).toBe(main);

  const offered = page.getByRole('radiogroup', { name: 'Lines on offer' }).getByRole('radio');
  await offered.last().click();
  await expect(offered.last()).toBeChecked();
  expect(await value()).toBeGreaterThan(main);
  await expect(page.getByRole('heading', { name: `Prices at ${await value()}` })).toBeVisible();

  await tab('Under').click();
  await line.fill('90');
  await button(/^No book offers 90 · Use /).click();
  const nearest = await value();
  await button(new RegExp(`^Save Under ${nearest} · `)).click();
  await expect(button(`Saved: Under ${nearest}`)).toBeVisible();
  await page.reload();
  await button('Favorite').click();
  await expect(button('Favorite')).toHaveAttribute('aria-pressed', 'true');
});

test('filters combine with no request, and a link reopens the same chart', async ({
  page,
  open,
  api,
}) => {
  const { path, games } = await topScorer(api);
  const requests: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr' && !request.url().includes('/dev/'))
      requests.push(request.url());
  });
  await open(`${path}?market=junk&line=NaN&window=l7&opponent=nfl-kc&with=nobody&min=-1`);
  const { button, tab, radio, rate, line, bars } = chartOn(page);
  await expect(bars).toHaveCount(10);
  await expect(button(/^Clear/)).toHaveCount(0);

  await tab('PTS+REB').click();
  await bars.last().click({ position: { x: 10, y: 215 } });
  const detail = page.getByRole('status').filter({ hasText: 'minutes' });
  await expect(detail).toContainText(`${games[0].stats.pts} PTS + ${games[0].stats.reb} REB`);
  await button('Earlier game').click();
  await expect(detail).toContainText(`${games[1].teamScore}–${games[1].opponentScore}`);
  await expectAccessible(page);
  await button('Close').click();

  await radio(/L5$/).click();
  await expect(bars).toHaveCount(5);
  await radio(/All$/).click();
  await expect(bars).toHaveCount(games.length);
  await tab('Away').click();
  await button('More filters').click();
  await button(/^20\+ minutes/).click();
  await expect(bars).toHaveCount(
    games.filter(({ venue, usage }) => venue === 'away' && usage! >= 20).length,
  );

  const chooseCounted = async (option: Locator) => {
    const count = Number(/(\d+) games?/.exec(await option.innerText())![1]);
    await expectAccessible(page);
    await option.click();
    await expect(bars).toHaveCount(count);
  };
  await button('More filters').click();
  await chooseCounted(button(/^With .*, [1-9]\d* games$/).first());
  await button('Opponent').click();
  await chooseCounted(page.getByRole('radiogroup', { name: 'Opponent' }).getByRole('radio').nth(2));
  await tab('Under').click();
  await line.fill('31');
  await expect(page).toHaveURL(/line=31(&|$)/);
  expect(requests).toHaveLength(1);

  const [figures, count] = [await rate.innerText(), await bars.count()];
  await page.reload();
  await expect(rate).toHaveText(figures);
  await expect(bars).toHaveCount(count);
  await expect(line).toHaveValue('31');
  for (const name of ['PTS+REB', 'Away', 'Under'])
    await expect(tab(name)).toHaveAttribute('aria-selected', 'true');

  await button('Clear 20+ minutes').click();
  await expect(button(/^Clear (vs|With) /)).toHaveCount(2);
  await button('Clear all').click();
  await expect(bars).toHaveCount(games.length);
  await expect(page).not.toHaveURL(/venue|opponent|with|min=/);
});

test('the rows under the chart lead back into it', async ({ page, open, api }) => {
  const { players } = await api.call(searchPlayers, { query: { sport: 'nba' } });
  const answers = await Promise.all(
    players.map(({ id }) => api.call(getPlayer, { params: { id } })),
  );
  const [{ player, games, matchup, mate, overs }] = answers.flatMap((answer) => {
    const mate = answer.teammates.find((one) => one.out && one.with.length && one.without.length);
    const overs = answer.offers[0]?.lines.filter(({ side }) => side === 'over') ?? [];
    return mate && overs.length > 7 ? { ...answer, mate, overs } : [];
  });
  await open(`/player/${player.id}`);
  const { button, radio, bars, rate } = chartOn(page);

  await radio(/vs \w+$/).click();
  await expect(bars).toHaveCount(
    games.filter(({ opponentId }) => opponentId === matchup!.teamId).length,
  );
  await button(`Show all ${overs.length} lines`).click();
  await expect(
    page.getByRole('radiogroup', { name: 'Lines on offer' }).getByRole('radio'),
  ).toHaveCount(overs.length);

  const absence = page.getByRole('button', { name: `Without ${shortName(mate.name)}` });
  const record = /\d+\/\d+/.exec(await absence.innerText())![0];
  await absence.click();
  await expect(bars).toHaveCount(mate.without.length);
  await expect(rate).toContainText(record);
  await expect(bars.first()).toBeInViewport();
});

test('a team’s chart has its card’s figures, and takes a negative spread', async ({
  page,
  open,
  api,
}) => {
  const user = await api.newUser('all_monthly');
  const lists = await Promise.all(
    (['nfl', 'nba'] as const).map((sport) => api.call(getPicks, { query: { sport } }, user)),
  );
  const pick = lists.flatMap(({ picks }) => picks).find(({ player }) => !player)!;
  await open(
    `/game/${pick.gameId}?team=${pick.subjectId}&market=${pick.market}&side=${pick.side}&line=${pick.line}`,
  );
  const { tab, button, rate, line, handle } = chartOn(page);
  await expect(rate).toContainText(`${pick.hitCount}/${pick.sample}`);

  await tab('Spread').click();
  await line.fill('-3,5');
  await expect(handle).toHaveText('−3.5');
  await expect(page.getByText(/Covers with a margin above \+3\.5/)).toBeVisible();
  await page
    .getByRole('tablist', { name: 'Team' })
    .getByRole('tab', { selected: false })
    .first()
    .click();
  await expect(page).not.toHaveURL(new RegExp(`team=${pick.subjectId}`));
  await tab('Moneyline').click();
  await expect(line).toBeHidden();
  await expect(button(/^Save \w+ to win/)).toBeVisible();
});
