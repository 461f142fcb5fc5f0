import type { PickRecord } from '@overline/core/settlement/record';
import { recordShare, standing } from '@overline/core/settlement/standing';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Card } from '../ui/card';
import { FigureRow } from '../ui/figure-row';
import { Text } from '../ui/text';
import { recordColor, RecordMeter } from './record-meter';
import { undecided } from './undecided';

export function RecordSummary({ record }: { record: PickRecord }) {
  const t = useT();
  const format = useFormat();
  const stands = standing(record);
  const leftOut = undecided(record, t).join(', ');
  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          { value: format.record(record.hits, record.misses), label: t('common.record') },
          {
            value: format.percent(recordShare(record)),
            label: t('common.hitRate'),
            color: recordColor(record),
          },
          { value: format.percent(record.breakEven), label: t('common.breakEven') },
        ]}
      />
      <RecordMeter record={record} style={styles.meter} />
      {stands && (
        <Text>
          {t(`record.verdicts.${stands.verdict}`)}
          {stands.verdict !== 'level' && stands.withinLuck && ` ${t('record.luck')}`}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t('record.method')}
        {leftOut && ` ${t('record.notCounted', { picks: leftOut })}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, meter: { marginTop: SPACE.xs } });
