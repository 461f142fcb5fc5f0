import { memo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Text } from './text';

interface Props {
  title: string;
  note?: string;
}

/** A title over a rule. The note stands at the right, or below where the two do not fit. */
export const SectionHeading = memo(function SectionHeading({ title, note }: Props) {
  return (
    <View style={useStyles().heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.neutral,
  },
}));
