import { ScrollScreen } from '../../components/ui/scroll-screen';
import { SectionHeading } from '../../components/ui/section-heading';
import { useT } from '../../hooks/use-t';

export default function GamesScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('tabs.games')}>
      <SectionHeading title={t('tabs.games')} />
    </ScrollScreen>
  );
}
