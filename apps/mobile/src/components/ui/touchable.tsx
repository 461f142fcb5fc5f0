import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../../constants/layout';

interface Props extends Omit<PressableProps, 'style'> {
  /** For screen readers, where the text inside does not say enough. */
  label?: string;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Each role has its own word for being chosen, and only the web has one for buttons. */
function selectedState(role: Role): string {
  if (role === 'radio' || role === 'checkbox' || role === 'switch') return 'aria-checked';
  return role === 'button' && Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
}

/** The base of whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', label, selected, disabled, style, ...props }: Props) {
  return (
    <Pressable
      // iOS has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...{ [selectedState(role)]: selected }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
