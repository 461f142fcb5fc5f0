import type { ComponentProps, ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants/colors';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTheme } from '../../../hooks/use-theme';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Repeat, Skeleton } from '../../ui/skeleton';
import { useChartSize } from './use-chart-size';

type BlockProps = ComponentProps<typeof Skeleton> & { color?: ColorName };

/** The shape of a card, with a block in the place of each part. */
function CardOutline({ Block }: { Block: ComponentType<BlockProps> }) {
  const chart = useChartSize();
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <Block width={40} height={40} radius={RADIUS.pill} color="muted" />
        <View style={styles.lines}>
          <Block width={130} color="muted" />
          <Block width={160} height={10} />
        </View>
      </Row>
      <Row spread>
        <View style={styles.lines}>
          <Block width={104} height={20} />
          <Block width={64} height={10} />
        </View>
        <View style={styles.lines}>
          <Block width={chart.width} height={30} />
          <Block width={chart.width} height={8} color="green" />
        </View>
      </Row>
      <Row>
        {(['green', 'muted', 'muted'] as const).map((color, place) => (
          <View key={place} style={[styles.lines, styles.figure]}>
            <Block width={44} height={18} color={color} />
            <Block width={64} height={8} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

function Ink({ width, height = 14, radius = RADIUS.badge, color = 'neutral' }: BlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}

export function CardSkeletons({ times = 3 }: { times?: number }) {
  return (
    <Repeat times={times}>
      <CardOutline Block={Skeleton} />
    </Repeat>
  );
}

/** What lies under the blur: cards with no name or figure in them. */
export function CardPlaceholders() {
  return (
    <Repeat times={2}>
      <CardOutline Block={Ink} />
    </Repeat>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  lines: { gap: SPACE.sm },
  figure: { flex: 1, alignItems: 'center' },
});
