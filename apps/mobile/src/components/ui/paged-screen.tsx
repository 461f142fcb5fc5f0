import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import type { Choice } from './choice';
import { Segmented } from './segmented';

interface Props<Page> extends Choice<Page> {
  label: string;
  /** The chosen page, which is a whole screen. */
  children: ReactNode;
}

/** A tab of several pages. The switch stands outside them, so it slides and keeps the focus. */
export function PagedScreen<Page extends string>({ children, ...choice }: Props<Page>) {
  const styles = useStyles();
  const reach = { inert: !useIsFocused() };
  return (
    <View style={styles.screen} {...reach}>
      <View role="navigation" aria-label={choice.label} style={COLUMN}>
        <Segmented {...choice} />
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
