import { Linking, Platform, StyleSheet, Switch, View } from 'react-native';
import type { NoticeSetting } from '../../hooks/account/use-notice-setting';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { SettingRow } from './setting-row';

/** Only a picture of the state: the whole row around it is the control. */
function SwitchFace({ on }: { on: boolean }) {
  const { colors } = useTheme();
  const onWeb = { frame: { inert: true }, thumb: { activeThumbColor: colors.onTeam } };
  return (
    <View aria-hidden style={styles.face} {...onWeb.frame}>
      <Switch
        value={on}
        trackColor={{ false: colors.neutral, true: colors.green }}
        thumbColor={colors.onTeam}
        {...onWeb.thumb}
      />
    </View>
  );
}

export function NoticeRow({ state, toggle }: NoticeSetting) {
  const t = useT();
  return (
    <>
      <SettingRow
        icon={state === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
        title={t('settings.notices.title')}
        caption={t(`settings.notices.${state}`)}
        role="switch"
        selected={state === 'on'}
        right={<SwitchFace on={state === 'on'} />}
        onPress={toggle}
      />
      {state === 'denied' && Platform.OS !== 'web' && (
        <SettingRow
          icon="open-outline"
          title={t('settings.notices.openSystem')}
          chevron
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ face: { pointerEvents: 'none' } });
