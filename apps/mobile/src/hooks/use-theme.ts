import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type Scheme } from '../constants/colors';

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

/** Makes a hook that gives these styles in the present theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = use(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
