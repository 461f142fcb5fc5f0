import type { PickFilters } from '@overline/core/picks/filters';
import { isTodaysList, type ShownList } from '@overline/core/picks/list-state';
import type { Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useNow } from '../../../hooks/use-now';
import { useT } from '../../../hooks/use-t';
import { hrefs } from '../../../navigation/hrefs';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { LockedPicks } from '../locked-picks';

interface Props {
  sport: Sport;
  list: ShownList;
  filters: PickFilters;
}

export function ListFoot({ sport, list, filters }: Props) {
  const t = useT();
  const today = isTodaysList(list, useNow());
  return (
    <>
      <LockedPicks sport={sport} count={list.lockedCount} today={today} />
      {list.open && !list.lockedCount && (
        <Button
          variant="outline"
          label={t('picks.noMatch.seeProps')}
          onPress={() => router.navigate(hrefs.props(filters))}
        />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('picks.footnote')}
      </Text>
    </>
  );
}
