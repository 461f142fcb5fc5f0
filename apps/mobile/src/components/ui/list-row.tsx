import type { ReactNode } from 'react';
import { View, type Role } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE, TOUCH } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  caption?: string;
  color?: ColorName;
  left?: ReactNode;
  /** Follows the title on its line. */
  badge?: ReactNode;
  right?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  role?: Role;
  selected?: boolean;
}

export function ListRow({ title, caption, color, left, badge, right, chevron, ...press }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {left}
      <View style={styles.words}>
        <Row gap={6}>
          <Text color={color} style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {right}
      {chevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  if (!press.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...press}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH + SPACE.xs,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  words: { flex: 1 },
  title: { flexShrink: 1 },
}));
