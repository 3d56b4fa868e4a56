import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { conflictDismissed, type FanficDraft } from '@/store/fanfic/fanficDrafts';

/** Renders nothing unless a save of `draft` conflicted with another device. */
export function ConflictNotice({ draft }: { draft: FanficDraft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!draft.conflictCopyId) return null;

  function openConflictCopy(): void {
    dispatch(conflictDismissed(draft.id));
    router.push(`/stories/${draft.conflictCopyId}`);
  }

  return (
    <View className="px-4 pb-3">
      <Notice
        tone="warning"
        icon="copy-outline"
        message={t('fanfic.conflict.message', { title: draft.title.trim() || t('fanfic.untitled') })}
        action={
          <Button label={t('fanfic.conflict.open')} variant="secondary" size="small" onPress={openConflictCopy} />
        }
      />
    </View>
  );
}
