import type { RankedPick } from '@overline/core/api/picks';
import { cardState } from '@overline/core/picks/card-state';
import type { SampleWindow } from '@overline/core/samples/sample';
import { useState, type ComponentProps } from 'react';
import type { CardActions } from '../../hooks/picks/use-card-actions';
import { useNow } from '../../hooks/use-now';
import { ListScreen } from '../ui/list-screen';
import { FiguresSheet } from './card/figures-sheet';
import { PickCard, type CardSheet } from './card/pick-card';
import { SampleSheet } from './card/sample-sheet';

interface Props extends Omit<ComponentProps<typeof ListScreen<RankedPick>>, 'renderItem'> {
  actions: CardActions;
}

/** A screen of pick cards. Cards are recycled, so their windows and sheets are kept here. */
export function PickList({ actions: { isSaved, ...actions }, ...list }: Props) {
  const now = useNow();
  const [windows, setWindows] = useState<Record<string, SampleWindow>>({});
  const [sheet, setSheet] = useState<CardSheet>();
  const windowOf = ({ id }: RankedPick) => windows[id] ?? 'l10';
  const covered = list.data?.find(({ id }) => id === sheet?.pickId);
  const close = () => setSheet(undefined);
  // A pick can leave the list while its sheet is open.
  if (sheet && !covered) close();

  return (
    <>
      <ListScreen
        {...list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PickCard
            pick={item}
            state={cardState(item, now)}
            window={windowOf(item)}
            saved={isSaved(item)}
            openSheet={setSheet}
            {...actions}
          />
        )}
      />
      {covered && sheet?.kind === 'sample' && (
        <SampleSheet
          card={covered}
          value={windowOf(covered)}
          onChange={(window) => setWindows({ ...windows, [covered.id]: window })}
          onClose={close}
        />
      )}
      {covered && sheet?.kind === 'figures' && (
        <FiguresSheet card={covered} window={windowOf(covered)} onClose={close} />
      )}
    </>
  );
}
