import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { MessageText } from '@/components/chat/MessageText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { RoomCover } from '@/components/party/RoomCover';
import type { QueuedReport } from '@/services/generated/schema';

import { SnapshotMedia } from './SnapshotMedia';
import { SnapshotText } from './SnapshotText';

/** The reported item as it was at the time of the report. */
export function ReportPreview({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const { targetType, author, snapshot } = report;
  const hasAvatar = targetType === 'user' || targetType === 'room_message';

  return (
    <View className="gap-2.5 rounded-thumbnail border border-border bg-background p-3">
      {author && targetType !== 'user' && (
        <View className="flex-row items-center gap-2">
          <Avatar name={author.displayName} media={author.avatar} size={28} />
          <AppText variant="label" numberOfLines={1} className="shrink">
            {author.displayName}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1} className="max-w-[60%] shrink-0">
            @{author.handle}
          </AppText>
        </View>
      )}
      {(targetType === 'oc_message' || targetType === 'gen_result') && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="sparkles" size={14} color="ai-accent" />
          <AppText variant="caption" font="semibold" color="ai-accent" className="flex-1">
            {t(`moderation.aiSources.${targetType}`)}
          </AppText>
        </View>
      )}
      {snapshot.roomCover && <RoomCover cover={snapshot.roomCover} className="h-28 rounded-xl" />}
      {!hasAvatar && <SnapshotMedia report={report} variant="gallery" />}
      {snapshot.title ? (
        <View className="flex-row items-center gap-3">
          {hasAvatar && <SnapshotMedia report={report} variant="avatar" />}
          <View className="flex-1">
            <AppText variant="subheading">{snapshot.title}</AppText>
            {snapshot.handle ? (
              <AppText variant="caption" color="muted">
                @{snapshot.handle}
              </AppText>
            ) : null}
          </View>
        </View>
      ) : null}
      {snapshot.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {snapshot.tags.map((tag, index) => (
            <Chip key={index} label={tag} />
          ))}
        </View>
      )}
      {snapshot.caption ? <SnapshotText text={snapshot.caption} /> : null}
      {snapshot.body ? <SnapshotBody report={report} /> : null}
    </View>
  );
}

function SnapshotBody({ report: { targetType, snapshot } }: { report: QueuedReport }) {
  const isChatMessage = targetType === 'room_message' || targetType === 'oc_message';
  if (!isChatMessage && targetType !== 'comment') {
    return <SnapshotText text={snapshot.body} variant={snapshot.postKind === 'fanfic' ? 'story' : 'body'} />;
  }
  return (
    <View className="self-start rounded-tile rounded-tl-md bg-control-background px-3.5 py-2.5">
      {isChatMessage ? <MessageText body={snapshot.body} /> : <SnapshotText text={snapshot.body} />}
    </View>
  );
}
