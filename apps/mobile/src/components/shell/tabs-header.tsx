import { SPORTS } from '@overline/core/sports';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_BAR, TOUCH } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { setSport, useSport } from '../../store/preferences';
import { IconButton } from '../ui/icon-button';
import { Mark } from '../ui/mark';
import { UnderlineTabs } from '../ui/underline-tabs';

export function SportSwitch() {
  const t = useT();
  const sport = useSport();
  const options = SPORTS.map((value) => ({ value, label: t(`sports.${value}.short`) }));
  return (
    <UnderlineTabs
      variant="header"
      label={t('common.sport')}
      options={options}
      value={sport}
      onChange={setSport}
    />
  );
}

export function TabsHeader() {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[HEADER_BAR, { marginTop: top }]}>
      <View style={styles.mark}>
        <Mark />
      </View>
      <SportSwitch />
      <View style={styles.actions}>
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => router.navigate(hrefs.search())}
        />
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => router.navigate(hrefs.settings())}
        />
      </View>
    </View>
  );
}

// The two ends are equal where there is room, which centres the switch.
const styles = StyleSheet.create({
  mark: { flex: 1, minWidth: 36, left: 10 },
  actions: { flex: 1, minWidth: 2 * TOUCH, flexDirection: 'row', justifyContent: 'flex-end' },
});
