import type { Prop } from '@overline/core/api/picks';
import { hitRate } from '@overline/core/samples/hit-rate';
import { windowValues, type SampleWindow } from '@overline/core/samples/sample';
import { expect, type Page } from '@playwright/test';

export const cardsOn = (page: Page) => page.getByRole('article');

export const oddsText = (odds: number) => (odds > 0 ? `+${odds}` : `−${-odds}`);

export function rateText(card: Prop, window: SampleWindow) {
  const { hitCount, sample } = hitRate(windowValues(card.history, window), card);
  return sample ? `${hitCount}/${sample}` : 'No games';
}

/** From the top of the screen down, since recycled cards lie in the page in any order. */
function cardNames(page: Page) {
  return cardsOn(page).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel),
  );
}

/** A list draws only the cards near the screen, so its first few stand for it. */
export async function expectCards(page: Page, cards: readonly Prop[]) {
  const names = cards.slice(0, 3).map(({ name }) => name);
  await expect.poll(async () => (await cardNames(page)).slice(0, 3)).toEqual(names);
}

export async function scrollList(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}
