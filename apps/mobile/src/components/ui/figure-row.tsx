import { Fragment } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE, TOUCH } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { makeStyles } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { fitted, Text } from './text';
import { Touchable } from './touchable';

export interface Figure {
  value: string;
  label: string;
  color?: ColorName;
  /** For words in place of a number, such as "Line unavailable". */
  quiet?: boolean;
  /** Follows the label, to show what a press does. */
  icon?: IconName;
  onPress?: () => void;
}

/** In a narrower column, long spaced labels would touch the dividers. */
const ROOM_FOR_SPACING = 360;

function Cell({ value, label, color, quiet, icon, onPress }: Figure) {
  const styles = useStyles();
  const tight = useColumn().width < ROOM_FOR_SPACING;
  const Box = onPress ? Touchable : View;
  return (
    <Box accessible style={styles.cell} {...(onPress && { onPress })}>
      <Text
        variant={quiet ? 'caption' : 'figure'}
        color={quiet ? 'muted' : color}
        style={quiet && styles.quiet}
        {...fitted}
      >
        {value}
      </Text>
      <Row gap={2} style={styles.caption}>
        <Text
          variant="label"
          color="muted"
          style={[styles.label, tight && styles.tight]}
          {...fitted}
        >
          {label}
        </Text>
        {icon && <Icon name={icon} size={12} color="muted" />}
      </Row>
    </Box>
  );
}

/** Big figures over spaced capitals. `ruled` sets it apart as the foot of a card. */
export function FigureRow({ figures, ruled }: { figures: readonly Figure[]; ruled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, ruled && styles.ruled]}>
      {figures.map((figure, place) => (
        <Fragment key={place}>
          {place > 0 && <View style={styles.divider} />}
          <Cell {...figure} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', marginVertical: -SPACE.xs },
  ruled: {
    marginTop: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  cell: { flex: 1, minHeight: TOUCH, justifyContent: 'flex-start', padding: 2 },
  quiet: { paddingVertical: SPACE.xs },
  caption: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  tight: { letterSpacing: 0.3 },
  divider: { width: 1, marginVertical: 2, backgroundColor: colors.rule },
}));
