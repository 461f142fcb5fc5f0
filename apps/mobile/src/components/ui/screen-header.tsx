import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_BAR, SPACE, TOUCH } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useBack } from '../../hooks/use-back';
import { useT } from '../../hooks/use-t';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title?: string;
  /** Stands in place of a title. */
  middle?: ReactNode;
  /** A cross in place of the arrow back. */
  modal?: boolean;
}

/** The header of a pushed or modal screen. */
export function ScreenHeader({ title, middle, modal }: Props) {
  const t = useT();
  const back = useBack();
  const { top } = useSafeAreaInsets();
  // An iOS modal is a card that starts below the status bar.
  const marginTop = modal && Platform.OS === 'ios' ? SPACE.xs : top;
  return (
    <View style={[HEADER_BAR, { marginTop }]}>
      <IconButton
        icon={modal ? 'close' : 'chevron-back'}
        label={t(modal ? 'common.close' : 'common.back')}
        onPress={back}
      />
      <View style={styles.middle}>
        {title ? (
          <Text
            variant="heading"
            role="heading"
            aria-level={1}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={FONT_SCALE.fitted}
          >
            {title}
          </Text>
        ) : (
          <View style={styles.centred}>{middle}</View>
        )}
      </View>
      <View style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
  centred: { alignItems: 'center' },
  end: { minWidth: TOUCH },
});
