import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PlayerSearch } from '../../hooks/search/use-player-search';
import { useToday } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { ListScreen } from '../ui/list-screen';
import { RowsSkeleton } from '../ui/rows-skeleton';
import { SectionHeading } from '../ui/section-heading';
import { TextField } from '../ui/text-field';
import { NoMatches } from './no-matches';
import { PlayerRow, type ListedPlayer } from './player-row';
import { RecentSearches } from './recent-searches';

const LONGEST_SEARCH = 60;

interface Props {
  search: PlayerSearch;
  title: string;
  header?: ReactNode;
  autoFocus?: boolean;
}

function SearchField({
  search: { text, setText },
  autoFocus,
}: Pick<Props, 'search' | 'autoFocus'>) {
  const t = useT();
  return (
    <View style={styles.field}>
      <TextField
        label={t('search.field')}
        placeholder={t('search.field')}
        icon="search-outline"
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="search"
        maxLength={LONGEST_SEARCH}
        right={
          text !== '' && (
            <IconButton
              icon="close-circle"
              size={18}
              color="muted"
              label={t('search.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
    </View>
  );
}

function SlateHeading({ players = [] }: { players?: readonly ListedPlayer[] }) {
  const t = useT();
  const today = useToday();
  if (!players.length) return null;
  const allToday = players.every(({ nextGame }) => nextGame?.day === today);
  const priced = players.some(({ lines }) => lines?.length);
  return (
    <SectionHeading
      title={t(allToday ? 'search.today' : 'search.upNext')}
      note={priced ? t('search.mainLines') : undefined}
    />
  );
}

/** The search field over its matches, or over recent searches and the players who play next. */
export function PlayersPage({ search, autoFocus, ...screen }: Props) {
  const t = useT();
  const { sport, typed, query, players, open } = search;
  return (
    <ListScreen<ListedPlayer>
      {...screen}
      pinned={<SearchField search={search} autoFocus={autoFocus} />}
      above={
        !typed && (
          <>
            <RecentSearches search={search} />
            <SlateHeading players={players} />
          </>
        )
      }
      flush
      query={query}
      data={players}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PlayerRow player={item} onPress={() => open(item)} />}
      resetKey={`${sport} ${typed}`}
      skeleton={<RowsSkeleton />}
      empty={
        typed ? (
          <NoMatches search={search} />
        ) : (
          <EmptyState icon="search-outline" title={t('search.idleTitle')} text={t('search.idle')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACE.xs } });
