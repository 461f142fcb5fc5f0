import { NO_FILTERS } from '@overline/core/chart/filters';
import { shortName } from '@overline/core/names';
import { teamById } from '@overline/core/teams/teams';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { Chip, ChipWrap } from '../ui/chip';

/** A chip for each filter that was set in a sheet or a link. A press removes it. */
export function ActiveFilters() {
  const { t, format } = useChartWords();
  const choose = useChoose();
  const { subject, filters } = useChartParts(({ sample }) => sample);
  const { opponent, min, before, venue } = filters;
  const teammate = (presence: 'with' | 'without') => {
    const mate = subject.teammates.find(({ id }) => id === filters[presence]);
    return mate && t(`chart.${presence}.named`, { name: shortName(mate.name) });
  };
  const chips = Object.entries({
    opponent: opponent && `vs ${teamById(opponent).abbr}`,
    with: teammate('with'),
    without: teammate('without'),
    min: min ? t(`chart.usage.${subject.sport}.least`, { amount: min }) : undefined,
    before: before && t('chart.before', { day: format.day(before) }),
  }).flatMap(([name, label]) => (label ? { name, label } : []));
  if (!chips.length) return null;
  return (
    <ChipWrap>
      {chips.map(({ name, label }) => (
        <Chip key={name} kind="clear" label={label} onPress={() => choose({ [name]: undefined })} />
      ))}
      {(chips.length > 1 || venue) && (
        <Chip label={t('chart.clearAll')} onPress={() => choose(NO_FILTERS)} />
      )}
    </ChipWrap>
  );
}
