import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';

import { StarterPrompts } from './StarterPrompts';

export function EmptyChat({ oc }: { oc: OcSummary }) {
  const { t } = useTranslation();
  const { background } = useTheme().colors;

  return (
    <View className="grow justify-end">
      {/* The keyboard moves the text over the backdrop, so it has its own background. */}
      <View className="-mb-px h-24">
        <GradientFill colors={[`${background}00`, background]} />
      </View>
      <View className="gap-1 bg-background">
        <AppText variant="heading" className="px-4">
          {t('chat.starters.title', { name: oc.name })}
        </AppText>
        <AppText color="muted" className="px-4 pb-1">
          {t('chat.starters.hint')}
        </AppText>
        <StarterPrompts ocId={oc.id} />
      </View>
    </View>
  );
}
