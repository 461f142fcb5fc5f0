import { ScrollScreen } from '../../components/ui/scroll-screen';
import { SectionHeading } from '../../components/ui/section-heading';
import { useT } from '../../hooks/use-t';

export default function SavedScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('tabs.saved')}>
      <SectionHeading title={t('tabs.saved')} />
    </ScrollScreen>
  );
}
