import { LegalPage } from '../components/settings/legal-page';
import { useT } from '../hooks/use-t';

const SECTIONS = ['service', 'adults', 'figures', 'account', 'plans', 'use', 'names'] as const;

export default function TermsScreen() {
  const t = useT();
  const sections = SECTIONS.map((key) => ({
    title: t(`legal.terms.${key}.title`),
    text: t(`legal.terms.${key}.text`),
  }));
  return <LegalPage title={t('legal.terms.title')} sections={sections} />;
}
