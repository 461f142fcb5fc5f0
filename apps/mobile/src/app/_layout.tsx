import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AgeGate } from '../components/age/age-gate';
import { AppFrame } from '../components/shell/app-frame';
import { CrashScreen } from '../components/shell/crash-screen';
import { useAccountUpkeep } from '../hooks/account/use-account-upkeep';
import { useStartup } from '../hooks/use-startup';
import { useAge } from '../store/age';

/** Terms and Privacy open over the other two, and iOS would push a card out of sight behind them. */
const MODALS = ['sign-in', 'paywall', 'terms', 'privacy'];
/** iOS 26 takes any swipe to the right for Back, even one that just misses the line's slider. */
const CHARTS = ['player/[id]', 'game/[id]'];

/** The tabs lie under a screen opened by a link, so the system's Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export { CrashScreen as ErrorBoundary };

export default function RootLayout() {
  const { ready } = useStartup();
  const ageConfirmed = useAge((state) => state.ageConfirmed);
  if (!ready) return null;
  // The gate takes the navigator's place, so the address asked for is still there once it opens.
  return <AppFrame>{ageConfirmed ? <Screens /> : <AgeGate />}</AppFrame>;
}

function Screens() {
  useAccountUpkeep();
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: MODALS.includes(route.name) ? 'modal' : 'card',
        ...(CHARTS.includes(route.name) && { fullScreenGestureEnabled: false }),
      })}
      // An iOS modal is a card with safe areas of its own.
      screenLayout={({ route, children }) =>
        MODALS.includes(route.name) ? <SafeAreaProvider>{children}</SafeAreaProvider> : children
      }
    />
  );
}
