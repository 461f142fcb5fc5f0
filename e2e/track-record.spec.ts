import { getPicks, getTrackRecord } from '@overline/core/api/picks';
import { cardsOn, expectCards } from './support/cards.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('Track record shows each period, market and day, and gates a past day’s picks', async ({
  page,
  open,
  api,
}) => {
  const user = await open('/', { as: 'nfl_monthly', sport: 'nfl' });
  const record = await api.call(getTrackRecord, { query: { sport: 'nfl' } });
  const screen = page.getByRole('main');
  const choose = (name: string) => page.getByRole('tab', { name }).click();
  async function expectDay(date: string) {
    const { picks } = await api.call(getPicks, { query: { sport: 'nfl', date } }, user);
    const played = picks.filter(({ game }) => game.day === date);
    const { hits } = record.month.days.find(({ day }) => day === date)!;
    expect(played.filter(({ state }) => state === 'hit')).toHaveLength(hits);
    await expectCards(page, played);
  }

  await page.getByRole('button', { name: /^Track record/ }).click();
  for (const [name, { total }] of [
    ['7 days', record.week],
    ['Season', record.season],
    ['30 days', record.month],
  ] as const) {
    await choose(name);
    await expect(screen).toContainText(`${total.hits}–${total.misses}Record`);
    await expect(screen).toContainText(`${Math.round(total.breakEven! * 100)}%Break-even`);
  }

  const days = record.month.days.map(({ day }) => day);
  await expectDay(days[0]);
  await expect(page.getByRole('button', { name: 'Later day' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Earlier day' }).click();
  await expectDay(days[1]);
  await page.getByRole('img', { name: /by day/ }).click({ position: { x: 2, y: 50 } });
  await expectDay(days.at(-1)!);
  await page.getByRole('button', { name: 'Later day' }).click();
  await expect(page).toHaveURL(new RegExp(`date=${days.at(-2)}`));
  await page.reload();
  await expectDay(days.at(-2)!);

  await choose('By market');
  const markets = record.month.markets.map(({ hits, misses }) => `${hits}–${misses}`);
  await expect(screen.getByText(/· Break-even/)).toContainText(markets);
  await expectAccessible(page);

  await choose('By day');
  await choose('Basketball');
  await expect(screen.getByText('23 locked picks')).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(2);
});
