import type { ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const YEAR_LENGTH = 4;

function Question({ title, why, children }: { title: string; why: string; children: ReactNode }) {
  return (
    <View style={styles.question}>
      <View aria-live="polite">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{why}</Text>
      </View>
      {children}
    </View>
  );
}

interface YearProps {
  year: string;
  wrong: boolean;
  onEdit: (year: string) => void;
  onSubmit: () => void;
}

export function YearStep({ year, wrong, onEdit, onSubmit }: YearProps) {
  const t = useT();

  function edit(text: string) {
    onEdit(text);
    // A phone's keypad would otherwise cover the button.
    if (text.length === YEAR_LENGTH && Platform.OS !== 'web') Keyboard.dismiss();
  }

  return (
    <Question title={t('age.title')} why={t('age.why')}>
      <TextField
        digits
        label={t('age.birthYear')}
        placeholder={t('age.yearFormat')}
        error={wrong ? t('age.notAYear') : undefined}
        maxLength={YEAR_LENGTH}
        value={year}
        onChangeText={edit}
        onSubmitEditing={onSubmit}
      />
      <Button label={t('common.continue')} onPress={onSubmit} />
    </Question>
  );
}

interface BirthdayProps {
  year: string;
  onAnswer: (hadBirthday: boolean) => void;
  onBack: () => void;
}

export function BirthdayStep({ year, onAnswer, onBack }: BirthdayProps) {
  const t = useT();
  return (
    <Question title={t('age.birthdayTitle')} why={t('age.birthdayWhy', { year })}>
      <Button variant="outline" label={t('age.hadBirthday')} onPress={() => onAnswer(true)} />
      <Button variant="outline" label={t('age.notYet')} onPress={() => onAnswer(false)} />
      <Button variant="plain" label={t('age.changeYear')} onPress={onBack} />
    </Question>
  );
}

export function BlockedStep() {
  const t = useT();
  return (
    <Card role="alert">
      <EmptyState icon="hand-left-outline" title={t('age.blockedTitle')} text={t('age.blocked')} />
    </Card>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACE.md } });
