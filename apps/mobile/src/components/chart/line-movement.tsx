import type { Offer } from '@overline/core/api/common';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useColumn } from '../../hooks/use-column';
import { useNow } from '../../hooks/use-now';
import { useTheme } from '../../hooks/use-theme';
import { Row } from '../ui/row';
import { Section, SectionNote } from '../ui/section';
import { Text } from '../ui/text';
import { GUTTER, heightOf } from './geometry';

const FLOOR = 70;
const HEIGHT = FLOOR + 10;

function Steps({ offer: { market, movement } }: { offer: Offer }) {
  const { colors } = useTheme();
  const { t, format, words } = useChartWords();
  const now = useNow();
  const { width } = useColumn();
  const room = width - GUTTER;
  const lines = movement.map(({ line }) => line);
  const times = movement.map(({ at }) => Date.parse(at));
  const [from, until] = [Math.min(...times), Math.max(now, ...times)];
  const scale = { least: Math.min(...lines), most: Math.max(...lines), floor: FLOOR };
  const ends = [scale.least, scale.most];
  const steps = movement.map(({ at, line }, place) => {
    const x = (room * (Date.parse(at) - from)) / (until - from);
    return place ? `H${x}V${heightOf(scale, line)}` : `M0 ${heightOf(scale, line)}`;
  });
  const told = movement.map(({ at, line }) => `${format.moment(at)}: ${words.line(market, line)}`);
  return (
    <View accessible role="img" aria-label={told.join('; ')}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={ends.map((line) => `M0 ${heightOf(scale, line)}H${room}`).join('')}
          stroke={colors.track}
        />
        <Path
          d={`${steps.join('')}H${room}`}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={room} cy={heightOf(scale, lines.at(-1) ?? 0)} r={4} fill={colors.text} />
        {ends.map((line) => (
          <SvgText
            key={line}
            x={width}
            y={heightOf(scale, line) + 4}
            textAnchor="end"
            fontFamily={FONTS.regular}
            fontSize={12}
            fill={colors.muted}
          >
            {words.line(market, line)}
          </SvgText>
        ))}
      </Svg>
      <Row spread style={{ width: room }}>
        {[format.moment(from), t('chart.now')].map((when) => (
          <Text key={when} variant="small" color="muted">
            {when}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** How the main line has moved since it opened. A moneyline's and a touchdown's never do. */
export const LineMovement = memo(function LineMovement({ offer }: { offer: Offer }) {
  const { t, format, words } = useChartWords();
  const { market, movement } = offer;
  const [first, last] = [movement[0], movement.at(-1)];
  if (!first || !last || market === 'moneyline' || market === 'td') return null;
  const opened = words.line(market, first.line);
  if (first === last) {
    return (
      <Section title={t('chart.movement')}>
        <SectionNote text={t('chart.unmoved', { line: opened, when: format.moment(first.at) })} />
      </Section>
    );
  }
  return (
    <Section
      title={t('chart.movement')}
      note={t('chart.moved', { opened, now: words.line(market, last.line) })}
    >
      <Steps offer={offer} />
    </Section>
  );
});
