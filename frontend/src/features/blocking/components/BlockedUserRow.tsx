import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useSetUserBlockMutation } from '@/services/blocks';
import type { UserSummary } from '@/services/generated/schema';

export const BlockedUserRow = memo(function BlockedUserRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [setUserBlock, { isLoading, originalArgs }] = useSetUserBlockMutation();
  const { id: userId, handle, displayName, avatar } = user;

  async function unblockUser(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocking.unblockTitle', { handle }),
      message: t('blocking.unblockMessage'),
      confirmLabel: t('blocking.unblock'),
    });
    if (!isConfirmed) return;
    const { error } = await setUserBlock({ userId, isBlocked: false });
    if (error) showErrorToast(error);
    else showToast(t('blocking.unblocked', { handle }));
  }

  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={displayName} media={avatar} size={52} />
      <View className="flex-1">
        <AppText font="semibold" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          @{handle}
        </AppText>
      </View>
      <Button
        label={t('blocking.unblock')}
        accessibilityLabel={t('blocking.unblockHandle', { handle })}
        variant="secondary"
        size="small"
        // The list recycles this component for other users.
        isBusy={isLoading && originalArgs?.userId === userId}
        onPress={unblockUser}
      />
    </View>
  );
});
