import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/layout';
import { useAgeGate } from '../../hooks/use-age-gate';
import { Disclaimer } from '../settings/disclaimer';
import { ScrollScreen } from '../ui/scroll-screen';
import { BirthdayStep, BlockedStep, YearStep } from './age-steps';
import { Welcome } from './welcome';

function CurrentStep() {
  const { blocked, year, verdict, edit, submit } = useAgeGate();
  if (blocked) return <BlockedStep />;
  if (verdict === 'ask_birthday')
    return <BirthdayStep year={year} onAnswer={submit} onBack={() => edit(year)} />;
  return (
    <YearStep
      year={year}
      wrong={verdict === 'not_a_year'}
      onEdit={edit}
      onSubmit={() => submit()}
    />
  );
}

export function AgeGate() {
  const { top } = useSafeAreaInsets();
  return (
    <ScrollScreen title={undefined} header={<View style={{ height: top }} />}>
      <View style={styles.page}>
        <Welcome />
        <CurrentStep />
        <Disclaimer />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    width: '100%',
    maxWidth: 420,
    paddingTop: SPACE.lg,
    paddingHorizontal: SPACE.md,
  },
});
