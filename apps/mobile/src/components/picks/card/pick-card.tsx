import type { RankedPick } from '@overline/core/api/picks';
import { isUpcoming, type CardState } from '@overline/core/picks/card-state';
import { windowValues, type SampleWindow } from '@overline/core/samples/sample';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { FONT_SCALE, TYPE } from '../../../constants/typography';
import type { CardActions } from '../../../hooks/picks/use-card-actions';
import { useColumn } from '../../../hooks/use-column';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Card } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CardSubject } from './card-subject';
import { CautionLine } from './caution-line';
import { cardFigures } from './figures';
import { ResultStrip } from './result-strip';
import { SaveIcon } from './save-icon';
import { SmallChart } from './small-chart';
import { useChartSize } from './use-chart-size';

export interface CardSheet {
  kind: 'sample' | 'figures';
  pickId: string;
}

interface Props extends Omit<CardActions, 'isSaved'> {
  pick: RankedPick;
  state: CardState;
  window: SampleWindow;
  saved: boolean;
  openSheet: (sheet: CardSheet) => void;
}

function Claim({ pick, window }: Pick<Props, 'pick' | 'window'>) {
  const t = useT();
  const format = useFormat();
  const { narrow } = useColumn();
  return (
    <Row style={styles.claim}>
      <View style={styles.terms}>
        <Text
          variant="terms"
          maxFontSizeMultiplier={FONT_SCALE.fitted}
          style={narrow && TYPE.figure}
        >
          {format.terms(pick)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`markets.${pick.market}.long`)}
        </Text>
      </View>
      <SmallChart values={windowValues(pick.history, window)} terms={pick} {...useChartSize()} />
    </Row>
  );
}

export const PickCard = memo(function PickCard(props: Props) {
  const { pick, state, window, saved, open, prepare, toggleSaved, openSheet } = props;
  const t = useT();
  const figures = cardFigures(pick, t, useFormat());
  const priced = state !== 'unavailable';
  const openChart = () => open(pick, window);
  const sheet = (kind: CardSheet['kind']) => () => openSheet({ kind, pickId: pick.id });

  useEffect(() => prepare(pick), [prepare, pick]);

  return (
    <Card role="article" aria-label={pick.name}>
      <Touchable accessibilityHint={t('picks.card.open')} onPress={openChart}>
        <CardSubject card={pick} />
        <Claim pick={pick} window={window} />
      </Touchable>
      <SaveIcon card={pick} state={state} saved={saved} onToggle={toggleSaved} />
      <FigureRow
        ruled
        figures={[
          { ...figures.hitRate(window), icon: 'chevron-down', onPress: sheet('sample') },
          { ...figures.price(priced), onPress: openChart },
          {
            ...figures.chance(priced),
            ...(priced && { icon: 'information-circle-outline', onPress: sheet('figures') }),
          },
        ]}
      />
      {pick.caution && pick.state === 'pending' && <CautionLine caution={pick.caution} />}
      {!isUpcoming(state) && <ResultStrip pick={pick} state={state} />}
    </Card>
  );
});

const styles = StyleSheet.create({ claim: { marginTop: SPACE.sm }, terms: { flex: 1 } });
