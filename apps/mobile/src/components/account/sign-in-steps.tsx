import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { SignInForm, SignInProblem } from '../../hooks/account/use-sign-in';
import { useT } from '../../hooks/use-t';
import type { Translate } from '../../locales/translate';
import type { SignInPurpose } from '../../services/account/sign-in-errand';
import { Button } from '../ui/button';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { LegalLinks } from './legal-links';

function problemText(t: Translate, problem: SignInProblem | undefined): string | undefined {
  if (problem === 'not_an_email' || problem === 'short_code' || problem === 'mail_down')
    return t(`account.problems.${problem}`);
  return problem && t(`errors.${problem}`);
}

function Step({ title, text, children }: { title: string; text: string; children: ReactNode }) {
  return (
    <View style={styles.step}>
      <View style={styles.intro}>
        <Mark size={48} />
        <Text variant="brand" role="heading" aria-level={1} align="center">
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function EmailStep({ form, purpose }: { form: SignInForm; purpose?: SignInPurpose }) {
  const t = useT();
  return (
    <Step title={t('common.signIn')} text={t(`account.purposes.${purpose ?? 'none'}`)}>
      <TextField
        label={t('account.email')}
        placeholder={t('account.emailExample')}
        value={form.email}
        error={problemText(t, form.problem)}
        onChangeText={form.editEmail}
        onSubmitEditing={form.send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Button label={t('account.sendCode')} busy={form.sending} onPress={form.send} />
      <View>
        <Text variant="caption" color="muted" align="center">
          {t('account.noPassword')}
        </Text>
        <LegalLinks />
      </View>
    </Step>
  );
}

export function CodeStep({ form, sentTo }: { form: SignInForm; sentTo: string }) {
  const t = useT();
  const { resendIn } = form;
  return (
    <Step title={t('account.checkMail')} text={t('account.codeSent', { email: sentTo })}>
      <TextField
        digits
        label={t('account.code')}
        value={form.code}
        error={problemText(t, form.problem)}
        onChangeText={form.editCode}
        onSubmitEditing={() => form.check()}
        autoComplete="one-time-code"
        selectTextOnFocus
        autoFocus
      />
      <Button label={t('common.signIn')} busy={form.checking} onPress={form.check} />
      <View style={styles.others}>
        <Button
          variant="outline"
          label={resendIn ? t('account.resendIn', { seconds: resendIn }) : t('account.resend')}
          disabled={resendIn > 0}
          busy={form.sending}
          onPress={form.send}
        />
        <Button
          variant="plain"
          label={t('account.otherEmail')}
          onPress={() => form.editEmail(form.email)}
        />
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  step: {
    alignSelf: 'center',
    gap: SPACE.lg,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACE.md,
  },
  intro: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.sm },
  text: { alignSelf: 'stretch' },
  others: { gap: SPACE.xs },
});
