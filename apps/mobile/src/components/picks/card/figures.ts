import type { Prop } from '@overline/core/api/picks';
import { impliedChance } from '@overline/core/odds/prices';
import { hitRate } from '@overline/core/samples/hit-rate';
import { windowValues, type SampleWindow } from '@overline/core/samples/sample';
import type { Format } from '../../../hooks/use-format';
import type { Translate } from '../../../locales/translate';
import { rateColor } from '../../chart/tones';
import type { Figure } from '../../ui/figure-row';

/** The figures of a card, worded once for the card itself, its sheets and its row in All props. */
export function cardFigures(card: Prop, t: Translate, format: Format) {
  const { history, odds, book, marketChance } = card;
  return {
    hitRate(window: SampleWindow): Figure {
      const rate = hitRate(windowValues(history, window), card);
      const label = t(`windows.${window}.long`);
      return { value: format.hitRate(rate), label, color: rateColor(rate), quiet: !rate.sample };
    },
    price(available: boolean): Figure {
      if (available) return { value: format.odds(odds), label: book };
      return { value: t('common.lineUnavailable'), label: t('picks.card.bestOdds'), quiet: true };
    },
    chance(available: boolean): Figure {
      return {
        value: format.percent(available ? (marketChance ?? impliedChance(odds)) : null),
        label: t(marketChance === null ? 'common.breakEven' : 'common.marketChance'),
      };
    },
  };
}
