import Constants from 'expo-constants';
import { router } from 'expo-router';
import { AccountCard } from '../components/settings/account-card';
import { Disclaimer } from '../components/settings/disclaimer';
import { HelpRows } from '../components/settings/help-rows';
import { LeavingRows } from '../components/settings/leaving-rows';
import { NoticeRow } from '../components/settings/notice-row';
import { PreferenceRows } from '../components/settings/preference-rows';
import { SettingRow } from '../components/settings/setting-row';
import { ScreenHeader } from '../components/ui/screen-header';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { Section } from '../components/ui/section';
import { Text } from '../components/ui/text';
import { SPACE } from '../constants/layout';
import { useAccountSync } from '../hooks/account/use-account-sync';
import { useLeaving } from '../hooks/account/use-leaving';
import { useNoticeSetting } from '../hooks/account/use-notice-setting';
import { useHeldPlans } from '../hooks/plans/use-held-plans';
import { useT } from '../hooks/use-t';
import { hrefs } from '../navigation/hrefs';
import { changeSettings } from '../services/account/settings';
import { usePreferences } from '../store/preferences';
import { useAccount } from '../store/session';

/** A component of its own, so that an open question goes with the account that it was for. */
function AccountSection() {
  const t = useT();
  return (
    <Section title={t('settings.account')}>
      <LeavingRows leaving={useLeaving()} />
    </Section>
  );
}

export default function SettingsScreen() {
  const t = useT();
  const account = useAccount();
  const { current } = useHeldPlans();
  const { locale, theme } = usePreferences();
  const notices = useNoticeSetting();
  useAccountSync();
  const title = t('common.settings');
  return (
    <ScrollScreen title={title} header={<ScreenHeader title={title} />} gap={SPACE.xl}>
      <AccountCard email={account?.email} plans={current} />
      <Section title={t('settings.preferences')}>
        <PreferenceRows locale={locale} theme={theme} onChange={changeSettings} />
        <NoticeRow {...notices} />
      </Section>
      <Section title={t('settings.play.title')}>
        <HelpRows />
      </Section>
      <Section title={t('settings.about')}>
        <SettingRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          chevron
          onPress={() => router.navigate(hrefs.terms())}
        />
        <SettingRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          chevron
          onPress={() => router.navigate(hrefs.privacy())}
        />
        <SettingRow
          icon="information-circle-outline"
          title={t('settings.version')}
          right={<Text color="muted">{Constants.expoConfig?.version}</Text>}
        />
      </Section>
      {account && <AccountSection />}
      <Disclaimer />
    </ScrollScreen>
  );
}
