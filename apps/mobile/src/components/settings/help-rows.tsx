import { useT } from '../../hooks/use-t';
import { openOutside } from '../../services/outside-links';
import { SectionNote } from '../ui/section';
import { SettingRow } from './setting-row';

const HELPLINES = [
  { key: 'reset', name: '1-800-MY-RESET', number: '1-800-697-3738' },
  { key: 'gambler', name: '1-800-GAMBLER', number: '1-800-426-2537' },
] as const;

export function HelpRows() {
  const t = useT();
  return (
    <>
      <SectionNote text={t('settings.play.advice')} />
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
