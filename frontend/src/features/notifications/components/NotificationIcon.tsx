import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import type { NotificationResponse } from '@/services/generated/schema';

export function NotificationIcon({ notification }: { notification: NotificationResponse }) {
  const { kind, actor, subject, media } = notification;
  switch (kind) {
    case 'proactive_message':
      return <Avatar name={subject} media={media} />;
    case 'comment':
    case 'follow':
      return actor && <Avatar name={actor.displayName} media={actor.avatar} />;
    case 'gen_job_succeeded':
      return <IconTile icon="sparkles" />;
    case 'gen_job_failed':
      return <IconTile icon="alert-circle" color="danger" />;
    case 'room_removal':
      return <IconTile icon="exit-outline" color="warning" />;
  }
}
