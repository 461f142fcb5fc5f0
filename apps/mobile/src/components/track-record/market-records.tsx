import type { Market } from '@overline/core/markets';
import type { PickRecord } from '@overline/core/settlement/record';
import { recordShare } from '@overline/core/settlement/standing';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { recordColor, RecordMeter } from './record-meter';

export function MarketRecords({
  markets,
}: {
  markets: readonly (PickRecord & { market: Market })[];
}) {
  const t = useT();
  const format = useFormat();
  return (
    <View>
      {markets.map((record) => (
        <ListRow
          key={record.market}
          title={t(`markets.${record.market}.long`)}
          caption={format.dotted(
            format.record(record.hits, record.misses),
            t('record.breakEvenAt', { percent: format.percent(record.breakEven) }),
          )}
          right={
            <>
              <RecordMeter record={record} style={styles.meter} />
              <Text variant="value" color={recordColor(record)} align="right" style={styles.share}>
                {format.percent(recordShare(record))}
              </Text>
            </>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ meter: { width: '30%' }, share: { minWidth: 38 } });
