import { useSettledChart } from '../../hooks/chart/use-chart';
import { BookPrices } from './book-prices';
import { LineMovement } from './line-movement';
import { OfferedLines } from './offered-lines';

/** All that books offer in the chart's market. */
export function OddsSections() {
  const { sample, terms, nearest } = useSettledChart();
  const { offer, market } = sample;
  if (!offer || !nearest) return null;
  const { line, side } = nearest;
  const chosen = line === terms.line && side === terms.side ? nearest : undefined;
  return (
    <>
      {market !== 'moneyline' && <OfferedLines offer={offer} side={side} chosen={chosen} />}
      <BookPrices offer={offer} shown={nearest} />
      <LineMovement offer={offer} />
    </>
  );
}
