import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { useRequestPushPermission } from '@/hooks/useRequestPushPermission';

import { ocSchema, type OcValues } from '../ocSchema';

export function OcSettingsFields({ control, isHidden }: { control: Control<OcValues>; isHidden: boolean }) {
  const { t } = useTranslation();
  const { field: proactiveField } = useController({ control, name: 'proactiveEnabled' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const requestPushPermission = useRequestPushPermission();

  function changeProactiveEnabled(isEnabled: boolean): void {
    proactiveField.onChange(isEnabled);
    if (isEnabled) void requestPushPermission();
  }

  return (
    <>
      <Panel>
        <SwitchRow
          icon="moon-outline"
          label={t('ocs.fields.proactiveEnabled')}
          description={t('ocs.editor.proactiveHint')}
          value={proactiveField.value}
          onChange={changeProactiveEnabled}
        />
      </Panel>
      <View className="gap-2">
        <SectionHeader title={t('ocs.fields.visibility')} />
        <SegmentedControl
          accessibilityLabel={t('ocs.fields.visibility')}
          options={ocSchema.shape.visibility.options.map((value) => ({ value, label: t(`ocs.visibility.${value}`) }))}
          value={visibilityField.value}
          onChange={visibilityField.onChange}
        />
        <AppText variant="caption" color="muted" className="px-1">
          {t(isHidden ? 'ocs.detail.hidden' : `ocs.editor.visibilityHints.${visibilityField.value}`)}
        </AppText>
      </View>
    </>
  );
}
