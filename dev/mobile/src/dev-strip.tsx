import { Icon } from '@overline/mobile/src/components/ui/icon';
import { Text } from '@overline/mobile/src/components/ui/text';
import { Touchable } from '@overline/mobile/src/components/ui/touchable';
import { COLUMN, SPACE } from '@overline/mobile/src/constants/layout';
import { makeStyles } from '@overline/mobile/src/hooks/use-theme';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DevPanel } from './dev-panel';
import { useDevState } from './dev-state';
import { useLastCode } from './use-last-code';
import { useDevWords } from './words';

const small = { variant: 'small', maxFontSizeMultiplier: 1.2 } as const;

/** One line below the app, which covers none of it and opens the dev panel. */
export function DevStrip() {
  const styles = useStyles();
  const words = useDevWords();
  const sample = useDevState((state) => state.sample);
  const code = useLastCode();
  const [open, setOpen] = useState(false);
  return (
    <SafeAreaView edges={['bottom']} style={styles.strip}>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Text {...small} color={code ? 'text' : 'muted'} numberOfLines={1} style={styles.note}>
          {code ?? (sample && words.sample)}
        </Text>
        <Icon name="options-outline" size={12} />
        <Text {...small}>{words.title}</Text>
      </Touchable>
      {open && <DevPanel onClose={() => setOpen(false)} />}
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { backgroundColor: colors.card },
  line: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: 24 },
  note: { flex: 1 },
}));
