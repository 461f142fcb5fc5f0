import type { Prop } from '@overline/core/api/picks';
import type { CardState } from '@overline/core/picks/card-state';
import type { PropSort } from '@overline/core/picks/ranking';
import { WINDOWS } from '@overline/core/samples/sample';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/layout';
import type { CardActions } from '../../../hooks/picks/use-card-actions';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { makeStyles } from '../../../hooks/use-theme';
import { Card } from '../../ui/card';
import type { Figure } from '../../ui/figure-row';
import { Row } from '../../ui/row';
import { fitted, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CardSubject } from '../card/card-subject';
import { CautionLine } from '../card/caution-line';
import { cardFigures } from '../card/figures';
import { SaveIcon } from '../card/save-icon';

function WindowCell({ figure, sorted }: { figure: Figure; sorted: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, sorted && styles.sorted]}>
      <Text variant={figure.quiet ? 'caption' : 'value'} color={figure.color} {...fitted}>
        {figure.value}
      </Text>
      <Text variant="label" color={sorted ? 'text' : 'muted'} {...fitted}>
        {figure.label}
      </Text>
    </View>
  );
}

interface Props extends Pick<CardActions, 'open' | 'toggleSaved'> {
  prop: Prop;
  state: CardState;
  sort: PropSort;
  saved: boolean;
}

/** A prop with all four windows side by side, to compare down the list. */
export const PropRow = memo(function PropRow(props: Props) {
  const { prop, state, sort, saved, open, toggleSaved } = props;
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const figures = cardFigures(prop, t, format);
  const [price, chance] = [figures.price(state === 'open'), figures.chance(true)];
  return (
    <Card role="article" aria-label={prop.name}>
      <Touchable
        accessibilityHint={t('picks.card.open')}
        onPress={() => open(prop, sort === 'odds' ? 'l10' : sort)}
        style={styles.body}
      >
        <CardSubject card={prop} />
        <Row>
          <View style={styles.terms}>
            <Text variant="figure" style={styles.capitals}>
              {format.terms(prop)}
            </Text>
            <Text variant="caption" color="muted">
              {t(`markets.${prop.market}.long`)}
            </Text>
          </View>
          {price.quiet ? (
            <Text color="muted">{price.value}</Text>
          ) : (
            <View style={styles.price}>
              <Text variant="caption" color="muted" align="right">
                {price.label} <Text variant="figure"> {price.value}</Text>
              </Text>
              <Text variant="caption" color="muted" align="right">
                {chance.label} {chance.value}
              </Text>
            </View>
          )}
        </Row>
        <View style={styles.cells}>
          {WINDOWS.map((window) => (
            <WindowCell
              key={window}
              figure={{ ...figures.hitRate(window), label: t(`windows.${window}.short`) }}
              sorted={window === sort}
            />
          ))}
        </View>
      </Touchable>
      <SaveIcon card={prop} state={state} saved={saved} onToggle={toggleSaved} />
      {prop.caution && <CautionLine caution={prop.caution} />}
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  body: { gap: 6 },
  terms: { flex: 1 },
  capitals: { textTransform: 'uppercase' },
  price: { maxWidth: '55%' },
  cells: { flexDirection: 'row', gap: SPACE.xs },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingBottom: 2,
    borderWidth: 1,
    borderColor: colors.page,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.page,
  },
  sorted: { borderColor: colors.muted },
}));
