import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Injuries } from '../../hooks/injuries/use-injuries';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ListScreen } from '../ui/list-screen';
import { RowsSkeleton } from '../ui/rows-skeleton';
import { SectionHeading } from '../ui/section-heading';
import { InjuryFilters } from './injury-filters';
import { InjuryRow } from './injury-row';

function NoInjuries({ injuries: { query, setFilters } }: { injuries: Injuries }) {
  const t = useT();
  if (!query.data?.teams.length)
    return (
      <EmptyState icon="medkit-outline" title={t('injuries.noneTitle')} text={t('injuries.none')} />
    );
  return (
    <EmptyState
      icon="medkit-outline"
      title={t('injuries.noMatchTitle')}
      text={t('injuries.noMatch')}
    >
      <Button
        label={t('injuries.showAll')}
        onPress={() => setFilters({ team: undefined, status: undefined })}
      />
    </EmptyState>
  );
}

export function InjuriesPage({ injuries }: { injuries: Injuries }) {
  const { query, items, sport, team, status } = injuries;
  const t = useT();
  return (
    <ListScreen
      flush
      title={t('injuries.title')}
      pinned={<InjuryFilters injuries={injuries} />}
      query={query}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) =>
        item.kind === 'player' ? (
          <InjuryRow injury={item.injury} />
        ) : (
          <View style={index > 0 && styles.laterTeam}>
            <SectionHeading
              title={teamById(item.id).name}
              note={t('injuries.players', { count: item.count })}
            />
          </View>
        )
      }
      skeleton={<RowsSkeleton />}
      empty={<NoInjuries injuries={injuries} />}
      resetKey={`${sport} ${team?.id} ${status}`}
    />
  );
}

const styles = StyleSheet.create({ laterTeam: { paddingTop: SPACE.xl } });
