import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SportSwitch } from '../shell/tabs-header';
import { ScreenHeader } from '../ui/screen-header';

/** The header of a pushed screen that shows one sport at a time. */
export function SportHeader({ title }: { title: string }) {
  return (
    <>
      <ScreenHeader title={title} />
      <View style={styles.switch}>
        <SportSwitch />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center', marginTop: -SPACE.sm } });
