import { ScrollScreen } from '../../components/ui/scroll-screen';
import { SectionHeading } from '../../components/ui/section-heading';
import { useT } from '../../hooks/use-t';

export default function PicksScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('tabs.picks')}>
      <SectionHeading title={t('tabs.picks')} />
    </ScrollScreen>
  );
}
