import { parseLine } from '@overline/core/chart/lines';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { TOUCH } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { useChoose, useTerms } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { makeStyles, useTheme } from '../../hooks/use-theme';

/** The decimal pad has no minus sign. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

interface Props {
  /** Told the line that was kept where the text cannot be one, and otherwise null. */
  onRefuse: (kept: number | null) => void;
}

/** What is being typed, the line that it gave, and the line that typing began from. */
interface Draft {
  text: string;
  line: number;
  from: number;
}

/** The chart follows each key. Text that is no line puts the line back where it was. */
export function LineField({ onRefuse }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, words } = useChartWords();
  const { market, line } = useTerms();
  const choose = useChoose();
  const [typed, setTyped] = useState<Draft>();
  // Any other control that moves the line ends the typing.
  const draft = typed?.line === line ? typed : undefined;

  function type(text: string) {
    const from = draft?.from ?? line;
    const parsed = parseLine(market, text);
    setTyped({ text, from, line: parsed ?? from });
    choose({ line: parsed ?? from });
    // An empty field, or a lone sign, is on its way to a line.
    onRefuse((parsed ?? parseLine(market, `${text}0`)) === null ? from : null);
  }

  return (
    <TextInput
      aria-label={t('common.line')}
      value={draft?.text ?? words.line(market, line)}
      onChangeText={type}
      onBlur={() => setTyped(undefined)}
      keyboardType={market === 'spread' ? SIGNED_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      maxLength={7}
      maxFontSizeMultiplier={1.1}
      cursorColor={colors.text}
      style={styles.field}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    width: 58,
    height: TOUCH,
    padding: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.neutral,
    fontFamily: FONTS.semibold,
    fontSize: 21,
    textAlign: 'center',
    color: colors.text,
  },
}));
