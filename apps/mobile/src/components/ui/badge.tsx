import type { Status } from '@overline/core/league/player';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { FONT_SCALE, FONTS } from '../../constants/typography';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { Text } from './text';

interface Props {
  text: string;
  color: ColorName;
  /** What screen readers say, where the text is an abbreviation. */
  label?: string;
}

export function Badge({ text, color, label = text }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { borderColor: colors[color] }]}
    >
      <Text
        variant="small"
        color={color}
        maxFontSizeMultiplier={FONT_SCALE.fitted}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const STATUS_COLORS = { active: 'green', Q: 'caution', OUT: 'red', IR: 'red' } as const;

/** An active player has a badge only `onTeam`, in the header that has his team's colour. */
export function StatusBadge({ status, onTeam }: { status: Status; onTeam?: boolean }) {
  const t = useT();
  if (status === 'active' && !onTeam) return null;
  return (
    <Badge
      text={t(`statuses.${status}.short`)}
      label={t(`statuses.${status}.long`)}
      color={onTeam ? 'onTeam' : STATUS_COLORS[status]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, paddingVertical: 0.5, borderWidth: 1, borderRadius: RADIUS.badge },
  text: { fontFamily: FONTS.semibold, letterSpacing: 0.3, textTransform: 'uppercase' },
});
