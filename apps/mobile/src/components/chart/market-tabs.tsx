import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { UnderlineTabs } from '../ui/underline-tabs';

export function MarketTabs() {
  const { t, words } = useChartWords();
  const choose = useChoose();
  const [market, telling] = useChartParts(
    ({ sample }) => [sample.market, sample.subject.telling] as const,
  );
  return (
    <UnderlineTabs
      label={t('chart.stat')}
      options={[...new Set([...telling, market])].map((value) => ({
        value,
        label: words.name(value),
      }))}
      value={market}
      onChange={(chosen) => chosen !== market && choose({ market: chosen, line: undefined })}
    />
  );
}
