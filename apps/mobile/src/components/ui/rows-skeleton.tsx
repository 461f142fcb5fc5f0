import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { Row } from './row';
import { Repeat, Skeleton } from './skeleton';

/** In the place of a list of ruled rows, each with a disc and two lines. */
export function RowsSkeleton() {
  return (
    <Repeat times={9} gap={0}>
      <Row gap={10} style={styles.row}>
        <Skeleton width={34} height={34} radius={RADIUS.pill} />
        <View style={styles.words}>
          <Skeleton width="45%" />
          <Skeleton width="70%" height={10} />
        </View>
      </Row>
    </Repeat>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  words: { flex: 1, gap: SPACE.sm },
});
