import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/layout';
import { useBottomInset } from '../../hooks/use-scrolling';
import { makeStyles } from '../../hooks/use-theme';
import { PageTitle } from './page-title';

export interface ScreenProps {
  /** The page's title in a browser. */
  title: string | undefined;
  /** Stays above what scrolls, from edge to edge. */
  header?: ReactNode;
  /** Stays below the header, inside the column. */
  pinned?: ReactNode;
  /** Stays below what scrolls, inside the column. */
  footer?: ReactNode;
}

/** The frame that ScrollScreen and ListScreen share. */
export function Screen({
  title,
  header,
  pinned,
  footer,
  children,
}: ScreenProps & { children: ReactNode }) {
  const styles = useStyles();
  const bottom = useBottomInset();
  // A browser keeps hidden tabs in the page, where the Tab key would still reach them.
  const reach = { inert: !useIsFocused() };
  return (
    // On iOS the scroll view makes room for the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      role="main"
      style={styles.screen}
      {...reach}
    >
      <PageTitle title={title} />
      {header}
      {pinned ? <View style={COLUMN}>{pinned}</View> : null}
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { ...COLUMN, paddingTop: SPACE.sm },
}));
