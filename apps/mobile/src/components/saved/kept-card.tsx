import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { itemName } from '../../format/saved';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { isFavorite, keyOf, kindOf, type Item } from '../../services/saved/items';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';
import { SubjectRow } from '../ui/subject-row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { SwipeToRemove } from './swipe-to-remove';

export interface KeptProps<Kept extends Item> {
  item: Kept;
  unsent: boolean;
  onRemove: (item: Item) => void;
}

interface Props extends KeptProps<Item> {
  caption: string;
  warning?: string;
  singledOut?: boolean;
  onOpen: () => void;
  children: ReactNode;
}

function subjectOf(item: Item) {
  if (!isFavorite(item)) return { subject: item, showStatus: item.state === 'pending' };
  const { player } = item;
  return { subject: { subjectId: player.id, name: player.name, player }, showStatus: true };
}

/** The frame of a saved pick or a favorite: it opens on a tap, and goes on a swipe or by its button. */
export function KeptCard({
  item,
  unsent,
  caption,
  warning,
  singledOut,
  onOpen,
  onRemove,
  children,
}: Props) {
  const styles = useStyles();
  const t = useT();
  const kind = kindOf(item);
  const note = unsent ? t('saved.unsent') : warning;
  const remove = () => onRemove(item);
  return (
    // The key keeps a recycled row from starting where the last one was swiped to.
    <SwipeToRemove key={keyOf(item)} label={t(`saved.${kind}.swipe`)} onRemove={remove}>
      {(swiping) => (
        <Card style={styles.card}>
          <Touchable onPress={swiping ? undefined : onOpen} style={styles.body}>
            <SubjectRow {...subjectOf(item)} caption={caption} />
            {children}
            {note ? (
              <Row gap={6}>
                <Icon
                  name={unsent ? 'cloud-upload-outline' : 'information-circle-outline'}
                  size={16}
                  color="caution"
                />
                <Text variant="caption" color="caution">
                  {note}
                </Text>
              </Row>
            ) : null}
          </Touchable>
          <IconButton
            icon={isFavorite(item) ? 'star' : 'trash-outline'}
            color={isFavorite(item) ? 'text' : 'muted'}
            size={20}
            label={t(`saved.${kind}.remove`, { name: itemName(t, item) })}
            onPress={swiping ? undefined : remove}
            style={styles.remove}
          />
          {singledOut && <View style={styles.ring} />}
        </Card>
      )}
    </SwipeToRemove>
  );
}

export function KeptCardSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.body}>
      <Row gap={10}>
        <Skeleton width={40} height={40} radius={RADIUS.pill} />
        <Skeleton width={150} height={28} />
      </Row>
      <Row spread>
        <Skeleton width={110} height={40} />
        <Skeleton width={130} height={40} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 0 },
  body: { gap: SPACE.sm, padding: SPACE.md },
  remove: { position: 'absolute', top: 10, right: 0 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));
