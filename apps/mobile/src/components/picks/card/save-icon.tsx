import type { Prop } from '@overline/core/api/picks';
import type { CardState } from '@overline/core/picks/card-state';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { IconButton } from '../../ui/icon-button';

interface Props {
  card: Prop;
  state: CardState;
  saved: boolean;
  onToggle: (card: Prop) => void;
}

/** Lies over a card's corner, for as long as its line can be saved or is. */
export function SaveIcon({ card, state, saved, onToggle }: Props) {
  const t = useT();
  const format = useFormat();
  if (state !== 'open' && !saved) return null;
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      size={22}
      label={t('picks.card.save', { name: card.name, pick: format.pick(card) })}
      selected={saved}
      onPress={() => onToggle(card)}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 6, right: 0 } });
