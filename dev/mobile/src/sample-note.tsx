import { Text } from '@overline/mobile/src/components/ui/text';
import { useLanguage } from '@overline/mobile/src/hooks/use-t';
import { makeStyles } from '@overline/mobile/src/hooks/use-theme';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevState } from './dev-state';

const NOTE = {
  en: 'Sample data: players, odds and results are invented',
  es: 'Datos de ejemplo: jugadores, cuotas y resultados inventados',
};

export function SampleNote() {
  const styles = useStyles();
  const language = useLanguage();
  const sample = useDevState((state) => state.sample);
  if (!sample) return null;
  return (
    <SafeAreaView edges={['bottom']} style={styles.strip}>
      <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={1.2}>
        {NOTE[language]}
      </Text>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { paddingVertical: 2, backgroundColor: colors.card },
}));
