import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONTS } from '../constants/typography';
import { followDeviceState } from '../services/device-state';
import { queryClient } from '../services/query-client';
import { storesRestored } from '../store/persisted-store';
import { useServices } from './use-services';

const FONT_FILES = {
  [FONTS.regular]: Oswald_400Regular,
  [FONTS.medium]: Oswald_500Medium,
  [FONTS.semibold]: Oswald_600SemiBold,
  ...Ionicons.font,
};

/** Starts the app, and holds the splash screen until fonts, stores and cache have been read. */
export function useStartup(): { ready: boolean } {
  const { clock } = useServices();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const cacheRestored = !useIsRestoring();
  const [restored, setRestored] = useState(false);
  // The system's typeface is better than no app.
  const ready = (fontsLoaded || fontError !== null) && cacheRestored && restored;

  useEffect(() => void storesRestored().then(() => setRestored(true)), []);
  useEffect(() => followDeviceState(), []);
  useEffect(() => clock.onChange(() => void queryClient.invalidateQueries()), [clock]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return { ready };
}
