import { americanFromDecimal } from '@overline/core/odds/prices';
import type { Forecast } from './forecasts.ts';

/** What a book adds to each side's chance: an even line costs about -112. */
const MARGIN = 0.028;
const LADDER = [-1.8, -1.2, -0.6, 0.6, 1.2, 1.8];

export interface Priced {
  line: number;
  over: number;
  under: number;
}

function priceOf(chance: number): number {
  return americanFromDecimal(1 / Math.min(0.98, chance + MARGIN));
}

export function priceLine({ chanceOver }: Forecast, line: number): Priced {
  const chance = chanceOver(line);
  return { line, over: priceOf(chance), under: priceOf(1 - chance) };
}

/** The forecast of someone who expects more, by a share of its usual stray. */
export function leaning({ median, stray, chanceOver }: Forecast, lean: number): Forecast {
  const shift = lean * stray;
  return { median: median + shift, stray, chanceOver: (line) => chanceOver(line - shift) };
}

export const nearestHalf = (value: number) => Math.round(value * 2) / 2;

/** The most even line that can't push. */
export function evenLine({ median, chanceOver }: Forecast): number {
  const [low, high] = [Math.round(median) - 0.5, Math.round(median) + 0.5];
  const tilt = (line: number) => Math.abs(chanceOver(line) - 0.5);
  return low > 0 && tilt(low) <= tilt(high) ? low : high;
}

/** Alternate lines at round numbers on both sides of the median. */
export function ladder({ median, stray }: Forecast): number[] {
  const step = [25, 10, 5].find((size) => stray >= 1.5 * size) ?? 1;
  return [
    ...new Set(LADDER.map((rung) => Math.round((median + rung * stray) / step) * step - 0.5)),
  ];
}
