import type { GameRef } from '@overline/core/api/common';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ChartProvider, useChartParts, useChoose } from '../../hooks/chart/use-chart';
import type { useTeamChart } from '../../hooks/chart/use-team-chart';
import { useT } from '../../hooks/use-t';
import { Segmented } from '../ui/segmented';
import { ChartPanel } from './chart-panel';
import { OddsSections } from './odds-sections';
import { SaveButton } from './save-button';

function TeamSwitch({ game: { awayId, homeId } }: { game: GameRef }) {
  const t = useT();
  const choose = useChoose();
  const [teamId, market] = useChartParts(
    ({ sample }) => [sample.subject.teamId, sample.market] as const,
  );
  // Both teams share a total, but each has its own spread.
  const fresh = { opponent: undefined, ...(market !== 'total' && { line: undefined }) };
  return (
    <Segmented
      label={t('chart.team')}
      options={[awayId, homeId].map((value) => ({ value, label: teamById(value).nickname }))}
      value={teamId ?? awayId}
      onChange={(team) => team !== teamId && choose({ team, ...fresh })}
    />
  );
}

/** Either team's past scores against this game's spread, total or moneyline. */
export function TeamChart({ chart }: { chart: ReturnType<typeof useTeamChart> }) {
  return (
    <ChartProvider subjects={chart.subjects}>
      <View style={styles.chart}>
        <View>
          <TeamSwitch game={chart.game} />
          <ChartPanel />
        </View>
        <SaveButton player={null} saving={chart.saving} />
        <OddsSections />
      </View>
    </ChartProvider>
  );
}

const styles = StyleSheet.create({ chart: { gap: SPACE.lg } });
