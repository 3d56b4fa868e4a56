import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import type { OcResponse } from '@/services/generated/schema';

export function OcDetailFooter({ oc }: { oc: OcResponse }) {
  const { t } = useTranslation();

  return (
    <ScreenFooter>
      {oc.isOwn ? (
        <View className="flex-row gap-2.5">
          <Button
            label={t('ocs.generate')}
            icon="sparkles"
            variant="secondary"
            className="flex-1"
            onPress={() => router.navigate(`/generate?ocId=${oc.id}`)}
          />
          <Button
            label={t('ocs.chat')}
            icon="chatbubble-ellipses"
            className="flex-1"
            onPress={() => router.navigate(`/oc/${oc.id}/chat`)}
          />
        </View>
      ) : (
        <View className="min-h-9 flex-row items-center justify-center gap-2">
          <Icon name="chatbubble-ellipses-outline" size={16} color="muted" />
          <AppText variant="caption" color="muted" className="shrink">
            {t('ocs.detail.creatorOnly', { name: oc.name })}
          </AppText>
        </View>
      )}
    </ScreenFooter>
  );
}
