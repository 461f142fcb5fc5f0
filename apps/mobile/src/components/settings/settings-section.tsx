import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SectionHeading } from '../ui/section-heading';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

export function SettingRow({ icon, ...row }: ComponentProps<typeof ListRow> & { icon: IconName }) {
  return <ListRow left={<Icon name={icon} color={row.color} />} {...row} />;
}
