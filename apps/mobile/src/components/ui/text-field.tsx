import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { FONT_SCALE, FONTS } from '../../constants/typography';
import { makeStyles, useTheme } from '../../hooks/use-theme';
import { AlertText } from './alert-text';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  error?: string;
  /** Drawn inside the field in place of the label above it, as in a search box. */
  icon?: IconName;
  right?: ReactNode;
  /** Large, spaced and centred, for a few digits. */
  digits?: boolean;
}

export function TextField({ label, error, icon, right, digits, ...props }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="control" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          !right && styles.closed,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          inputMode={digits ? 'numeric' : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.text}
          maxFontSizeMultiplier={FONT_SCALE.fitted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, digits && styles.digits]}
          {...props}
        />
        {right}
      </Row>
      {error ? <AlertText text={error} /> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  closed: { paddingRight: SPACE.md },
  focused: { borderColor: colors.text },
  wrong: { borderColor: colors.red },
  // The box shows the focus, in place of a browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  digits: {
    minHeight: 60,
    fontFamily: FONTS.medium,
    fontSize: 30,
    letterSpacing: 8,
    textAlign: 'center',
  },
}));
