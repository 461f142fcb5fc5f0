import { router } from 'expo-router';
import { translatorNow } from '../../locales/language';
import { hrefs } from '../../navigation/hrefs';
import { showBanner } from '../../store/banners';
import { endSession } from '../../store/session';

/** Ends a session that the server no longer knows, and says so. */
export function loseSession(): void {
  const t = translatorNow();
  endSession();
  showBanner({
    text: t('errors.not_signed_in'),
    action: { label: t('common.signIn'), onPress: () => router.navigate(hrefs.signIn()) },
  });
}
