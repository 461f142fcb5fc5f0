import { useSettledChart } from '../../hooks/chart/use-chart';
import { BookPrices } from './book-prices';
import { LineMovement } from './line-movement';
import { OfferedLines } from './offered-lines';

/** All that books offer in the chart's market. */
export function OddsSections() {
  const chart = useSettledChart();
  const { offer, market } = chart.sample;
  if (!offer || !chart.nearest) return null;
  return (
    <>
      {market !== 'moneyline' && <OfferedLines chart={chart} offer={offer} />}
      <BookPrices offer={offer} shown={chart.nearest} />
      <LineMovement offer={offer} />
    </>
  );
}
