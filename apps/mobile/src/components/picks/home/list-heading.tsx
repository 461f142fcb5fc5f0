import { oddsTime } from '@overline/core/picks/card-state';
import { isTodaysList, type ShownList } from '@overline/core/picks/list-state';
import { useFormat } from '../../../hooks/use-format';
import { useNow } from '../../../hooks/use-now';
import { useT } from '../../../hooks/use-t';
import { SectionHeading } from '../../ui/section-heading';

export function ListHeading({ list }: { list: ShownList | undefined }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const pricedAt = oddsTime(list?.picks ?? []);
  return (
    <SectionHeading
      title={t(!list || isTodaysList(list, now) ? 'picks.today' : 'picks.latest')}
      note={pricedAt ? t('common.updated', { when: format.moment(pricedAt) }) : undefined}
    />
  );
}
