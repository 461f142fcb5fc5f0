import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Choice, Option } from './choice';
import { ListRow } from './list-row';
import { RadioMark } from './radio-mark';
import { Sheet } from './sheet';
import { Text } from './text';

interface SheetOption<Value> extends Option<Value> {
  caption?: string;
  /** At the right: a hit rate, or a count of games. */
  note?: string;
  left?: ReactNode;
}

interface Props<Value> extends Choice<Value, SheetOption<Value>> {
  title: string;
  onClose: () => void;
}

/** A sheet that closes once an option is chosen. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose }: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, place) => {
          const selected = option.value === value;
          return (
            <ListRow
              key={place}
              role="radio"
              selected={selected}
              title={option.label}
              caption={option.caption}
              left={option.left}
              right={
                <>
                  {option.note ? <Text color="muted">{option.note}</Text> : null}
                  <RadioMark selected={selected} />
                </>
              }
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
