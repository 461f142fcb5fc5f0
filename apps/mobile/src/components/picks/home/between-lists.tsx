import { lastDailyRun } from '@overline/core/picks/daily-run';
import type { ShownList } from '@overline/core/picks/list-state';
import { easternDay } from '@overline/core/time';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { useFormat, type Format } from '../../../hooks/use-format';
import { useNow } from '../../../hooks/use-now';
import type { OffSeason } from '../../../hooks/use-off-season';
import { useT } from '../../../hooks/use-t';
import type { Translate } from '../../../locales/translate';
import { hrefs } from '../../../navigation/hrefs';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

interface Props {
  list: ShownList;
  offSeason: OffSeason;
}

/** Lines are usually out by the run on a game day's morning. */
function whenToReturn(start: number, now: number, t: Translate, format: Format): string {
  const morning = lastDailyRun(start);
  if (morning <= now) return t('picks.wait.comeBack');
  if (easternDay(morning) > easternDay(now)) return t('picks.wait.comeBackThatDay');
  return t('picks.wait.comeBackAt', { when: format.time(morning) });
}

/** Why no pick is still to come, when to come back, and where to go meanwhile. */
function useWait({ offSeason, list: { picks, seasonOver, nextGameAt } }: Props) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const nextGames = nextGameAt && t('picks.wait.nextGames', { when: format.moment(nextGameAt) });
  if (seasonOver || !nextGames)
    return { ...offSeason, text: t('picks.seasonOver') + (nextGames ? ` ${nextGames}.` : '') };
  const start = Date.parse(nextGameAt);
  const comeBack = whenToReturn(start, now, t, format);
  const words = picks.length
    ? { title: nextGames, text: `${t('picks.wait.notPicked')} ${comeBack}` }
    : {
        title: t('picks.wait.noLines'),
        text: `${t('picks.wait.notPosted')} ${nextGames}. ${comeBack}`,
      };
  const onPress = () => router.navigate(hrefs.games(easternDay(start)));
  return {
    icon: 'time-outline',
    ...words,
    action: { label: t('common.seeGames'), onPress },
  } as const;
}

/** In the place of a list, where there has never been one. */
export function NoPicks(props: Props) {
  const { action, ...words } = useWait(props);
  return (
    <EmptyState {...words}>
      <Button {...action} />
    </EmptyState>
  );
}

/** Above the last list, once all of its games have started. */
export function PlayedNotice(props: Props) {
  const { icon, title, text, action } = useWait(props);
  return (
    <Card onPress={action.onPress} style={styles.notice}>
      <Row gap={10}>
        <Icon name={icon} size={24} />
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="muted">
            {text}
          </Text>
          <Row gap={2} style={styles.action}>
            <Text variant="control">{action.label}</Text>
            <Icon name="chevron-forward" size={14} />
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.xs },
  words: { flex: 1 },
  action: { marginTop: SPACE.xs },
});
