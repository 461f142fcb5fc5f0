import { ActivityIndicator } from 'react-native';
import type { useLeaving } from '../../hooks/account/use-leaving';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { AlertText } from '../ui/alert-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { SettingRow } from './setting-row';

interface Props {
  leaving: ReturnType<typeof useLeaving>;
}

function SignOutSheet({ leaving }: Props) {
  const t = useT();
  return (
    <Sheet title={t('settings.signOut.question')} onClose={leaving.close}>
      <Text>{t('settings.signOut.unsent', { count: leaving.unsent })}</Text>
      <Button
        variant="danger"
        label={t('settings.signOut.confirm')}
        onPress={leaving.signOutAnyway}
      />
      <Button label={t('settings.signOut.stay')} onPress={leaving.close} />
    </Sheet>
  );
}

function DeleteSheet({ leaving }: Props) {
  const t = useT();
  return (
    <Sheet title={t('settings.delete.question')} onClose={leaving.close}>
      <Text>{t('settings.delete.erases')}</Text>
      <Text color="caution">{t('settings.delete.billing')}</Text>
      {leaving.deleteFailure && <AlertText text={t(`errors.${leaving.deleteFailure}`)} />}
      <Button
        variant="danger"
        label={t('settings.delete.confirm')}
        busy={leaving.deleting}
        onPress={leaving.deleteAccount}
      />
      <Button
        label={t('settings.delete.keep')}
        disabled={leaving.deleting}
        onPress={leaving.close}
      />
    </Sheet>
  );
}

export function LeavingRows({ leaving }: Props) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <>
      <SettingRow
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        right={leaving.signingOut && <ActivityIndicator color={colors.muted} aria-hidden />}
        onPress={leaving.signOut}
      />
      <SettingRow
        icon="trash-outline"
        color="red"
        title={t('settings.delete.title')}
        onPress={leaving.askToDelete}
      />
      {leaving.question === 'signOut' && <SignOutSheet leaving={leaving} />}
      {leaving.question === 'delete' && <DeleteSheet leaving={leaving} />}
    </>
  );
}
