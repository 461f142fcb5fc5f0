import { getDefense, getInjuries } from '@overline/core/api/research';
import { teamById } from '@overline/core/teams/teams';
import { expect, expectAccessible, test } from './support/test.ts';

test('Defense ranks every team, and leads to the players who face one', async ({
  page,
  open,
  api,
}) => {
  const { ranks } = await api.call(getDefense, {
    query: { sport: 'nfl', position: 'WR', stat: 'rec' },
  });
  const [best, worst] = [ranks[0]!, ranks[31]!];
  const rowOf = ({ rank, team, avgAllowed }: typeof best) =>
    page.getByRole('button', {
      name: new RegExp(`^${rank} ${teamById(team.id).label} .*${avgAllowed.toFixed(1)}`),
    });
  await open('/research');
  await expect(page.getByRole('tab', { name: 'Players', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Defense' }).click();
  await page.getByRole('button', { name: 'WR', exact: true }).click();
  await page.getByRole('button', { name: 'Receiving yards' }).click();
  await page.getByRole('radio', { name: 'Receptions' }).click();
  await expect(rowOf(best)).toBeInViewport();
  await expect(page.getByText('Rank 1 allows the least')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Most allowed first' }).click();
  await expect(rowOf(worst)).toBeInViewport();
  await page.reload();
  await rowOf(worst).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('32 of 32')).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: worst.facing[0]!.name }).click();
  await expect(page).toHaveURL(`/player/${worst.facing[0]!.id}?market=rec`);

  await page.goBack();
  await rowOf(worst).click();
  await sheet.getByRole('button', { name: / ET$/ }).click();
  await expect(page).toHaveURL(`/game/${worst.nextGame!.id}`);

  await page.goBack();
  await page.getByRole('tab', { name: 'Basketball' }).click();
  await expect(page.getByRole('heading', { name: 'Allowed to guards' })).toBeVisible();
});

test('Injuries narrows to a team and a status, and opens a player and who fills in', async ({
  page,
  open,
  api,
}) => {
  const { teams } = await api.call(getInjuries, { query: { sport: 'nfl' } });
  const { teamId, injuries } = teams.findLast(
    (team) =>
      team.injuries.some((one) => one.replacement) &&
      team.injuries.every((one) => one.player.status !== 'IR'),
  )!;
  const { player, note, replacement } = injuries.find((one) => one.replacement)!;
  const firstTeam = page.getByRole('heading', { name: teamById(teams[0]!.teamId).name });
  const row = page.getByRole('button', { name: player.name });
  await open('/research?page=injuries', { theme: 'dark' });
  await expect(firstTeam).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Team', exact: true }).click();
  await page.getByRole('radio', { name: teamById(teamId).name }).click();
  await expect(page.getByRole('heading')).toHaveText([teamById(teamId).name]);
  await page.getByRole('button', { name: 'Out', exact: true }).click();
  await expect(page).toHaveURL(/status=OUT/);
  await page.reload();
  await expect(row).toContainText(note!);
  await expect(row.getByRole('img', { name: 'Out' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Questionable' })).toHaveCount(0);

  await row.click();
  await expect(page).toHaveURL(`/player/${player.id}`);
  await page.goBack();
  await page
    .getByRole('button', { name: `Fills in: ${replacement!.name}` })
    .first()
    .click();
  await expect(page).toHaveURL(`/player/${replacement!.id}`);
  await page.goBack();

  await page.getByRole('button', { name: 'IR', exact: true }).click();
  await page.getByRole('button', { name: 'Show all injuries' }).click();
  await expect(firstTeam).toBeVisible();
});
