import type { Prop } from '@overline/core/api/picks';
import { useFormat } from '../../../hooks/use-format';
import { Text } from '../../ui/text';

/** Names the card that a sheet covers. */
export function SheetSubject({ card }: { card: Prop }) {
  const format = useFormat();
  return <Text color="muted">{format.dotted(card.name, format.pick(card))}</Text>;
}
