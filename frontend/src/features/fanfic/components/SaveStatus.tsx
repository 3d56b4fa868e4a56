import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatStoryLength } from '@/components/fanfic/formatStoryLength';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorToken } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isDraftSynced, selectHasDraftStorageFailed, type FanficDraft } from '@/store/fanfic/fanficDrafts';

const STATUS_STYLES = {
  new: { icon: 'create-outline', color: 'muted' },
  saved: { icon: 'cloud-done-outline', color: 'muted' },
  saving: { icon: 'cloud-upload-outline', color: 'muted' },
  savedOnDevice: { icon: 'phone-portrait-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

type Props = { draft: FanficDraft; hasUnreportedChange: boolean };

function useSaveStatus({ draft, hasUnreportedChange }: Props): keyof typeof STATUS_STYLES {
  const isOnline = useIsOnline();
  const hasStorageFailed = useAppSelector(selectHasDraftStorageFailed);

  if (isDraftSynced(draft) && !hasUnreportedChange) return draft.version === 0 ? 'new' : 'saved';
  if (isOnline && !draft.hasSyncFailed) return 'saving';
  return hasStorageFailed ? 'failed' : 'savedOnDevice';
}

export function SaveStatus(props: Props) {
  const { t } = useTranslation();
  const status = useSaveStatus(props);
  const { icon, color } = STATUS_STYLES[status];

  return (
    <View className="flex-1 flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} numberOfLines={2} className="shrink">
        {`${t(`fanfic.saveStatus.${status}`)} · ${formatStoryLength(t, props.draft)}`}
      </AppText>
    </View>
  );
}
