import type { Prop } from '@overline/core/api/picks';
import { mean } from '@overline/core/numbers';
import { hitRate, hitShare } from '@overline/core/samples/hit-rate';
import { WINDOWS, windowValues, type SampleWindow } from '@overline/core/samples/sample';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColumn } from '../../../hooks/use-column';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { ListRow } from '../../ui/list-row';
import { RadioMark } from '../../ui/radio-mark';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { cardFigures } from './figures';
import { SheetSubject } from './sheet-subject';
import { SmallChart } from './small-chart';

interface RowProps {
  card: Prop;
  window: SampleWindow;
  selected: boolean;
  onPress: () => void;
}

function WindowRow({ card, window, selected, onPress }: RowProps) {
  const t = useT();
  const format = useFormat();
  // The chart gives up its room as the words beside it grow.
  const width = (useColumn().width * 0.36) / useWindowDimensions().fontScale;
  const values = windowValues(card.history, window);
  const rate = hitRate(values, card);
  const { value, label, color, quiet } = cardFigures(card, t, format).hitRate(window);
  return (
    <ListRow
      role="radio"
      selected={selected}
      onPress={onPress}
      title={label}
      caption={format.dotted(
        values.length > 0 && t('picks.sample.average', { value: format.average(mean(values)) }),
        rate.pushes > 0 && t('picks.sample.pushes', { count: rate.pushes }),
      )}
      left={<RadioMark selected={selected} />}
      right={
        <>
          {values.length > 0 && (
            <SmallChart values={values} terms={card} width={width} height={44} />
          )}
          <View style={styles.rate}>
            <Text variant={quiet ? 'caption' : 'figure'} color={color}>
              {value}
            </Text>
            {!quiet && (
              <Text variant="caption" color="muted">
                {format.percent(hitShare(rate))}
              </Text>
            )}
          </View>
        </>
      }
    />
  );
}

interface Props {
  card: Prop;
  value: SampleWindow;
  onChange: (window: SampleWindow) => void;
  onClose: () => void;
}

/** Every window at once, from the history that the card already holds. */
export function SampleSheet({ card, value, onChange, onClose }: Props) {
  const t = useT();
  return (
    <Sheet title={t('picks.sample.title')} onClose={onClose}>
      <SheetSubject card={card} />
      <View role="radiogroup" aria-label={t('picks.sample.title')}>
        {WINDOWS.map((window) => (
          <WindowRow
            key={window}
            card={card}
            window={window}
            selected={window === value}
            onPress={() => {
              onClose();
              onChange(window);
            }}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('picks.sample.note')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rate: { alignItems: 'flex-end', minWidth: 54 } });
