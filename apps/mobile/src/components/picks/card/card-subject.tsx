import type { Prop } from '@overline/core/api/picks';
import { useFormat } from '../../../hooks/use-format';
import { SubjectRow } from '../../ui/subject-row';

export function CardSubject({ card }: { card: Prop }) {
  const format = useFormat();
  return (
    <SubjectRow
      subject={card}
      caption={format.dotted(card.player?.position, format.game(card.game))}
      showStatus={card.game.state !== 'final'}
    />
  );
}
