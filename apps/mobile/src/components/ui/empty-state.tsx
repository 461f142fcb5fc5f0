import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.ring}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.text}>
        {text}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.md,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: SPACE.md,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 300 },
  actions: { gap: SPACE.xs, minWidth: 160, marginTop: SPACE.lg },
}));
