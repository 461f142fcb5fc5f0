import type { RankedPick } from '@overline/core/api/picks';
import { isTeamMarket } from '@overline/core/markets';
import { RADIUS, SPACE } from '../../../constants/layout';
import { numberFormats } from '../../../format/numbers';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { makeStyles } from '../../../hooks/use-theme';
import type { Translate } from '../../../locales/translate';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { RESULT_LOOKS } from '../result-looks';

const LOOKS = {
  live: { icon: 'radio-outline', color: 'text', word: 'gameStates.live' },
  awaiting: { icon: 'hourglass-outline', color: 'muted', word: 'gameStates.awaiting' },
  hit: { ...RESULT_LOOKS.hit, word: 'pickStates.hit' },
  miss: { ...RESULT_LOOKS.miss, word: 'pickStates.miss' },
  void: { ...RESULT_LOOKS.void, word: 'pickStates.void' },
} as const;

function finalFigure({ market, actual }: RankedPick, t: Translate): string | null {
  if (actual === null) return null;
  if (!isTeamMarket(market)) return t('picks.card.finished', { value: numberFormats.line(actual) });
  if (market === 'total') return t('picks.card.totalPoints', { value: actual });
  if (actual === 0) return t('picks.card.tied');
  return t(actual > 0 ? 'picks.card.wonBy' : 'picks.card.lostBy', { value: Math.abs(actual) });
}

/** How a started pick stands, with its final figure once there is one. */
export function ResultStrip({ pick, state }: { pick: RankedPick; state: keyof typeof LOOKS }) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { icon, color, word } = LOOKS[state];
  const reason = pick.voidReason && t(`voidReasons.${pick.voidReason}`);
  return (
    <Row accessible gap={6} style={styles.strip}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="value" color={color}>
        {t(word)}
      </Text>
      <Text style={styles.figure}>{format.dotted(reason, finalFigure(pick, t))}</Text>
      <Text variant="caption" color="muted">
        {format.score(pick.game)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexWrap: 'wrap',
    marginTop: SPACE.md,
    paddingVertical: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.page,
  },
  figure: { flexGrow: 1, marginLeft: 2 },
}));
