import { standingOf, type Standing } from '@overline/core/chart/lines';
import type { ChartSubject } from '@overline/core/chart/subject';
import type { Market } from '@overline/core/markets';
import type { SampledGame } from '@overline/core/samples/sample';
import { memo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useSettledChart, useSettledSample } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { makeStyles } from '../../hooks/use-theme';
import { STANDING_COLORS } from '../chart/tones';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';

const STANDING_ICONS = { above: 'caret-up', below: 'caret-down', push: 'remove' } as const;

export function GameLogHeading() {
  const { t, format, words } = useChartWords();
  const { subject, market } = useSettledSample();
  return (
    <SectionHeading
      title={t('player.log')}
      note={format.dotted(t(`chart.usage.${subject.sport}.column`), words.unit(market))}
    />
  );
}

interface Props extends SampledGame {
  subject: ChartSubject;
  market: Market;
  standing: Standing;
}

const LoggedGame = memo(function LoggedGame({ entry, value, subject, market, standing }: Props) {
  const styles = useStyles();
  const { format, words } = useChartWords();
  const day = format.day(entry.day);
  const pairing = words.pairing(entry, subject.teamId);
  const result = words.result(entry);
  const parts = words.parts(market, entry);
  const color = STANDING_COLORS[standing];
  const spoken = [
    day,
    pairing,
    result,
    words.usage(subject.sport, entry),
    words.namedValue(market, value),
    words.standing(standing),
  ];
  return (
    <Row accessible role="group" aria-label={spoken.filter(Boolean).join(', ')} style={styles.row}>
      <Text variant="caption" color="muted" style={styles.day}>
        {day}
      </Text>
      <View style={styles.game}>
        <Text>
          {`${pairing}  `}
          <Text variant="caption" color="muted">
            {result}
          </Text>
        </Text>
        {parts && (
          <Text variant="small" color="muted">
            {parts}
          </Text>
        )}
      </View>
      <Text variant="value" color="muted">
        {format.line(entry.usage && Math.round(entry.usage))}
      </Text>
      <Row gap={2} style={styles.value}>
        <Icon name={STANDING_ICONS[standing]} size={11} color={color} />
        <Text variant="value" color={color}>
          {words.value(market, value)}
        </Text>
      </Row>
    </Row>
  );
});

/** A row draws again only when the line passes its value. */
export function GameLogRow({ game }: { game: SampledGame }) {
  const { sample, terms } = useSettledChart();
  return (
    <LoggedGame
      {...game}
      subject={sample.subject}
      market={terms.market}
      standing={standingOf(game.value, terms)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 40,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  day: { minWidth: 64 },
  game: { flex: 1 },
  value: { minWidth: 44, justifyContent: 'flex-end' },
}));
