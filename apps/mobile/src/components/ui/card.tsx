import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Touchable } from './touchable';

interface Props extends ViewProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: Props) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
