import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { openOutside } from '../../services/outside-links';
import { Text } from '../ui/text';
import { SettingRow } from './settings-section';

const HELPLINES = [
  { key: 'reset', name: '1-800-MY-RESET', number: '1-800-697-3738' },
  { key: 'gambler', name: '1-800-GAMBLER', number: '1-800-426-2537' },
] as const;

export function HelpRows() {
  const t = useT();
  return (
    <>
      <Text color="muted" style={styles.advice}>
        {t('settings.play.advice')}
      </Text>
      {HELPLINES.map(({ key, name, number }) => (
        <SettingRow
          key={key}
          icon="call-outline"
          role="link"
          title={t('settings.play.call', { name })}
          caption={t(`settings.play.${key}`)}
          chevron
          onPress={() => openOutside(`tel:+${number}`, t('settings.play.dial', { number }))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ advice: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs } });
