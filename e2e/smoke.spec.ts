import { getPicks } from '@overline/core/api/picks';
import { LIST_SIZE } from '@overline/core/picks/ranking';
import { SPORTS } from '@overline/core/sports';
import { expect, expectAccessible, test } from './support/test.ts';

test('the dev app opens on the sample league, with picks in both sports', async ({
  page,
  open,
  api,
}) => {
  const user = await open('/', { as: 'all_monthly' });

  await expect(page.getByRole('tab', { name: 'Football' })).toBeVisible();
  await expect(page.getByText(/sample data/i)).toBeVisible();
  await expectAccessible(page);
  for (const sport of SPORTS) {
    const { picks } = await api.call(getPicks, { query: { sport } }, user);
    expect(picks.filter(({ game }) => game.state === 'scheduled')).toHaveLength(LIST_SIZE);
  }
});
