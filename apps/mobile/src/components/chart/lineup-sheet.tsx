import type { Teammate } from '@overline/core/api/players';
import { filteredGames, hasUsage, type ChartFilters } from '@overline/core/chart/filters';
import { shortName } from '@overline/core/names';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useChoose, useSample, type SampleProps } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { StatusBadge } from '../ui/badge';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { fitted, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const USAGE_STEPS = { nba: [15, 20, 25, 30, 35], nfl: [10, 20, 30, 45, 60] };

interface OptionProps extends SampleProps {
  text: string;
  label: string;
  selected: boolean;
  /** The filters that choosing it sets, and those that a second press leaves. */
  on: ChartFilters;
  off: ChartFilters;
  grow?: boolean;
}

/** A filter, with the number of games that it would leave. */
function FilterOption({ sample, choose, text, label, selected, on, off, grow }: OptionProps) {
  const styles = useStyles();
  const t = useT();
  const count = filteredGames(sample.subject, sample.market, { ...sample.filters, ...on }).length;
  const games = t('common.games', { count });
  return (
    <Touchable
      label={`${label}, ${games}`}
      selected={selected}
      disabled={!count && !selected}
      onPress={() => choose(selected ? off : on)}
      style={[styles.option, grow ? styles.grown : styles.fixed, selected && styles.selected]}
    >
      <Text variant="control" color={selected ? 'page' : 'text'} {...fitted}>
        {text}
      </Text>
      <Text variant="small" color={selected ? 'page' : 'muted'} {...fitted}>
        {games}
      </Text>
    </Touchable>
  );
}

function UsageOptions(props: SampleProps) {
  const t = useT();
  const { subject, filters } = props.sample;
  if (!hasUsage(subject)) return <Text color="muted">{t('common.notAvailable')}</Text>;
  return (
    <Row gap={SPACE.xs}>
      {USAGE_STEPS[subject.sport].map((min) => (
        <FilterOption
          key={min}
          {...props}
          grow
          text={`${min}+`}
          label={t(`chart.usage.${subject.sport}.least`, { amount: min })}
          selected={filters.min === min}
          on={{ min }}
          off={{ min: undefined }}
        />
      ))}
    </Row>
  );
}

function TeammateRow({ mate, ...props }: SampleProps & { mate: Teammate }) {
  const { t, format } = useChartWords();
  const { filters } = props.sample;
  const option = (presence: 'with' | 'without', opposite: 'with' | 'without') => (
    <FilterOption
      {...props}
      text={t(`chart.${presence}.short`)}
      label={t(`chart.${presence}.named`, { name: mate.name })}
      selected={filters[presence] === mate.id}
      on={{ [presence]: mate.id, ...(filters[opposite] === mate.id && { [opposite]: undefined }) }}
      off={{ [presence]: undefined }}
    />
  );
  return (
    <ListRow
      title={shortName(mate.name)}
      caption={format.dotted(mate.position, mate.starter && t('chart.starter'))}
      badge={<StatusBadge status={mate.status} />}
      right={
        <Row gap={SPACE.xs}>
          {option('with', 'without')}
          {option('without', 'with')}
        </Row>
      }
    />
  );
}

/** Filters by how much he played, and beside whom. It closes on a choice, to show the chart. */
export function LineupSheet({ onClose }: { onClose: () => void }) {
  const sample = useSample();
  const choose = useChoose();
  const t = useT();
  const { sport, teammates } = sample.subject;
  const chooseAndClose = (filters: ChartFilters) => {
    onClose();
    choose(filters);
  };
  return (
    <Sheet title={t('chart.moreFilters')} onClose={onClose}>
      <Text variant="title" role="heading" aria-level={3}>
        {t(`chart.usage.${sport}.filter`)}
      </Text>
      <UsageOptions sample={sample} choose={chooseAndClose} />
      {teammates.length > 0 && (
        <View>
          <Text variant="title" role="heading" aria-level={3}>
            {t('chart.teammates')}
          </Text>
          {teammates.map((mate) => (
            <TeammateRow key={mate.id} mate={mate} sample={sample} choose={chooseAndClose} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  option: { paddingVertical: SPACE.xs, borderRadius: RADIUS.card, backgroundColor: colors.card },
  grown: { flex: 1 },
  fixed: { minWidth: 72 },
  selected: { backgroundColor: colors.text },
}));
