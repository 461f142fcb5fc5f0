import { router } from 'expo-router';
import { z } from 'zod';
import { FavoriteCard } from '../../components/saved/favorite-card';
import { MyPicks } from '../../components/saved/my-picks';
import { VisitorShelf } from '../../components/saved/shelf-parts';
import { ShelfScreen } from '../../components/saved/shelf-screen';
import { PagedScreen } from '../../components/ui/paged-screen';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { useLinkedPick } from '../../hooks/saved/use-linked-pick';
import { useShelf } from '../../hooks/saved/use-shelf';
import { useParams } from '../../hooks/use-params';
import { useT } from '../../hooks/use-t';
import { SAVED_PAGES } from '../../navigation/hrefs';
import { removeItem } from '../../services/saved/keep';
import { useSignedIn } from '../../store/session';

const KINDS = { picks: 'savedPicks', favorites: 'favorites' } as const;

function PicksPage() {
  const shelf = useShelf('savedPicks');
  const linkedId = useLinkedPick(shelf.all);
  return <MyPicks shelf={shelf} linkedId={linkedId} onRemove={removeItem} />;
}

function FavoritesPage() {
  const shelf = useShelf('favorites');
  return (
    <ShelfScreen
      shelf={shelf}

      data={shelf.items}
      keyExtractor={({ playerId }) => playerId}
      renderItem={({ item }) => (
        <FavoriteCard item={item} unsent={shelf.isUnsent(item)} onRemove={removeItem} />
      )}
    />
  );
}

export default function SavedScreen() {
  const t = useT();
  const signedIn = useSignedIn();
  const { page = 'picks' } = useParams({ page: z.enum(SAVED_PAGES) });
  const Page = page === 'picks' ? PicksPage : FavoritesPage;
  return (
    <PagedScreen
      label={t('tabs.saved')}
      options={SAVED_PAGES.map((value) => ({ value, label: t(`saved.${KINDS[value]}.title`) }))}
      value={page}
      onChange={(value) => router.setParams({ page: value, pick: undefined })}
    >
      {signedIn ? (
        <Page />
      ) : (
        <ScrollScreen title={t('tabs.saved')}>
          <VisitorShelf kind={KINDS[page]} />
        </ScrollScreen>
      )}
    </PagedScreen>
  );
}
