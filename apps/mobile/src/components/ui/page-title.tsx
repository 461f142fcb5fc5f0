import Head from 'expo-router/head';
import { Platform } from 'react-native';
import { useLanguage } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';

/** Tells a browser the page's title, language and colours. On iOS, Head would start Handoff. */
export function PageTitle({ title }: { title?: string }) {
  const language = useLanguage();
  const { scheme, colors } = useTheme();
  if (Platform.OS !== 'web') return null;
  return (
    <Head>
      <html lang={language} />
      <title>{title ? `${title} · Overline` : 'Overline'}</title>
      <meta name="color-scheme" content={scheme} />
      <meta name="theme-color" content={colors.page} />
    </Head>
  );
}
