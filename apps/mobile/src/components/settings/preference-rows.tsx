import { preferencesSchema, type Preferences } from '@overline/core/api/accounts';
import { useT } from '../../hooks/use-t';
import { ChoiceRow } from './choice-row';

const { locale: locales, theme: themes } = preferencesSchema.shape;

interface Props extends Pick<Preferences, 'locale' | 'theme'> {
  onChange: (changes: Partial<Preferences>) => void;
}

export function PreferenceRows({ locale, theme, onChange }: Props) {
  const t = useT();
  return (
    <>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        options={locales.options.map((value) => ({ value, label: t(`settings.locales.${value}`) }))}
        value={locale}
        onChange={(value) => onChange({ locale: value })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={themes.options.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => onChange({ theme: value })}
      />
    </>
  );
}
