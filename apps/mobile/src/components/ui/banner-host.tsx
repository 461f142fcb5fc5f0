import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useT } from '../../hooks/use-t';
import { makeStyles, SchemeContext, useTheme } from '../../hooks/use-theme';
import { dismissBanner, useBanners, type Banner } from '../../store/banners';
import { AlertText } from './alert-text';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const SHOWN_FOR = { plain: 6_000, withAction: 10_000 };
/** Clears the tab bar, or a screen's footer button. */
const LIFT = 72;

const ICONS = {
  info: { name: 'information-circle', color: 'text' },
  success: { name: 'checkmark-circle', color: 'green' },
  failure: { name: 'close-circle', color: 'red' },
} as const;

function BannerCard({ banner }: { banner: Banner }) {
  const styles = useStyles();
  const t = useT();
  const { text, kind = 'info', action } = banner;

  useEffect(() => {
    const timer = setTimeout(
      () => dismissBanner(banner),
      banner.action ? SHOWN_FOR.withAction : SHOWN_FOR.plain,
    );
    return () => clearTimeout(timer);
  }, [banner]);

  function act() {
    // In this order, since what a banner offers may end as it leaves.
    action?.onPress();
    dismissBanner(banner);
  }

  return (
    <Animated.View entering={FadeInDown.duration(180)} style={styles.banner}>
      <Icon {...ICONS[kind]} size={22} />
      <View style={styles.words}>
        <AlertText text={text} color="text" />
      </View>
      {action && <Button variant="plain" label={action.label} onPress={act} />}
      <IconButton
        icon="close"
        size={18}
        color="muted"
        label={t('common.dismiss')}
        onPress={() => dismissBanner(banner)}
      />
    </Animated.View>
  );
}

/** Draws what `showBanner` was given, in the opposite theme so that it stands out. */
export function BannerHost() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { gutter } = useColumn();
  const { bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const banners = useBanners((state) => state.banners);
  if (!banners.length) return null;

  const stack = (
    <View style={[styles.stack, { left: gutter, right: gutter, bottom: bottom + LIFT }]}>
      <SchemeContext value={scheme === 'dark' ? 'light' : 'dark'}>
        {banners.map((banner) => (
          <BannerCard key={banner.text} banner={banner} />
        ))}
      </SchemeContext>
    </View>
  );
  if (Platform.OS !== 'ios') return stack;
  // iOS draws modal screens above the app's own views.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <View style={[styles.frame, { height }]}>{stack}</View>
    </FullWindowOverlay>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { pointerEvents: 'box-none' },
  stack: { position: 'absolute', gap: SPACE.sm, pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.page,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  words: { flex: 1, paddingVertical: 14, paddingHorizontal: SPACE.sm },
}));
