import type { PickFilters } from '@overline/core/picks/filters';
import type { Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useT } from '../../../hooks/use-t';
import { hrefs } from '../../../navigation/hrefs';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

interface Props {
  sport: Sport;
  premium: boolean;
  filters: PickFilters;
  onClear: () => void;
}

/** A filter that leaves nothing leads on to All props, or to the plan that opens it. */
export function NoMatch({ sport, premium, filters, onClear }: Props) {
  const t = useT();
  const href = premium ? hrefs.props(filters) : hrefs.paywall('picks', sport);
  return (
    <EmptyState
      icon="funnel-outline"
      title={t(premium ? 'picks.noMatch.title' : 'picks.noMatch.freeTitle')}
      text={t(premium ? 'picks.noMatch.premium' : 'picks.noMatch.free')}
    >
      <Button
        label={t(premium ? 'picks.noMatch.seeProps' : 'picks.locked.unlock')}
        onPress={() => router.navigate(href)}
      />
      <Button variant="plain" label={t('picks.filters.clear')} onPress={onClear} />
    </EmptyState>
  );
}
