import type { TrendCard as Trend } from '@overline/core/api/trends';
import { hitShare } from '@overline/core/samples/hit-rate';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useLanguage, useT } from '../../hooks/use-t';
import { Card } from '../ui/card';
import { Disc } from '../ui/disc';
import { FigureRow, type Figure } from '../ui/figure-row';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Streak } from './streak';

function useFigures({ wins, losses, market, side, line, odds }: Trend): Figure[] {
  const t = useT();
  const format = useFormat();
  const share = hitShare({ hitCount: wins, sample: wins + losses });
  const claim = (at: number) =>
    format[market === 'spread' ? 'pick' : 'terms']({ market, side, line: at });
  return [
    { value: format.record(wins, losses), label: t('common.record') },
    { value: format.percent(share), label: t('common.hitRate'), color: 'green' },
    line === null
      ? { value: t('common.lineUnavailable'), label: t(`markets.${market}.long`), quiet: true }
      : { value: format.odds(odds), label: claim(line) },
  ];
}

export function TrendCard({ trend, onPress }: { trend: Trend; onPress?: () => void }) {
  const format = useFormat();
  const language = useLanguage();
  return (
    <Card onPress={onPress}>
      <Row gap={10}>
        <Disc teamId={trend.teamId} />
        <View style={styles.words}>
          <Text variant="title">{trend.text[language]}</Text>
          <Row spread style={styles.foot}>
            <Text variant="caption" color="muted">
              {format.game(trend.game, trend.teamId)}
            </Text>
            <Streak verdicts={trend.games.map(({ verdict }) => verdict).reverse()} />
          </Row>
        </View>
      </Row>
      <FigureRow ruled figures={useFigures(trend)} />
    </Card>
  );
}

export function TrendCardSkeleton() {
  return (
    <Card style={styles.skeleton}>
      <Row gap={10}>
        <Skeleton width={40} height={40} radius={RADIUS.pill} />
        <View style={[styles.words, styles.skeleton]}>
          <Skeleton />
          <Skeleton width="55%" height={11} />
        </View>
      </Row>
      <Skeleton height={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  foot: { flexWrap: 'wrap', rowGap: SPACE.xs },
  skeleton: { gap: SPACE.md },
});
