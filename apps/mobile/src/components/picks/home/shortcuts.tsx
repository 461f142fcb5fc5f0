import type { PickFilters } from '@overline/core/picks/filters';
import type { PickRecord } from '@overline/core/settlement/record';
import { recordShare } from '@overline/core/settlement/standing';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { hrefs } from '../../../navigation/hrefs';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface ShortcutProps {
  title: string;
  /** Quiet words before the title. */
  lead?: string;
  href: string;
  icon?: IconName;
  label?: string;
}

function Shortcut({ title, lead, href, icon = 'chevron-forward', label }: ShortcutProps) {
  return (
    <Touchable label={label} onPress={() => router.navigate(href)} style={styles.shortcut}>
      <Text variant="caption" color="muted" style={styles.words}>
        {lead ? `${lead}: ` : null}
        <Text variant="control">{title}</Text>
      </Text>
      <Icon name={icon} size={13} color="muted" />
    </Touchable>
  );
}

interface Props {
  record: PickRecord;
  /** All props opens with these. */
  filters: PickFilters;
  premium: boolean;
}

/** How the picks have really done, and the way to every other line. */
export function Shortcuts({ record, filters, premium }: Props) {
  const t = useT();
  const format = useFormat();
  const share = recordShare(record);
  const lead = t('picks.monthRecord');
  const result = format.dotted(format.record(record.hits, record.misses), format.percent(share));
  const words =
    share === null
      ? { title: t('record.title') }
      : { title: result, lead, label: format.dotted(t('record.title'), lead, result) };
  return (
    <View style={styles.line}>
      <Shortcut {...words} href={hrefs.trackRecord()} />
      <Shortcut
        title={t('props.title')}
        icon={premium ? undefined : 'lock-closed'}
        href={hrefs.props(filters)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets' own height stands in for the gaps around this line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    marginVertical: -SPACE.sm,
  },
  shortcut: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1 },
});
