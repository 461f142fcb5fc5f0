import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { makeStyles, useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const INK = { primary: 'page', outline: 'text', danger: 'red', plain: 'text' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INK[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="title" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 46,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.text },
  outline: { borderWidth: 1, borderColor: colors.muted },
  danger: { borderWidth: 1, borderColor: colors.red },
  plain: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
}));
