import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE, STACK_GAP } from '../../constants/layout';
import type { StoreState } from '../../hooks/plans/use-plan-offers';
import type { useStoreAction } from '../../hooks/plans/use-store-action';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { openOutside, SUBSCRIPTIONS_URL } from '../../services/outside-links';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { StoreNote } from './store-note';

interface Props {
  canUpgrade: boolean;
  billedByStore: boolean;
  store: StoreState;
  action: ReturnType<typeof useStoreAction>;
}

export function PlanActions({ canUpgrade, billedByStore, store, action }: Props) {
  const t = useT();
  const shut = store === 'closed' || store === 'offline';
  const news = shut ? store : action.result;
  const storeUrl = billedByStore ? SUBSCRIPTIONS_URL : undefined;
  return (
    <View style={styles.actions}>
      {canUpgrade && (
        <Button label={t('plans.seePlans')} onPress={() => router.navigate(hrefs.paywall())} />
      )}
      {storeUrl ? (
        <Button
          variant="outline"
          icon="open-outline"
          label={t('plans.openStore')}
          onPress={() => openOutside(storeUrl, t('plans.cancelHelp'))}
        />
      ) : null}
      <Button
        variant="outline"
        label={t('plans.restore')}
        busy={!!action.running}
        disabled={shut}
        onPress={action.restore}
      />
      {news && <StoreNote news={news} />}
      {billedByStore && (
        <Text variant="caption" color="muted" align="center">
          {t('plans.cancelHelp')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: STACK_GAP, marginTop: SPACE.sm } });
