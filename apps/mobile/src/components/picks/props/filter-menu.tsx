import { useState, type ComponentProps } from 'react';
import { Chip } from '../../ui/chip';
import { OptionSheet } from '../../ui/option-sheet';

interface Props<Value> extends Omit<
  ComponentProps<typeof OptionSheet<Value | undefined>>,
  'onClose'
> {
  /** The first option, which turns the filter off. */
  anyLabel: string;
  /** What the chip reads while the filter is on. */
  chosen: string | undefined;
}

/** A chip that opens one filter's choices. */
export function FilterMenu<Value>({ anyLabel, chosen, options, ...sheet }: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        kind="menu"
        label={chosen ?? sheet.title}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...sheet}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
