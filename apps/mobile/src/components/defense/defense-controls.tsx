import { POSITIONS } from '@overline/core/sports';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Defense } from '../../hooks/defense/use-defense';
import { useT } from '../../hooks/use-t';
import { Chip } from '../ui/chip';
import { OptionSheet } from '../ui/option-sheet';

export function DefenseControls({ defense }: { defense: Defense }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.chips}>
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
    </View>
  );
}

// The chips wrap, since the stat's name says what every figure below means.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
