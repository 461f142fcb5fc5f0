import type { GameRef, PlayerRef } from '@overline/core/api/common';
import { shownState } from '@overline/core/league/game';
import { teamById } from '@overline/core/teams/teams';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import type { useSavePick } from '../../hooks/saved/use-save-pick';
import { useColumn } from '../../hooks/use-column';
import { useNow } from '../../hooks/use-now';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

type Saving = ReturnType<typeof useSavePick>;

const NothingToSave = memo(function NothingToSave({ game }: { game: GameRef | null }) {
  const { t, format } = useChartWords();
  const now = useNow();
  const state = game ? shownState(game.state, Date.parse(game.startAt), now) : 'none';
  return (
    <Card style={styles.note}>
      <Text color="muted" align="center">
        {format.dotted(
          t('common.lineUnavailable'),
          t(`chart.closed.${state === 'awaiting' ? 'live' : state}`),
        )}
      </Text>
    </Card>
  );
});

interface Props {
  /** Null on a team's chart. */
  player: PlayerRef | null;
  saving: Saving;
}

/** Saves the chart's own line. Where no book offers that, it moves the chart to the nearest. */
export function SaveButton({ player, saving }: Props) {
  const { t, format, words } = useChartWords();
  const { narrow } = useColumn();
  const choose = useChoose();
  const [{ game, teamId }, terms, nearest] = useChartParts(
    (chart) => [chart.sample.subject, chart.terms, chart.nearest] as const,
  );
  const team = !player && teamId ? teamById(teamId) : null;
  const owner = player ?? team;
  const price = nearest?.prices[0];
  if (!game || !owner || !nearest || !price) return <NothingToSave game={game} />;

  const odds = format.odds(price.odds);
  const { line, side } = nearest;
  if (line !== terms.line || side !== terms.side) {
    const name = (each: typeof terms) =>
      side === terms.side ? words.line(each.market, each.line) : format.terms(each);
    const label = t('chart.useNearest', {
      wanted: name(terms),
      nearest: name({ ...terms, line, side }),
      odds,
    });
    return (
      <Button
        variant="outline"
        label={label}
        onPress={() => choose({ line, side })}
        style={styles.button}
      />
    );
  }

  const outcome = { ...terms, gameId: game.id, subjectId: owner.id };
  const saved = saving.isSaved(outcome);
  const claim = format.terms(terms);
  const pick =
    team && side === 'yes'
      ? `${team.abbr} ${terms.market === 'moneyline' ? claim.toLowerCase() : claim}`
      : claim;
  return (
    <Button
      variant={saved ? 'outline' : 'primary'}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={
        saved
          ? t('chart.saved', { pick })
          : format.dotted(t('chart.save', { pick }), narrow ? odds : `${odds} ${price.book}`)
      }
      onPress={() => saving.toggle({ ...outcome, ...price, name: owner.name, game, player })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.sm },
  note: { minHeight: 46, borderRadius: RADIUS.button },
});
