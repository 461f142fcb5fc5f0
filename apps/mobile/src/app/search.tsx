import { PlayersPage } from '../components/search/players-page';
import { SportSwitch } from '../components/shell/tabs-header';
import { ScreenHeader } from '../components/ui/screen-header';
import { usePlayerSearch } from '../hooks/search/use-player-search';
import { useT } from '../hooks/use-t';

export default function SearchScreen() {
  const t = useT();
  return (
    <PlayersPage
      search={usePlayerSearch()}
      title={t('common.search')}
      header={<ScreenHeader middle={<SportSwitch />} />}
      autoFocus
    />
  );
}
