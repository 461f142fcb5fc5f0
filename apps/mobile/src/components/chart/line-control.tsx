import { LINE_STEP, lineLimits } from '@overline/core/chart/lines';
import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useLineMover } from '../../hooks/chart/use-line-mover';
import { makeStyles } from '../../hooks/use-theme';
import { AlertText } from '../ui/alert-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { fitted, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { LineField } from './line-field';
import { LineSlider } from './line-slider';

function Step({ way }: { way: 'lower' | 'raise' }) {
  const { t } = useChartWords();
  const { moveBy } = useLineMover();
  const disabled = useChartParts(({ terms: { market, line } }) =>
    way === 'raise' ? line >= lineLimits(market).most : line <= lineLimits(market).least,
  );
  return (
    <IconButton
      icon={way === 'raise' ? 'add' : 'remove'}
      color="page"
      label={t(`chart.${way}`)}
      disabled={disabled}
      onPress={() => moveBy(way === 'raise' ? LINE_STEP : -LINE_STEP)}
      style={useStyles().step}
    />
  );
}

/** Names the line that the chart began with, and leads back to it. */
function HomeLine() {
  const styles = useStyles();
  const { t, words } = useChartWords();
  const choose = useChoose();
  const { source, line, moved } = useChartParts(({ sample: { market, home }, terms }) => ({
    source: home.source,
    line: words.line(market, home.line),
    moved: terms.line !== home.line,
  }));
  const color = moved ? 'text' : 'muted';
  return (
    <Touchable
      label={t(`chart.home.${source}.back`, { line })}
      onPress={() => choose({ line: undefined })}
      style={styles.home}
    >
      <Row gap={2}>
        {moved && <Icon name="arrow-undo" size={12} />}
        <Text variant="control" color={color} {...fitted}>
          {line}
        </Text>
      </Row>
      <Text variant="small" color={color} {...fitted}>
        {t(`chart.home.${source}.name`)}
      </Text>
    </Touchable>
  );
}

/** Step buttons, a field and a slider for the line. A moneyline has no line to move. */
export function LineControl() {
  const styles = useStyles();
  const { t, words } = useChartWords();
  const market = useChartParts(({ terms }) => terms.market);
  // The complaint lasts until the line moves.
  const [refusedAt, setRefusedAt] = useState<number | null>(null);
  const refused = useChartParts(({ terms }) => terms.line === refusedAt);
  if (refusedAt !== null && !refused) setRefusedAt(null);
  if (market === 'moneyline') return null;

  const { least, most } = lineLimits(market);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Step way="lower" />
        <LineField key={market} onRefuse={setRefusedAt} />
        <Step way="raise" />
        <LineSlider />
        <HomeLine />
      </View>
      {refused && (
        <AlertText
          text={t('chart.badLine', {
            least: words.line(market, least),
            most: words.line(market, most),
          })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.xs, padding: 6, borderRadius: RADIUS.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  step: { borderRadius: RADIUS.card, backgroundColor: colors.text },
  home: { minWidth: 48, alignItems: 'center' },
}));
