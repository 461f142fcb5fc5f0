import type { Terms } from '@overline/core/markets';
import type { Translate } from '../locales/translate';
import { isFavorite, type Item } from '../services/saved/items';
import { numberFormats } from './numbers';
import { pickFormats } from './picks';

/** "Marcus Oyelaran · Over 24.5 points". */
export function pickName(t: Translate, pick: Terms & { name: string }): string {
  return `${pick.name} · ${pickFormats(t).pick(pick)}`;
}

export function itemName(t: Translate, item: Item): string {
  return isFavorite(item) ? item.player.name : pickName(t, item);
}

export function isMargin({ market }: Pick<Terms, 'market'>): boolean {
  return market === 'moneyline' || market === 'spread';
}

/** A stat or a total, "27", or a team's margin, "+7". */
export function finalFigure(pick: Pick<Terms, 'market'> & { actual: number | null }): string {
  return numberFormats[isMargin(pick) ? 'odds' : 'line'](pick.actual);
}
