import type { Verdict } from '@overline/core/samples/hit-rate';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VerdictDots } from '../chart/verdict-dot';

const PITCH = 9;

/** A dot for each game, as under a chart's bars. It illustrates words that stand beside it. */
export function Streak({ verdicts }: { verdicts: readonly Verdict[] }) {
  const marks = verdicts.map((verdict, place) => ({ verdict, x: (place + 0.5) * PITCH }));
  return (
    <View aria-hidden>
      <Svg width={marks.length * PITCH} height={PITCH}>
        <VerdictDots marks={marks} y={PITCH / 2} radius={3.2} />
      </Svg>
    </View>
  );
}
