import { CodeStep, EmailStep } from '../components/account/sign-in-steps';
import { ScreenHeader } from '../components/ui/screen-header';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { useReturnOnSignIn } from '../hooks/account/use-return-on-sign-in';
import { useSignIn } from '../hooks/account/use-sign-in';
import { useT } from '../hooks/use-t';

export default function SignInScreen() {
  const t = useT();
  const form = useSignIn();
  const purpose = useReturnOnSignIn();
  return (
    <ScrollScreen title={t('common.signIn')} header={<ScreenHeader modal />}>
      {form.sentTo ? (
        <CodeStep form={form} sentTo={form.sentTo} />
      ) : (
        <EmailStep form={form} purpose={purpose} />
      )}
    </ScrollScreen>
  );
}
