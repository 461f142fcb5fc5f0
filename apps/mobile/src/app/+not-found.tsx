import { NotFoundState } from '../components/ui/failed-state';
import { Screen } from '../components/ui/screen';
import { ScreenHeader } from '../components/ui/screen-header';
import { useT } from '../hooks/use-t';

export default function NotFoundScreen() {
  const t = useT();
  return (
    <Screen title={t('trouble.notFoundTitle')} header={<ScreenHeader />}>
      <NotFoundState />
    </Screen>
  );
}
