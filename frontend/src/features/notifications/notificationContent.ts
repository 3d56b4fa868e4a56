import type { TFunction } from 'i18next';

import type { PushTarget } from '@/integrations/pushService';
import type { GenJobKind, NotificationResponse, PostKind } from '@/services/generated/schema';
import { stripMarkup } from '@/utils/messageMarkup';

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
      return `/rooms/${targetId}`;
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

function getBody(t: TFunction, { kind, previewText }: NotificationResponse): string {
  if (kind === 'gen_job_failed') return t('notifications.jobRefunded');
  return kind === 'proactive_message' ? stripMarkup(previewText) : previewText;
}

export function getNotificationText(t: TFunction, notification: NotificationResponse): { title: string; body: string } {
  return { title: getTitle(t, notification), body: getBody(t, notification) };
}
