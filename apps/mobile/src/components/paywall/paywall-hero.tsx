import { FREE } from '@overline/core/accounts/gating';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useT } from '../../hooks/use-t';
import type { PaywallReason } from '../../navigation/hrefs';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';

/** The name of Premium, over why the Paywall opened. */
export function PaywallHero({ reason }: { reason?: PaywallReason }) {
  const t = useT();
  return (
    <View style={styles.hero}>
      <Mark size={44} />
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
        {reason === undefined || reason === 'props'
          ? t(`plans.reasons.${reason ?? 'none'}`)
          : t(`plans.reasons.${reason}`, { limit: LIMITS[reason] })}
      </Text>
    </View>
  );
}

const LIMITS = {
  picks: FREE.picks,
  trends: FREE.trends,
  saved_limit: FREE.savedPicks,
  favorites_limit: FREE.favorites,
};

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: SPACE.xs } });
