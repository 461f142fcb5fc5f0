import { MARKETS, type Market } from '@overline/core/markets';
import { useMemo } from 'react';
import { useChart } from '../../hooks/chart/use-chart';
import { useT } from '../../hooks/use-t';
import { UnderlineTabs } from '../ui/underline-tabs';

export function MarketTabs() {
  const t = useT();
  const { sample, choose } = useChart();
  const { market } = sample;
  const { telling } = sample.subject;
  return useMemo(() => {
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
  }, [t, telling, market, choose]);
}
