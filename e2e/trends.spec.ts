import { getTrends } from '@overline/core/api/trends';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/test.ts';

const FOOTBALL = { query: { sport: 'nfl' } } as const;
const cardsOn = (page: Page) => page.getByRole('button', { name: / last \d+ / });

test('a visitor gets three trends, the games behind each, and the way to the rest', async ({
  page,
  open,
  api,
}) => {
  const { trends, lockedCount } = await api.call(getTrends, FOOTBALL);
  await open('/trends');

  await expect(cardsOn(page)).toHaveCount(3);
  await expect(page.getByText(`${lockedCount} more trends`)).toBeVisible();
  await expectAccessible(page);

  for (const name of ['Win', 'Total', 'Spread']) {
    const { text, wins, losses, odds } = trends.find(({ type }) => type === name.toLowerCase())!;
    await page.getByRole('tab', { name }).click();
    await expect(cardsOn(page)).toHaveCount(1);
    const percent = `${Math.round((100 * wins) / (wins + losses))}%`;
    for (const shown of [text.en, `${wins}–${losses}`, percent, `${Math.abs(odds!)}`]) {
      await expect(cardsOn(page)).toContainText(shown);
    }
  }
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Spread', selected: true })).toBeVisible();

  const spread = trends.find(({ type }) => type === 'spread')!;
  const sheet = page.getByRole('dialog');
  await cardsOn(page).click();
  await expect(sheet.getByRole('button', { name: /Hit$/ })).toHaveCount(spread.wins);
  await expect(sheet.getByRole('button', { name: /Miss$/ })).toHaveCount(spread.losses);
  await expectAccessible(page);
  await sheet.getByRole('button', { name: /^Open / }).click();
  await expect(page).toHaveURL(new RegExp(`/game/${spread.gameId}.*team=${spread.teamId}`));
  await expect(page.getByRole('button', { name: /^Save / })).toBeInViewport();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await cardsOn(page).click();
  await sheet
    .getByRole('button', { name: /(Hit|Miss|Push)$/ })
    .first()
    .click();
  await expect(page).toHaveURL(`/game/${spread.games[0]!.gameId}`);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await expect(cardsOn(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'Unlock all trends' }).click();
  await expect(page.getByRole('heading', { name: 'Overline Premium' })).toBeVisible();
});

test('a plan unlocks its own sport’s trends, which stay when offline', async ({
  page,
  open,
  api,
  context,
}) => {
  const user = await open('/trends', { as: 'nfl_monthly', theme: 'dark' });
  const { trends } = await api.call(getTrends, FOOTBALL, user);
  const unlock = page.getByRole('button', { name: 'Unlock all trends' });

  await expect(page.getByText(trends[4]!.text.en)).toBeVisible();
  await expect(unlock).toHaveCount(0);
  await page.getByRole('tab', { name: 'Basketball' }).click();
  await expect(unlock).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(3);

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Football' }).click();
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await expect(page.getByText(trends[4]!.text.en)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 11: switched to Spanish, labels and trend texts are in Spanish', async ({
  page,
  open,
  api,
}) => {
  const { trends } = await api.call(getTrends, FOOTBALL);
  async function expectSpanish(...headings: string[]) {
    for (const name of headings) await expect(page.getByRole('heading', { name })).toBeVisible();
    // Takes in what screen readers say too.
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(
      /\b(the|of|at|to|games?|last|record|hit|win|loss|spread|over|under|points|players?|allow\w+|teams?|out|reported|sprain|strain|sore\w*|Sun\w*)\b/i,
    );
  }
  await open('/trends');
  await expect(page.getByText(trends[0]!.text.en)).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Atrás' }).click();

  for (const { text } of trends) {
    expect(text.es).toMatch(/\d+ de (sus|los) últimos \d+ partidos/);
    await expect(page.getByText(text.es)).toBeVisible();
  }
  await expectSpanish();
  await page.getByRole('tab', { name: 'Partidos' }).click();
  await expectSpanish('Domingo, 16 de noviembre');
  await page
    .getByRole('button', { name: / visita a / })
    .first()
    .click();
  await expectSpanish('Puntos por mitad', 'Lesiones');
  await page.getByRole('button', { name: 'Atrás' }).click();
  await page.getByRole('tab', { name: 'Análisis' }).click();
  await page.getByRole('tab', { name: 'Defensa' }).click();
  await expectSpanish('Defensa ante mariscales de campo');
  await page.getByRole('tab', { name: 'Lesiones' }).click();
  await expect(page.getByText(/^Reporte: /).first()).toBeVisible();
  await expectSpanish();
});
