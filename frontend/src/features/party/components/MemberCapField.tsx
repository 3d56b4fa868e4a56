import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';

import { ROOM_CONSTRAINTS } from '../roomSchema';

const { maximum } = ROOM_CONSTRAINTS.memberCap;
const PRESET_CAPS = [2, 6, 12, 25, maximum];

type Props = { value: number; memberCount: number; onChange: (memberCap: number) => void };

export function MemberCapField({ value, memberCount, onChange }: Props) {
  const { t } = useTranslation();
  const minimum = Math.max(ROOM_CONSTRAINTS.memberCap.minimum, memberCount);
  const presets = PRESET_CAPS.filter((cap) => cap >= minimum).map((cap) => ({ value: cap, label: String(cap) }));

  return (
    <View className="gap-3 p-4 pt-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <AppText font="semibold">{t('party.form.memberCap')}</AppText>
          <AppText variant="caption" color="muted">
            {t('party.form.memberCapHint', { minimum, maximum })}
          </AppText>
        </View>
        <IconButton
          icon="remove"
          variant="filled"
          accessibilityLabel={t('party.form.decreaseCap')}
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="subheading" aria-live="polite" className="min-w-8 text-center">
          {value}
        </AppText>
        <IconButton
          icon="add"
          variant="filled"
          accessibilityLabel={t('party.form.increaseCap')}
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <SegmentedControl
        accessibilityLabel={t('party.form.memberCap')}
        options={presets}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
