import { FREE } from '@overline/core/accounts/gating';
import type { Sport } from '@overline/core/sports';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { sportWord } from '../../format/sports';
import { useT } from '../../hooks/use-t';
import type { PaywallReason } from '../../navigation/hrefs';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';

const LIMITS = {
  picks: FREE.picks,
  trends: FREE.trends,
  saved_limit: FREE.savedPicks,
  favorites_limit: FREE.favorites,
};

/** In a lower window the mark would push the plans out of sight. */
const ROOM_FOR_MARK = 740;

interface Props {
  reason: PaywallReason | undefined;
  /** The sport that was asked for, where the account's plan is for the other. */
  uncovered: Sport | undefined;
}

/** The name of Premium, over why the Paywall opened. */
export function PaywallHero({ reason, uncovered }: Props) {
  const t = useT();
  const tall = useWindowDimensions().height >= ROOM_FOR_MARK;
  const sport = uncovered && sportWord(t, uncovered);
  return (
    <View style={styles.hero}>
      {tall && <Mark size={44} />}
      <Text
        variant="brand"
        role="heading"
        aria-level={1}
        align="center"
        maxFontSizeMultiplier={FONT_SCALE.fitted}
      >
        {t('plans.premium')}
      </Text>
      <Text color="muted" align="center">
        {sport && `${t('plans.uncovered', { sport })} `}
        {reason === undefined || reason === 'props'
          ? t(`plans.reasons.${reason ?? 'none'}`)
          : t(`plans.reasons.${reason}`, { limit: LIMITS[reason] })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: SPACE.xs } });
