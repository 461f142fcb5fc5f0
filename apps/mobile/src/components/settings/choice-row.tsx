import { useState } from 'react';
import type { Choice } from '../ui/choice';
import type { IconName } from '../ui/icon';
import { OptionSheet } from '../ui/option-sheet';
import { Text } from '../ui/text';
import { SettingRow } from './setting-row';

interface Props<Value> extends Choice<Value> {
  icon: IconName;
  title: string;
}

/** A setting with its present value, which opens a sheet of the others. */
export function ChoiceRow<Value>({ icon, title, ...choice }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        right={<Text color="muted">{chosen?.label}</Text>}
        chevron
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet title={title} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}
