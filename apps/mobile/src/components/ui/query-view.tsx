import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, STACK_GAP } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useOnline } from '../../hooks/use-online';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import type { ApiError } from '../../services/api-error';
import { FailedState } from './failed-state';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface Dated {
  updatedAt: string;
}

/** As much of a query's result as is needed to show it. */
export interface ShownQuery<Data extends Dated = Dated> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => unknown;
}

interface NoticeProps {
  query: ShownQuery;
  style?: StyleProp<ViewStyle>;
}

/** Says how old a cached answer is, while a fresh one cannot be had. */
export function StaleNotice({ query: { data, error, refetch }, style }: NoticeProps) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  if (!data || (online && !error)) return null;
  return (
    <Row role="status" style={[styles.notice, style]}>
      <Icon name={online ? 'time-outline' : 'cloud-offline-outline'} size={16} color="caution" />
      <Text variant="caption" style={styles.words}>
        {t(online ? 'trouble.staleFailed' : 'trouble.staleOffline', {
          when: format.moment(data.updatedAt),
        })}
      </Text>
      {online && (
        <IconButton
          icon="refresh"
          size={18}
          label={t('common.retry')}
          onPress={() => void refetch()}
        />
      )}
    </Row>
  );
}

interface FallbackProps {
  query: ShownQuery;
  skeleton: ReactNode;
}

/** What stands in for an answer that is not there: its skeleton, or why it will not come. */
export function QueryFallback({ query: { error, refetch }, skeleton }: FallbackProps) {
  const styles = useStyles();
  const t = useT();
  const online = useOnline();
  if (error || !online)
    return <FailedState code={error?.code ?? 'offline'} onRetry={() => void refetch()} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

interface Props<Data extends Dated> extends FallbackProps {
  query: ShownQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query as its skeleton, its failure, its cached answer with a notice, or its answer. */
export function QueryView<Data extends Dated>({ query, skeleton, children }: Props<Data>) {
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: { paddingLeft: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
  words: { flex: 1, paddingVertical: SPACE.sm },
  skeleton: { gap: STACK_GAP },
}));
