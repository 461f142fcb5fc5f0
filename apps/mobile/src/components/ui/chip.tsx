import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PAGE_MARGIN, PILL_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

const END_ICONS = { toggle: null, menu: 'chevron-down', clear: 'close' } as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `menu` opens a sheet and has a chevron; `clear` is an active filter that a press removes. */
  kind?: keyof typeof END_ICONS;
  selected?: boolean;
  /** Drawn in place of the label, which screen readers still say. */
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  kind = 'toggle',
  selected = kind === 'clear',
  icon,
}: Props) {
  const styles = useStyles();
  const t = useT();
  const ink = selected ? 'page' : 'text';
  const shownIcon = icon ?? END_ICONS[kind];
  return (
    <Touchable
      label={kind === 'clear' ? t('common.clear', { name: label }) : label}
      selected={kind === 'toggle' ? selected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={SPACE.xs} style={[styles.chip, selected && styles.selected]}>
        {!icon && (
          <Text
            variant="control"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={FONT_SCALE.fitted}
          >
            {label}
          </Text>
        )}
        {shownIcon && <Icon name={shownIcon} size={icon ? 18 : 14} color={ink} />}
      </Row>
    </Touchable>
  );
}

/** Chips in one line that scrolls from edge to edge of the page. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }) {
  return <View style={useStyles().wrap}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  target: { borderRadius: RADIUS.pill },
  chip: {
    justifyContent: 'center',
    height: PILL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.pill,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chips: { gap: 6, paddingHorizontal: PAGE_MARGIN },
}));
