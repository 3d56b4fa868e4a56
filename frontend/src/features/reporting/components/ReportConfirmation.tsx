import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import type { ReportCategory } from '@/services/generated/schema';
import { navigateBack } from '@/utils/navigation';

type Props = { category: ReportCategory; author: { userId: string; handle: string } | null };

export function ReportConfirmation({ category, author }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <View role="alert" className="items-center gap-2 px-4 pb-3 pt-2">
        <IconTile icon="shield-checkmark" color="success" size={64} />
        <AppText variant="heading" className="mt-2 text-center">
          {t('moderation.sentTitle')}
        </AppText>
        <AppText color="muted" className="text-center">
          {t('moderation.sentDescription')}
        </AppText>
      </View>
      {category === 'self_harm' && <Notice tone="muted" icon="heart-outline" message={t('moderation.selfHarmHelp')} />}
      <Button label={t('common.done')} onPress={navigateBack} />
      {author && (
        <Button
          label={t('common.block', { handle: author.handle })}
          variant="secondary"
          icon="ban-outline"
          onPress={() => router.replace({ pathname: '/block', params: author })}
        />
      )}
    </>
  );
}
