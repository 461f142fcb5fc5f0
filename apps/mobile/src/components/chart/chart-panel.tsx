import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useChartParts } from '../../hooks/chart/use-chart';
import { BarChart } from './bar-chart';
import { FilterBar } from './filter-bar';
import { HitSummary } from './hit-summary';
import { LineControl } from './line-control';
import { MarketTabs } from './market-tabs';
import { WindowTiles } from './window-tiles';

/** The chart with all its controls, inside a ChartProvider. */
export const ChartPanel = memo(function ChartPanel() {
  const hasGames = useChartParts(({ sample }) => sample.subject.log.length > 0);
  return (
    <View style={styles.panel}>
      <View>
        <MarketTabs />
        {hasGames && <FilterBar />}
      </View>
      <BarChart />
      <HitSummary />
      <LineControl />
      {hasGames && <WindowTiles />}
    </View>
  );
});

const styles = StyleSheet.create({ panel: { gap: SPACE.sm } });
