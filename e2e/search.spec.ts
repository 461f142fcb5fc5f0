import { searchPlayers } from '@overline/core/api/players';
import { teamById } from '@overline/core/teams/teams';
import { expect, expectAccessible, test } from './support/test.ts';

test('search finds a player in either sport, remembers him, and works offline', async ({
  page,
  context,
  open,
  api,
}) => {
  const [star, second] = (await api.call(searchPlayers, { query: { sport: 'nba' } })).players;
  const field = page.getByRole('textbox', { name: 'Player or team' });
  const row = ({ name }: { name: string }) =>
    page.getByRole('button', { name }).filter({ hasText: 'PTS' });
  const recent = page.getByRole('group', { name: 'Recent searches' });

  await open('/', { sport: 'nfl' });
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await expect(field).toBeFocused();
  await expect(page.getByRole('heading', { name: /^Playing/ })).toBeVisible();
  await field.fill(`${star.name.toUpperCase()}, ${teamById(star.teamId!).nickname}`);
  await expect(page.getByText('1 player matches in basketball.')).toBeVisible();
  await page.getByRole('button', { name: 'Search basketball' }).click();
  await row(star).click();
  await expect(page.getByRole('heading', { name: star.name })).toBeVisible();

  await page.goto('/research?page=players');
  await expect(recent.getByRole('button', { name: star.name })).toBeVisible();
  await expect(row(second)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await field.fill(second.name);
  await expect(row(star)).toBeHidden();
  await expect(row(second)).toBeVisible();
  await field.fill('zzzz');
  await expect(page.getByText(/only the players already on this phone/)).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(recent).toBeHidden();
});
