import { shortName } from '@overline/core/names';
import type { Caution } from '@overline/core/picks/caution';
import { StyleSheet } from 'react-native';
import { numberFormats } from '../../../format/numbers';
import { useT } from '../../../hooks/use-t';
import type { Translate } from '../../../locales/translate';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

function words(caution: Caution, t: Translate): string {
  switch (caution.kind) {
    case 'starter_out':
      return t('picks.cautions.starter_out', { name: shortName(caution.name) });
    case 'far_line':
      return t('picks.cautions.far_line', { usual: numberFormats.line(caution.usual) });
    case 'few_games':
      return caution.games
        ? t('picks.cautions.few_games', { count: caution.games })
        : t('picks.cautions.no_games');
    default:
      return t(`picks.cautions.${caution.kind}`);
  }
}

/** Why this history may mislead. */
export function CautionLine({ caution }: { caution: Caution }) {
  const t = useT();
  return (
    <Row gap={6} style={styles.line}>
      <Icon name="alert-circle-outline" size={15} color="caution" />
      <Text variant="caption" color="caution" style={styles.words}>
        {words(caution, t)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginTop: 10 }, words: { flex: 1 } });
