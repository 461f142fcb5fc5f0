import { filteredGames, NO_FILTERS } from '@overline/core/chart/filters';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useChoose, useSample } from '../../hooks/chart/use-chart';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CHART_HEIGHT } from './geometry';

/** Holds the chart's place, and says why it is empty. */
export function NoBars() {
  const t = useT();
  const sample = useSample();
  const choose = useChoose();
  const { subject, market } = sample;
  const filteredOut = filteredGames(subject, market, {}).length > 0;
  const lacking = subject.log.length ? 'notLoaded' : 'noneYet';
  return (
    <Card style={styles.card}>
      <Icon name="bar-chart-outline" size={28} color="muted" />
      <Text color="muted" align="center">
        {t(`chart.empty.${filteredOut ? 'filtered' : lacking}`)}
      </Text>
      {filteredOut && (
        <Button
          variant="outline"
          label={t('chart.empty.reset')}
          onPress={() => choose({ ...NO_FILTERS, window: undefined })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
