import { oddsTime } from '@overline/core/picks/card-state';
import type { PropSort } from '@overline/core/picks/ranking';
import { StyleSheet } from 'react-native';
import type { PropList } from '../../../hooks/picks/use-props';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** How many props there are, in what order, and the time of their odds. */
export function PropCount({ list, sort }: { list: PropList; sort: PropSort }) {
  const t = useT();
  const format = useFormat();
  const pricedAt = oddsTime(list.props);
  if (pricedAt === null) return null;
  return (
    <Row spread style={styles.line}>
      <Text variant="caption" color="muted">
        {format.dotted(t('props.count', { count: list.total }), t(`props.sortedBy.${sort}`))}
      </Text>
      <Text variant="caption" color="muted">
        {t('common.updated', { when: format.moment(pricedAt) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexWrap: 'wrap', rowGap: 0 } });
