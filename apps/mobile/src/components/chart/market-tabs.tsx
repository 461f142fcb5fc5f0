import { MARKETS, type Market } from '@overline/core/markets';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useT } from '../../hooks/use-t';
import { UnderlineTabs } from '../ui/underline-tabs';

export function MarketTabs() {
  const t = useT();
  const choose = useChoose();
  const [market, telling] = useChartParts(
    ({ sample }) => [sample.market, sample.subject.telling] as const,
  );
  const name = (key: Market) =>
    t(`markets.${key}.${MARKETS[key].parts.length > 1 ? 'short' : 'long'}`);
  return (
    <UnderlineTabs
      label={t('chart.stat')}
      options={[...new Set([...telling, market])].map((value) => ({ value, label: name(value) }))}
      value={market}
      onChange={(chosen) => chosen !== market && choose({ market: chosen, line: undefined })}
    />
  );
}
