import { StyleSheet, View } from 'react-native';
import { PILL_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { CHART_HEIGHT, columnsFor } from '../chart/geometry';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';

const BARS = [104, 126, 88, 140, 112, 72, 150, 96, 120, 132];

export function PlayerSkeleton() {
  const { slot, bar, floor } = columnsFor(BARS.length, useColumn().width);
  return (
    <View style={styles.page}>
      <Skeleton width="85%" height={20} />
      <Skeleton height={PILL_HEIGHT} radius={RADIUS.pill} />
      <Row gap={slot - bar} style={[styles.bars, { paddingBottom: CHART_HEIGHT - floor }]}>
        {BARS.map((height) => (
          <Skeleton key={height} width={bar} height={height} />
        ))}
      </Row>
      <Skeleton width={120} height={44} />
      <Skeleton height={56} radius={RADIUS.card} />
      <Skeleton height={50} radius={RADIUS.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md, paddingTop: SPACE.lg },
  bars: { height: CHART_HEIGHT, alignItems: 'flex-end' },
});
