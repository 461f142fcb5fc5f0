import { router } from 'expo-router';
import { z } from 'zod';
import { DefensePage } from '../../components/defense/defense-page';
import { InjuriesPage } from '../../components/injuries/injuries-page';
import { PlayersPage } from '../../components/search/players-page';
import { PagedScreen } from '../../components/ui/paged-screen';
import { useDefense } from '../../hooks/defense/use-defense';
import { useInjuries } from '../../hooks/injuries/use-injuries';
import { usePlayerSearch } from '../../hooks/search/use-player-search';
import { useParams } from '../../hooks/use-params';
import { useT } from '../../hooks/use-t';
import { RESEARCH_PAGES } from '../../navigation/hrefs';

function Players() {
  const t = useT();
  return <PlayersPage title={t('games.players')} search={usePlayerSearch()} />;
}

function Defense() {
  return <DefensePage defense={useDefense()} />;
}

function Injuries() {
  return <InjuriesPage injuries={useInjuries()} />;
}

const PAGES = {
  players: { title: 'games.players', Page: Players },
  defense: { title: 'defense.title', Page: Defense },
  injuries: { title: 'injuries.title', Page: Injuries },
} as const;

export default function ResearchScreen() {
  const t = useT();
  const { page = 'players' } = useParams({ page: z.enum(RESEARCH_PAGES) });
  const { Page } = PAGES[page];
  return (
    <PagedScreen
      label={t('tabs.research')}
      options={RESEARCH_PAGES.map((value) => ({ value, label: t(PAGES[value].title) }))}
      value={page}
      onChange={(next) => router.setParams({ page: next })}
    >
      <Page />
    </PagedScreen>
  );
}
