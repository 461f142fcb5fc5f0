import type { Terms } from '@overline/core/markets';
import { judge, threshold } from '@overline/core/samples/hit-rate';

/** A game of zeros still has a stub, so that it is seen to have been played. */
const STUB = 2;
/** Fewer games than this keep the width that they would have among so many. */
const LEAST_SLOTS = 5;
const WIDEST_BAR = 20;

/** Places values, given newest first, as bars from oldest to newest. The scale holds zero and the line. */
export function layOutBars(values: readonly number[], terms: Terms, width: number, height: number) {
  const mark = threshold(terms.market, terms.line);
  const low = Math.min(0, mark, ...values);
  const span = Math.max(0, mark, ...values) - low || 1;
  const yOf = (value: number) => height - STUB - ((value - low) / span) * (height - 2 * STUB);

  const slots = Math.max(values.length, LEAST_SLOTS);
  const gap = Math.min(4, (width / slots) * 0.22);
  const step = (width + gap) / slots;
  const thickness = Math.min(WIDEST_BAR, step - gap);
  const bars = values.map((value, age) => {
    const size = Math.max(STUB, Math.abs(yOf(value) - yOf(0)));
    return {
      x: (slots - 1 - age) * step + (step - gap - thickness) / 2,
      y: value < 0 ? yOf(0) : yOf(0) - size,
      width: thickness,
      height: size,
      verdict: judge(value, terms),
    };
  });
  return { bars, step, lineY: yOf(mark) };
}

export type Bar = ReturnType<typeof layOutBars>['bars'][number];

/** Many rounded boxes as one path, which draws far sooner than as many shapes. */
export function boxesPath(boxes: readonly Omit<Bar, 'verdict'>[]): string {
  return boxes
    .map(({ x, y, width, height }) => {
      const r = Math.min(2, width / 2, height / 2);
      const [across, down] = [width - 2 * r, height - 2 * r];
      const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
      return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
    })
    .join('');
}
