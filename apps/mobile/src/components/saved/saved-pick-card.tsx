import type { SavedPick } from '@overline/core/api/saved';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { finalFigure, isMargin } from '../../format/saved';
import { useShownState } from '../../hooks/games/use-shown-state';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { chartHref } from '../../navigation/chart-href';
import { RESULT_LOOKS } from '../picks/result-looks';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { KeptCard, type KeptProps } from './kept-card';
import { ResultBar } from './result-bar';

type Progress = ReturnType<typeof useShownState>;

function Result({ pick, progress }: { pick: SavedPick; progress: Progress }) {
  const t = useT();
  const { color, icon } = RESULT_LOOKS[pick.state];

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
  const progress = useShownState(game);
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
        <ResultBar actual={actual} line={line} color={RESULT_LOOKS[pick.state].color} />
      )}
    </KeptCard>
  );
}

const styles = StyleSheet.create({
  terms: { flex: 1 },
  result: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
  figure: { minHeight: 30 },
});
