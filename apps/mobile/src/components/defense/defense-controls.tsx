import { POSITIONS } from '@overline/core/sports';
import { useState } from 'react';
import type { Defense } from '../../hooks/defense/use-defense';
import { useT } from '../../hooks/use-t';
import { Chip, ChipWrap } from '../ui/chip';
import { OptionSheet } from '../ui/option-sheet';

export function DefenseControls({ defense }: { defense: Defense }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  return (
    <ChipWrap>
      {POSITIONS[defense.sport].map((position) => (
        <Chip
          key={position}
          label={position}
          selected={position === defense.position}
          onPress={() => defense.setPosition(position)}
        />
      ))}
      <Chip
        kind="menu"
        label={t(`markets.${defense.stat}.long`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={t('defense.stat')}
          options={defense.stats.map((value) => ({ value, label: t(`markets.${value}.long`) }))}
          value={defense.stat}
          onChange={defense.setStat}
          onClose={() => setChoosing(false)}
        />
      )}
    </ChipWrap>
  );
}
