import { getProps } from '@overline/core/api/picks';
import { cardsOn, expectCards, oddsText, scrollList } from './support/cards.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('All props pages, sorts and filters, and is locked in a sport outside the plan', async ({
  page,
  open,
  api,
}) => {
  const user = await open('/', { as: 'nba_monthly', sport: 'nba' });
  const read = (query = {}) => api.call(getProps, { query: { sport: 'nba', ...query } }, user);
  const all = await read();
  await page.getByRole('button', { name: /^All props/ }).click();
  await expect(page.getByText(`${all.total} props`)).toBeVisible();
  await expectCards(page, all.props);
  await expectAccessible(page);

  const { props: second } = await read({ page: 1 });
  const later = second.find(({ name }) => !all.props.some((prop) => prop.name === name))!;
  await expect(async () => {
    await scrollList(page, 600);
    await expect(page.getByRole('article', { name: later.name }).first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
  expect(await cardsOn(page).count()).toBeLessThan(all.props.length);

  for (const name of ['L5', 'L20', 'Season', 'Odds']) {
    await page.getByRole('tab', { name }).click();
    await expectCards(page, (await read({ sort: name.toLowerCase() })).props);
  }

  const [game, book] = [all.games[0], all.books[0]];
  const choices = {
    Game: new RegExp(`^${game.awayId.slice(4)} `, 'i'),
    Market: 'Points',
    'Over/Under': 'Under',
    Book: book,
  };
  for (const [filter, name] of Object.entries(choices)) {
    await page.getByRole('button', { name: filter, exact: true }).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }
  const narrowed = await read({
    sort: 'odds',
    gameId: game.id,
    market: 'pts',
    side: 'under',
    book,
  });
  await expect(page).toHaveURL(/book=/);
  await page.reload();
  await expectCards(page, narrowed.props);
  const top = cardsOn(page).first();
  await expect(top).toContainText(`${book} ${oddsText(narrowed.props[0].odds)}`);
  await top.getByRole('button', { name: /^Save/ }).click();
  await expect(top.getByRole('button', { name: /^Save/, pressed: true })).toBeVisible();
  await top.getByRole('button').first().click();
  await expect(page).toHaveURL(new RegExp(`/player/${narrowed.props[0].subjectId}.*side=under`));
  await page.goBack();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText(`${all.total} props`)).toBeVisible();

  await page.getByRole('tab', { name: 'Football' }).click();
  await expect(page.getByText('All props is part of Premium')).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Unlock all props' }).click();
  await expect(page).toHaveURL('/paywall?reason=props&sport=nfl');
});
