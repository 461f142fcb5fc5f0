import { hasUsage } from '@overline/core/chart/filters';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChart } from '../../hooks/chart/use-chart';
import type { Choose } from '../../hooks/chart/use-chart-address';
import { useT } from '../../hooks/use-t';
import { Chip } from '../ui/chip';
import { Row } from '../ui/row';
import { Segmented } from '../ui/segmented';
import { ActiveFilters } from './active-filters';
import { LineupSheet } from './lineup-sheet';
import { OpponentSheet } from './opponent-sheet';

const VENUES = ['all', 'home', 'away'] as const;
const SHEETS = { opponent: OpponentSheet, lineup: LineupSheet };
type SheetName = keyof typeof SHEETS;

interface VenueProps {
  venue: (typeof VENUES)[number];
  choose: Choose;
}

const VenueSwitch = memo(function VenueSwitch({ venue, choose }: VenueProps) {
  const t = useT();
  return (
    <Segmented
      label={t('chart.venue')}
      options={VENUES.map((value) => ({
        value,
        label: t(value === 'all' ? 'chart.allGames' : `venues.${value}`),
      }))}
      value={venue}
      onChange={(chosen) => choose({ venue: chosen === 'all' ? undefined : chosen })}
      style={styles.venues}
    />
  );
});

interface MenuProps {
  withLineup: boolean;
  onOpen: (sheet: SheetName) => void;
}

const Menus = memo(function Menus({ withLineup, onOpen }: MenuProps) {
  const t = useT();
  return (
    <>
      <Chip kind="menu" label={t('chart.opponent')} onPress={() => onOpen('opponent')} />
      {withLineup && (
        <Chip
          kind="menu"
          icon="options-outline"
          label={t('chart.moreFilters')}
          onPress={() => onOpen('lineup')}
        />
      )}
    </>
  );
});

export function FilterBar() {
  const { sample, choose } = useChart();
  const { subject, filters } = sample;
  const [sheet, setSheet] = useState<SheetName>();
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <View>
      <Row gap={6}>
        <VenueSwitch venue={filters.venue ?? 'all'} choose={choose} />
        <Menus withLineup={subject.teammates.length > 0 || hasUsage(subject)} onOpen={setSheet} />
      </Row>
      <ActiveFilters sample={sample} choose={choose} />
      {OpenSheet && (
        <OpenSheet sample={sample} choose={choose} onClose={() => setSheet(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ venues: { flex: 1 } });
