import type { Offer, OfferedLine } from '@overline/core/api/common';
import { MARKETS } from '@overline/core/markets';
import { impliedChance } from '@overline/core/odds/prices';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function Price({ book, offered }: { book: string; offered: OfferedLine | undefined }) {
  const { t, format } = useChartWords();
  const prices = offered?.prices ?? [];
  const odds = prices.find((price) => price.book === book)?.odds;
  const best = odds === prices[0]?.odds && odds !== prices.at(-1)?.odds;
  return (
    <Row gap={SPACE.xs} style={styles.price}>
      {best && (
        <Text variant="small" color="green">
          {t('chart.best')}
        </Text>
      )}
      <Text variant="value" color={best ? 'green' : 'muted'}>
        {format.odds(odds)}
      </Text>
    </Row>
  );
}

interface Props {
  offer: Offer;
  /** The line to price, and the side whose best book comes first. */
  shown: OfferedLine;
}

/** Each book's price on both sides of one line. */
export const BookPrices = memo(function BookPrices({ offer, shown }: Props) {
  const { t, format, words } = useChartWords();
  const { market } = offer;
  const { line, marketChance, prices } = shown;
  const { sides } = MARKETS[market];
  const columns = sides.map((side) =>
    offer.lines.find((offered) => offered.line === line && offered.side === side),
  );
  const books = new Set(
    [shown, ...columns].flatMap((offered) => offered?.prices.map(({ book }) => book) ?? []),
  );
  const terms = format.terms({ ...shown, market });
  const chance = format.percent(marketChance ?? (prices[0] && impliedChance(prices[0].odds)));
  const oneSided = sides.length === 1;
  return (
    <Section
      title={oneSided ? t('chart.prices') : t('chart.pricesAt', { line: words.line(market, line) })}
      note={oneSided ? terms : format.dotted(...sides.map((side) => t(`sides.${side}`)))}
    >
      {[...books].map((book) => (
        <ListRow
          key={book}
          title={book}
          right={columns.map((offered, place) => (
            <Price key={place} book={book} offered={offered} />
          ))}
        />
      ))}
      <Text variant="caption" color="muted" style={styles.foot}>
        {format.dotted(
          t(marketChance === null ? 'chart.breakEven' : 'chart.marketChance', { terms, chance }),
          t('chart.oddsUpdated', { when: format.moment(offer.oddsUpdatedAt) }),
        )}
      </Text>
    </Section>
  );
});

const styles = StyleSheet.create({
  price: { minWidth: 62, justifyContent: 'flex-end' },
  foot: { marginTop: SPACE.sm },
});
