import { ScrollScreen } from '../../components/ui/scroll-screen';
import { SectionHeading } from '../../components/ui/section-heading';
import { useT } from '../../hooks/use-t';

export default function TrendsScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('tabs.trends')}>
      <SectionHeading title={t('tabs.trends')} />
    </ScrollScreen>
  );
}
