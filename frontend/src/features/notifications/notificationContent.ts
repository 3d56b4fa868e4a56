import type { TFunction } from 'i18next';

import type { PushTarget } from '@/integrations/pushService';
import type { GenJobKind, NotificationResponse, PostKind } from '@/services/generated/schema';

export function getTargetPath({ kind, targetId }: PushTarget): string {
  switch (kind) {
    case 'proactive_message':
      return `/oc/${targetId}/chat`;
    case 'comment':
      return `/posts/${targetId}`;
    case 'follow':
      return `/users/${targetId}`;
    case 'gen_job_succeeded':
    case 'gen_job_failed':
      return `/generations/${targetId}`;
    case 'room_removal':
      return '/party';
  }
}

function getTitle(t: TFunction, { kind, actor, subject }: NotificationResponse): string {
  const name = actor?.displayName ?? subject;
  switch (kind) {
    case 'comment':
      return t(`notifications.titles.comment.${subject as Exclude<PostKind, 'idol_post'>}`, { name });
    case 'gen_job_succeeded':
    case 'gen_job_failed':
      return t(`notifications.titles.${kind}.${subject as GenJobKind}`);
    default:
      return t(`notifications.titles.${kind}`, { name });
  }
}

export function getNotificationText(t: TFunction, notification: NotificationResponse): { title: string; body: string } {
  const body = notification.kind === 'gen_job_failed' ? t('notifications.jobRefunded') : notification.previewText;
  return { title: getTitle(t, notification), body };
}
