import { useQueryClient } from '@tanstack/react-query';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/layout';
import { useTheme } from './use-theme';

/** How much of the screen's foot the tab bar or the home bar covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? insets.bottom;
}

/** A pull fetches again whatever the screen in front reads. */
function useRefreshControl() {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.muted}
      colors={[colors.text]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** What a screen's scroll view needs for the keyboard, the bars below it and pull to refresh. */
export function useScrolling({
  refreshable,
  hasFooter,
}: {
  refreshable: boolean;
  hasFooter: boolean;
}) {
  const bottom = useBottomInset();
  const refreshControl = useRefreshControl();
  const props = {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    // On the web any scroll counts as a drag, even the one that brings a field into view.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    refreshControl: refreshable ? refreshControl : undefined,
  } as const;
  return {
    props,
    padding: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg + (hasFooter ? 0 : bottom) },
  };
}
