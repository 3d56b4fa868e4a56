import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatStoryLength } from '@/components/fanfic/formatStoryLength';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { Panel } from '@/components/Panel';
import { BRAND_GRADIENT, type ColorToken } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { FanficListItem } from '@/services/generated/schema';
import { deleteFanficAndDraft } from '@/store/fanfic/fanficDraftThunks';
import { formatRelativeTime } from '@/utils/formatDates';

import { usePublishedStoryActions } from '../usePublishedStoryActions';

const STATUS_STYLES = {
  draft: { icon: 'lock-closed', color: 'muted' },
  published: { icon: 'earth', color: 'success' },
  edited: { icon: 'earth', color: 'ai-accent' },
  conflictCopy: { icon: 'copy', color: 'warning' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

function getStoryStatus({ publication, isConflictCopy }: FanficListItem): keyof typeof STATUS_STYLES {
  if (publication) return publication.hasUnpublishedChanges ? 'edited' : 'published';
  return isConflictCopy ? 'conflictCopy' : 'draft';
}

export const StoryRow = memo(function StoryRow({ story }: { story: FanficListItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, showActionMenu } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const publishedStoryActions = usePublishedStoryActions(story);
  const title = story.title.trim() || t('fanfic.untitled');
  const coverImage = story.tags.find((tag) => tag.image)?.image;
  const status = getStoryStatus(story);
  const { icon, color } = STATUS_STYLES[status];

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fanfic.library.deleteTitle', { title }),
      message: t(story.publication ? 'fanfic.library.deletePublishedMessage' : 'fanfic.library.deleteMessage'),
      confirmLabel: t('fanfic.library.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteFanficAndDraft(story.id)).then(() => showToast(t('fanfic.library.deleted')), showErrorToast);
  }

  function showStoryMenu(): void {
    showActionMenu({
      title,
      actions: [
        ...publishedStoryActions,
        { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDelete },
      ],
    });
  }

  return (
    <Panel className="mx-4 mb-3">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/stories/${story.id}`)}
        className="flex-row gap-3.5 p-3 active:opacity-70"
      >
        <View className="min-h-28 w-20 items-center justify-center overflow-hidden rounded-thumbnail">
          <GradientFill colors={BRAND_GRADIENT} direction="diagonal" />
          <Icon name="book" size={28} color="white" />
          {coverImage && <MediaImage media={coverImage} className="absolute inset-0" />}
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1 pr-9">
            <Icon name={icon} size={12} color={color} />
            <AppText variant="badge" color={color} className="shrink">
              {t(`fanfic.status.${status}`)}
            </AppText>
          </View>
          <AppText variant="subheading" font="storyBold" numberOfLines={2} className="pr-6">
            {title}
          </AppText>
          <AppText variant="label" font="story" color="muted" numberOfLines={2}>
            {story.excerpt || t('fanfic.library.noText')}
          </AppText>
          <AppText variant="caption" color="muted" className="mt-auto pt-1">
            {`${formatStoryLength(t, story)} · ${formatRelativeTime(story.updatedAt)}`}
          </AppText>
        </View>
      </Pressable>
      <View className="absolute right-1 top-0">
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('fanfic.library.options', { title })}
          color="muted"
          onPress={showStoryMenu}
        />
      </View>
    </Panel>
  );
});
