import type { ComponentProps } from 'react';
import { Icon, type IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';

export function SettingRow({ icon, ...row }: ComponentProps<typeof ListRow> & { icon: IconName }) {
  return <ListRow left={<Icon name={icon} color={row.color} />} {...row} />;
}
