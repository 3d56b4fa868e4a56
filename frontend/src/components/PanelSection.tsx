import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel } from './Panel';
import { SectionHeader } from './SectionHeader';

type Props = { title: string; panelClassName?: string; children: ReactNode };

export function PanelSection({ title, panelClassName, children }: Props) {
  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      <Panel className={panelClassName}>{children}</Panel>
    </View>
  );
}
