import { LegalPage } from '../components/settings/legal-page';
import { useT } from '../hooks/use-t';

const SECTIONS = ['kept', 'phone', 'use', 'sharing', 'erasing'] as const;

export default function PrivacyScreen() {
  const t = useT();
  const sections = SECTIONS.map((key) => ({
    title: t(`legal.privacy.${key}.title`),
    text: t(`legal.privacy.${key}.text`),
  }));
  return <LegalPage title={t('legal.privacy.title')} sections={sections} />;
}
