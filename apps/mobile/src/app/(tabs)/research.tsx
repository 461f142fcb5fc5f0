import { ScrollScreen } from '../../components/ui/scroll-screen';
import { SectionHeading } from '../../components/ui/section-heading';
import { useT } from '../../hooks/use-t';

export default function ResearchScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('tabs.research')}>
      <SectionHeading title={t('tabs.research')} />
    </ScrollScreen>
  );
}
