import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const FAR_ENOUGH = 96;

interface Props {
  label: string;
  onRemove: () => void;
  /** A mouse's swipe ends in a click, which the card must ignore while `swiping`. */
  children: (swiping: boolean) => ReactNode;
}

/** The card inside needs a button that does the same, for those who cannot swipe. */
export function SwipeToRemove({ label, onRemove, children }: Props) {
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={FAR_ENOUGH}
      overshootRight={false}
      containerStyle={styles.frame}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon name="trash" color="page" />
          <Text variant="title" color="page">
            {label}
          </Text>
        </View>
      )}
    >
      {children(swiping)}
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: RADIUS.card },
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.red,
  },
}));
