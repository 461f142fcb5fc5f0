import { hasUsage } from '@overline/core/chart/filters';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useT } from '../../hooks/use-t';
import { Chip } from '../ui/chip';
import { Row } from '../ui/row';
import { Segmented } from '../ui/segmented';
import { ActiveFilters } from './active-filters';
import { LineupSheet } from './lineup-sheet';
import { OpponentSheet } from './opponent-sheet';

const VENUES = ['all', 'home', 'away'] as const;

function VenueSwitch() {
  const t = useT();
  const choose = useChoose();
  const venue = useChartParts(({ sample }) => sample.filters.venue ?? 'all');
  return (
    <Segmented
      label={t('chart.venue')}
      options={VENUES.map((value) => ({ value, label: t(`chart.venues.${value}`) }))}
      value={venue}
      onChange={(chosen) => choose({ venue: chosen === 'all' ? undefined : chosen })}
      style={styles.venues}
    />
  );
}

export function FilterBar() {
  const t = useT();
  const subject = useChartParts(({ sample }) => sample.subject);
  const [sheet, setSheet] = useState<'opponent' | 'lineup'>();
  const close = () => setSheet(undefined);
  return (
    <View>
      <Row gap={6}>
        <VenueSwitch />
        <Chip kind="menu" label={t('chart.opponent')} onPress={() => setSheet('opponent')} />
        {(subject.teammates.length > 0 || hasUsage(subject)) && (
          <Chip
            kind="menu"
            icon="options-outline"
            label={t('chart.moreFilters')}
            onPress={() => setSheet('lineup')}
          />
        )}
      </Row>
      <ActiveFilters />
      {sheet === 'opponent' && <OpponentSheet onClose={close} />}
      {sheet === 'lineup' && <LineupSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ venues: { flex: 1 } });
