import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { itemName } from '../../format/saved';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { isFavorite, keyOf, kindOf, type Item } from '../../services/saved/items';
import { StatusBadge } from '../ui/badge';
import { Card } from '../ui/card';
import { Disc } from '../ui/disc';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';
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

function Subject({ item, caption }: Pick<Props, 'item' | 'caption'>) {
  const styles = useStyles();
  const { player } = item;
  const { name, subjectId } = isFavorite(item) ? { ...item.player, subjectId: null } : item;
  return (
    <Row gap={10} style={styles.subject}>
      <Disc teamId={player ? player.teamId : subjectId} name={player?.name} />
      <View style={styles.words}>
        <Row gap={6}>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          {player && (isFavorite(item) || item.state === 'pending') && (
            <StatusBadge status={player.status} />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </Row>
  );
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
            <Subject item={item} caption={caption} />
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
  subject: { paddingRight: TOUCH - SPACE.md },
  words: { flex: 1 },
  name: { flexShrink: 1 },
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
