import type { PickFilters } from '@overline/core/picks/filters';
import type { PickRecord } from '@overline/core/settlement/record';
import { recordShare } from '@overline/core/settlement/standing';
import { router } from 'expo-router';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { makeStyles } from '../../../hooks/use-theme';
import { hrefs } from '../../../navigation/hrefs';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface TileProps {
  title: string;
  caption: string;
  href: string;
  icon?: IconName;
  label?: string;
}

function Tile({ title, caption, href, icon = 'chevron-forward', label }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => router.navigate(href)} style={styles.tile}>
      <View style={styles.words}>
        <Text variant="value">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      <Icon name={icon} size={15} color="muted" />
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
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const share = recordShare(record);
  const result =
    share !== null &&
    format.dotted(format.record(record.hits, record.misses), format.percent(share));
  const caption = t(result ? 'picks.monthRecord' : 'picks.noRecord');
  return (
    <View style={styles.tiles}>
      <Tile
        title={result || t('record.title')}
        caption={caption}
        label={format.dotted(t('record.title'), caption, result)}
        href={hrefs.trackRecord()}
      />
      <Tile
        title={t('props.title')}
        caption={t('picks.everyLine')}
        icon={premium ? undefined : 'lock-closed'}
        href={hrefs.props(filters)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 5,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.card,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
