import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, STACK_GAP } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useScrolling } from '../../hooks/use-scrolling';
import { QueryFallback, StaleNotice, type ShownQuery } from './query-view';
import { Screen, type ScreenProps } from './screen';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'onEndReached'
  | 'drawDistance'
>;

interface Props<Item> extends ScreenProps, ListProps<Item> {
  /** The query behind the items, whose loading, failure and age the list shows. */
  query: ShownQuery;
  skeleton: ReactNode;
  /** Shown when the query has answered and there are no items. */
  empty: ReactNode;
  /** These two scroll with the items. */
  above?: ReactNode;
  below?: ReactNode;
  /** No space between items, for ruled rows. */
  flush?: boolean;
  /** The list returns to its top when this changes. */
  resetKey?: string;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

const Gap = () => <View style={styles.gap} />;
// Otherwise a change of filter would follow a remaining item down the list.
const UNANCHORED = { disabled: true };

export function ListScreen<Item>({
  title,
  header,
  pinned,
  footer,
  query,
  skeleton,
  empty,
  above,
  below,
  flush,
  resetKey,
  listRef,
  ...list
}: Props<Item>) {
  const { props, padding } = useScrolling({ refreshable: true, hasFooter: !!footer });
  const { gutter } = useColumn();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ref, resetKey]);

  return (
    <Screen title={title} header={header} pinned={pinned} footer={footer}>
      <FlashList
        ref={ref}
        tabIndex={0}
        contentContainerStyle={{ ...padding, paddingHorizontal: gutter }}
        maintainVisibleContentPosition={UNANCHORED}
        ItemSeparatorComponent={flush ? undefined : Gap}
        ListHeaderComponent={
          <>
            <StaleNotice query={query} style={styles.notice} />
            {above ? <View style={[styles.above, !flush && styles.notice]}>{above}</View> : null}
          </>
        }
        ListEmptyComponent={
          <View>{query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}</View>
        }
        ListFooterComponent={below ? <View style={styles.below}>{below}</View> : null}
        {...props}
        {...list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gap: { height: STACK_GAP },
  notice: { marginBottom: SPACE.sm },
  above: { gap: 6 },
  below: { gap: STACK_GAP, paddingTop: STACK_GAP },
});
