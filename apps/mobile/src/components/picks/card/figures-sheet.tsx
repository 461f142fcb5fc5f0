import type { Prop } from '@overline/core/api/picks';
import type { SampleWindow } from '@overline/core/samples/sample';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Card } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { cardFigures } from './figures';
import { SheetSubject } from './sheet-subject';

interface Props {
  card: Prop;
  window: SampleWindow;
  onClose: () => void;
}

/** Says why a hit rate and a chance differ, in a sentence for each. */
export function FiguresSheet({ card, window, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const figures = cardFigures(card, t, format);
  const odds = format.odds(card.odds);
  return (
    <Sheet title={t('picks.figures.title')} onClose={onClose}>
      <SheetSubject card={card} />
      <Card>
        <FigureRow
          figures={[
            { ...figures.hitRate(window), label: t('common.hitRate') },
            figures.chance(true),
          ]}
        />
      </Card>
      <Text>{t('picks.figures.hitRate')}</Text>
      <Text>
        {card.marketChance === null
          ? t('picks.figures.breakEven', { odds })
          : t('picks.figures.marketChance')}
      </Text>
      <Text variant="caption" color="muted">
        {format.dotted(
          t('picks.figures.price', { odds, book: card.book }),
          t('common.updated', { when: format.moment(card.oddsUpdatedAt) }),
        )}
      </Text>
    </Sheet>
  );
}
