import { getPicks, type RankedPick } from '@overline/core/api/picks';
import { addFavorite, getFavorites } from '@overline/core/api/saved';
import { teamById } from '@overline/core/teams/teams';
import { getPushes } from '@overline/dev-server/api/calls';
import type { Locator, Page } from '@playwright/test';
import {
  alert,
  bookmarks,
  button,
  card,
  devCommand,
  heading,
  playerPicks,
  save,
  savedNames,
  tab,
} from './support/saved.ts';
import { expect, expectAccessible, privateTest, test } from './support/test.ts';

const abbr = (teamId: string) => teamById(teamId).abbr;

const finalScore = ({ game }: RankedPick) =>
  `sport,date,away,home,state,away_score,home_score
   nba,${game.day},${abbr(game.awayId)},${abbr(game.homeId)},final,121,117`;

async function swipeLeft(page: Page, target: Locator) {
  const { x, y, width } = (await target.boundingBox())!;
  await page.mouse.move(x + width - 70, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 2: a free user’s second pick opens the Paywall and is not saved', async ({
  page,
  open,
  api,
}) => {
  const user = (await open('/', { as: 'free', sport: 'nba' }))!;
  const [first, second] = (await api.call(getPicks, { query: { sport: 'nba' } })).picks;

  await bookmarks(page).first().click();
  await expect.poll(() => savedNames(api, user)).toEqual([first.name]);
  await bookmarks(page).nth(1).click();

  await expect(heading(page, 'Overline Premium')).toBeVisible();
  await expect(page.getByText('The free plan holds 1 saved pick.')).toBeVisible();
  await expectAccessible(page);
  expect(await savedNames(api, user)).toEqual([first.name]);

  await card(page, first.name).filter({ hasText: 'takes your free spot' }).click();
  await expect(page.getByText('1 of 1 free pick used')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Football').click();
  await expect(heading(page, 'No football picks saved')).toBeVisible();
  await button(page, '1 pick in basketball').click();

  // The place is free at once, although the deletion could still have been undone.
  await button(page, /^Delete /).click();
  await expect(heading(page, 'No saved picks yet')).toBeVisible();
  await button(page, 'See today’s picks').click();
  await bookmarks(page).nth(1).click();
  await expect.poll(() => savedNames(api, user)).toEqual([second.name]);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('acceptance 3: a free user’s fourth favorite opens the Paywall', async ({
  page,
  open,
  api,
}) => {
  const user = await api.newUser();
  const [first, second, third, fourth] = await playerPicks(api, 'nba');
  for (const { subjectId } of [first, second, third])
    await api.call(addFavorite, { body: { playerId: subjectId } }, user);
  const favorites = async () => (await api.call(getFavorites, {}, user)).favorites;
  await open(`/player/${fourth.subjectId}`, { as: user });

  await button(page, 'Favorite').click();

  await expect(page.getByText('The free plan holds 3 favorites.')).toBeVisible();
  expect(await favorites()).toHaveLength(3);
  await card(page, `${first.name}, ${second.name}, ${third.name}`).click();
  await expect(page.getByText('3 of 3 free favorites used')).toBeVisible();
  const [{ lastGame }] = await favorites();
  await expect(card(page, first.name)).toContainText(/Next: (vs|@) \w+ · .+ ET/);
  await expect(card(page, first.name)).toContainText(
    `${lastGame!.stats.pts}PTS${lastGame!.stats.reb}REB`,
  );
  await expectAccessible(page);

  await button(page, `Remove ${first.name} from Favorites`).click();
  await button(page, 'Dismiss').last().click();
  await expect.poll(favorites).toHaveLength(2);
  await tab(page, 'Picks').click();
  await page.getByRole('group', { name: 'Favorites' }).getByText(second.name).click();
  await expect(page).toHaveURL(new RegExp(`/player/${second.subjectId}`));
});

privateTest(
  'acceptance 8: an over whose game ends above the line moves to Hit, with a notice',
  async ({ page, open, api }) => {
    const user = await api.newUser();
    const pick = (await playerPicks(api, 'nba')).find(({ side }) => side === 'over')!;
    await save(api, user, pick);
    const registered = page.waitForResponse(
      (reply) => reply.url().endsWith('/push-token') && reply.request().method() === 'PUT',
    );
    await open('/saved', { as: user, sport: 'nba' });
    await expect(heading(page, 'Pending')).toBeVisible();
    const { token } = (await registered).request().postDataJSON();
    await tab(page, 'Football').click();
    await button(page, 'Settings').click();

    await api.load(
      finalScore(pick),
      `sport,date,team,player,minutes,pts,reb,ast,fg3m
     nba,${pick.game.day},${abbr(pick.player!.teamId!)},${pick.name},40,61,25,20,12`,
    );

    await expect(alert(page, `Hit: ${pick.name}`)).toBeVisible({ timeout: 45_000 });
    await button(page, 'View').click();
    await expect(heading(page, 'Hit')).toBeVisible();
    await expect(page.getByText('1–0', { exact: true })).toBeVisible();
    await expect
      .poll(async () => (await api.call(getPushes, { query: { token } })).pushes)
      .toMatchObject([{ notice: { state: 'hit' } }]);

    // Its game is over, so only a deletion that was never sent can be undone.
    await swipeLeft(page, card(page, pick.name));
    await expect(heading(page, 'No saved picks yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(heading(page, 'Hit')).toBeVisible();
    await expectAccessible(page);
    expect(await savedNames(api, user)).toEqual([pick.name]);
    await card(page, pick.name).click();
    await expect(page).toHaveURL(new RegExp(`before=${pick.game.day}`));
    await button(page, 'Back').click();
    await swipeLeft(page, card(page, pick.name));
    await button(page, 'Dismiss').click();
    await expect.poll(() => savedNames(api, user)).toEqual([]);
  },
);

privateTest(
  'acceptance 9: a pick on a player who was out and did not play is void',
  async ({ page, open, api }) => {
    const user = await api.newUser('all_monthly');
    const [[pick], [football]] = [await playerPicks(api, 'nba'), await playerPicks(api, 'nfl')];
    await save(api, user, pick);
    await save(api, user, football);

    await api.load(
      `sport,date,team,player,status
     nba,${pick.game.day},${abbr(pick.player!.teamId!)},${pick.name},OUT`,
      finalScore(pick),
    );
    await open('/saved', { as: user, sport: 'nba' });

    await expect(heading(page, 'Void')).toBeVisible();
    await expect(card(page, pick.name)).toContainText('Did not play');

    await tab(page, 'Football').click();
    await expect(card(page, football.name)).toContainText('Not started');
    await devCommand(page, 'Play the next games');
    await expect(alert(page, football.name)).toContainText(/^(Hit|Miss|Void):/);
    await expect(heading(page, 'Pending')).toBeHidden();

    await devCommand(page, 'Free');
    await expect(page.getByText('1 of 1 free pick used')).toBeVisible();
    await devCommand(page, 'Fire a notice');
    await expect(alert(page, /^Hit: /)).toBeVisible();
  },
);

test('changes made offline survive a restart and replay in order', async ({
  page,
  context,
  open,
  api,
}) => {
  const user = await api.newUser('nba_monthly');
  const [first, second, third] = (await api.call(getPicks, { query: { sport: 'nba' } }, user))
    .picks;
  const [football] = (await api.call(getPicks, { query: { sport: 'nfl' } })).picks;
  await open('/saved', { as: user, sport: 'nfl' });
  await button(page, 'See today’s picks').click();
  await expect(bookmarks(page).first()).toHaveAccessibleName(new RegExp(football.name));
  await tab(page, 'Basketball').click();
  await expect(bookmarks(page).nth(2)).toBeVisible();

  await context.setOffline(true);
  for (const place of [0, 1, 0, 2]) await bookmarks(page).nth(place).press('Enter');
  await tab(page, 'Football').click();
  await button(page, new RegExp(`^Save ${football.name}`))
    .first()
    .click();
  await expect(alert(page, 'It will sync when you’re back online.')).toBeVisible();

  // Meanwhile another phone saves the first pick under its own id, and takes the free place.
  const other = (await playerPicks(api, 'nfl')).at(-1)!;
  await save(api, user, first);
  await save(api, user, other);

  const saving = /\/saved-picks/;
  await page.route(saving, (route) => route.abort());
  await context.setOffline(false);
  await page.goto('/saved');
  await expect(card(page, football.name)).toContainText('Waiting to sync');
  await expect(button(page, '2 picks in basketball')).toBeVisible();
  await page.unroute(saving);

  await expect(alert(page, `Not saved: ${football.name}`)).toBeVisible({ timeout: 30_000 });
  await expect(card(page, other.name)).toContainText('takes your free spot');
  expect(await savedNames(api, user)).toEqual([third.name, second.name, other.name]);
});
