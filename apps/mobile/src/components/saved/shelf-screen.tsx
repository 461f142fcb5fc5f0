import type { KeptKind } from '@overline/core/accounts/gating';
import type { ComponentProps } from 'react';
import type { Shelf } from '../../hooks/saved/use-shelf';
import { useT } from '../../hooks/use-t';
import { ListScreen } from '../ui/list-screen';
import { Repeat } from '../ui/skeleton';
import { Text } from '../ui/text';
import { KeptCardSkeleton } from './kept-card';
import { EmptyShelf, FreePlaces, OtherSport } from './shelf-parts';

type Props<Kind extends KeptKind, Row> = { shelf: Shelf<Kind> } & Omit<
  ComponentProps<typeof ListScreen<Row>>,
  'title' | 'query' | 'skeleton' | 'empty'
>;

/** What My Picks and Favorites share around their cards. */
export function ShelfScreen<Kind extends KeptKind, Row>({
  shelf,
  above,
  ...list
}: Props<Kind, Row>) {
  const t = useT();
  const kind: KeptKind = shelf.kind;
  return (
    <ListScreen
      title={t(`saved.${kind}.title`)}
      query={shelf.query}
      resetKey={shelf.sport}
      above={
        (above || !!shelf.placesTaken || shelf.elsewhere > 0) && (
          <>
            {above}
            <FreePlaces {...shelf} />
            <OtherSport {...shelf} />
          </>
        )
      }
      below={
        shelf.items.length > 0 && (
          <Text variant="caption" color="muted" align="center">
            {t(`saved.${kind}.hint`)}
          </Text>
        )
      }
      skeleton={
        <Repeat times={3}>
          <KeptCardSkeleton />
        </Repeat>
      }
      empty={<EmptyShelf {...shelf} />}
      {...list}
    />
  );
}
