import type { SavedPick } from '@overline/core/api/saved';
import { shownState } from '@overline/core/league/game';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { finalFigure, isMargin } from '../../format/saved';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { chartHref } from '../../navigation/chart-href';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { KeptCard, type KeptProps } from './kept-card';
import { ResultBar } from './result-bar';

const LOOKS = {
  pending: { color: 'muted', icon: 'time-outline' },
  hit: { color: 'green', icon: 'checkmark-circle' },
  miss: { color: 'red', icon: 'close-circle' },
  void: { color: 'muted', icon: 'remove-circle' },
} as const;

type Progress = ReturnType<typeof shownState>;

function Result({ pick, progress }: { pick: SavedPick; progress: Progress }) {
  const t = useT();
  const { color, icon } = LOOKS[pick.state];

  function label(): string {
    if (pick.voidReason) return t(`voidReasons.${pick.voidReason}`);
    if (pick.state !== 'pending') return t(isMargin(pick) ? 'saved.margin' : 'gameStates.final');
    if (progress === 'scheduled') return t('saved.notStarted');
    return t(`gameStates.${progress === 'final' ? 'awaiting' : progress}`);
  }

  return (
    <View style={styles.result}>
      <Row gap={SPACE.xs} style={styles.figure}>
        <Icon name={icon} color={color} />
        {pick.actual !== null && (
          <Text variant="terms" color={color}>
            {finalFigure(pick)}
          </Text>
        )}
      </Row>
      <Text variant="label" color="muted" align="right">
        {label()}
      </Text>
    </View>
  );
}

export function SavedPickCard(props: KeptProps<SavedPick> & { singledOut: boolean }) {
  const t = useT();
  const format = useFormat();
  const pick = props.item;
  const { game, actual, line } = pick;
  const progress = shownState(game.state, Date.parse(game.startAt), useNow());
  const started = progress !== 'scheduled';
  return (
    <KeptCard
      {...props}
      caption={
        game.state === 'final'
          ? format.dotted(format.score(game), format.day(game.day))
          : format.game(game)
      }
      warning={started || pick.offered ? undefined : t('common.lineUnavailable')}
      onOpen={() => router.navigate(chartHref(pick, started))}
    >
      <Row>
        <View style={styles.terms}>
          <Text variant="terms">{format.terms(pick)}</Text>
          <Text variant="caption" color="muted">
            {format.dotted(
              t(`markets.${pick.market}.long`),
              `${format.odds(pick.odds)} ${pick.book}`,
            )}
          </Text>
        </View>
        <Result pick={pick} progress={progress} />
      </Row>
      {actual !== null && line > 0 && !isMargin(pick) && (
        <ResultBar actual={actual} line={line} color={LOOKS[pick.state].color} />
      )}
    </KeptCard>
  );
}

const styles = StyleSheet.create({
  terms: { flex: 1 },
  result: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
  figure: { minHeight: 30 },
});
