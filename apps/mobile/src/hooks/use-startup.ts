import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { icons, medium, regular, semibold } from '../constants/font-files';
import { FONTS } from '../constants/typography';
import { followDeviceState } from '../services/device-state';
import { queryClient } from '../services/query-client';
import { storesRestored } from '../store/persisted-store';
import { useServices } from './use-services';

const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  [FONTS.semibold]: semibold,
  [FONTS.icons]: icons,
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
