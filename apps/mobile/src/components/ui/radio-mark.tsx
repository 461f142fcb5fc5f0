import { Icon } from './icon';

export function RadioMark({ selected }: { selected: boolean }) {
  return (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      color={selected ? 'text' : 'muted'}
    />
  );
}
