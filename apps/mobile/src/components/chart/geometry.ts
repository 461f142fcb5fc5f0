import { clamp, type Range } from '@overline/core/chart/lines';
import { TOUCH } from '../../constants/layout';

export const CHART_HEIGHT = 222;
/** Right of the bars, where the line's handle rides. */
export const GUTTER = TOUCH + 2;
const HEADROOM = 18;
const WIDEST_SLOT = 68;
/** A game of zero still shows as a sliver. */
const SHORTEST_BAR = 3;

/** How a bar is labelled at each width, and how much room that takes under it. */
const DENSITIES = {
  roomy: { leastSlot: 24, foot: 50 },
  tight: { leastSlot: 12, foot: 74 },
  dense: { leastSlot: 0, foot: 34 },
};

/** Where the bars stand, from left to right. */
export interface Columns {
  density: keyof typeof DENSITIES;
  /** The width that the bars may take. */
  room: number;
  left: number;
  slot: number;
  bar: number;
  /** The lower edge of the plot. */
  floor: number;
}

export function columnsFor(count: number, width: number): Columns {
  const room = width - GUTTER;
  const slot = Math.min(WIDEST_SLOT, room / Math.max(count, 1));
  const density =
    (['roomy', 'tight'] as const).find((name) => slot >= DENSITIES[name].leastSlot) ?? 'dense';
  return {
    density,
    room,
    left: (room - slot * count) / 2,
    slot,
    bar: slot * (density === 'dense' ? 0.72 : 0.84),
    floor: CHART_HEIGHT - DENSITIES[density].foot,
  };
}

export const tidy = (length: number) => Math.round(length * 100) / 100;

export function middleOf({ left, slot }: Columns, place: number): number {
  return tidy(left + slot * (place + 0.5));
}

/** The values that the plot spans, from its floor to its top. */
export interface Scale extends Range {
  floor: number;
}

/** Zero, the values and the line's mark; but a far-off mark waits at the edge, and flattens no bars. */
export function rangeOf(values: readonly number[], mark: number): Range {
  const least = Math.min(0, ...values);
  const most = Math.max(1, ...values);
  const slack = 2 * (most - least);
  const near = clamp(mark, { least: least - slack, most: most + slack });
  return { least: Math.min(least, near), most: Math.max(most, near) };
}

export function heightOf(scale: Scale, value: number): number {
  const { least, most, floor } = scale;
  return tidy(floor - ((clamp(value, scale) - least) / (most - least)) * (floor - HEADROOM));
}

export function valueAt({ least, most, floor }: Scale, y: number): number {
  return least + ((floor - y) / (floor - HEADROOM)) * (most - least);
}

/** A bar's outline, rounded at the end away from zero. Many join into one path. */
export function barOutline(columns: Columns, scale: Scale, place: number, value: number): string {
  const base = heightOf(scale, 0);
  const length = Math.max(SHORTEST_BAR, Math.abs(heightOf(scale, value) - base));
  const way = value < 0 ? 1 : -1;
  const width = tidy(columns.bar);
  const start = `M${tidy(middleOf(columns, place) - width / 2)} ${base}`;
  if (columns.density === 'dense') return `${start}v${tidy(way * length)}h${width}V${base}z`;
  const corner = tidy(Math.min(4, width / 4, length));
  const rise = way * corner;
  const cap = `q0 ${rise} ${corner} ${rise}h${tidy(width - 2 * corner)}q${corner} 0 ${corner} ${-rise}`;
  return `${start}v${tidy(way * length - rise)}${cap}V${base}z`;
}

/** Places text that reads upwards, centred on a column. */
export function upright(x: number, y: number, fontSize: number) {
  return { transform: `translate(${x + fontSize * 0.4} ${y}) rotate(-90)` };
}
