import { router } from 'expo-router';

import { i18n } from '@/i18n';
import type { ReportTargetType, UserSummary } from '@/services/generated/schema';

import type { MenuRowProps } from '../MenuRow';

type Account = Pick<UserSummary, 'id' | 'handle'>;

/** With `author`, the report screen also offers to block that user. */
export function buildReportAction(
  targetType: ReportTargetType,
  targetId: string,
  author?: Account | null,
): MenuRowProps {
  const params = { targetType, targetId, ...(author && { userId: author.id, handle: author.handle }) };
  return {
    label: i18n.t('common.report'),
    icon: 'flag-outline',
    onPress: () => router.push({ pathname: '/report', params }),
  };
}

export function buildBlockAction({ id, handle }: Account): MenuRowProps {
  return {
    label: i18n.t('common.block', { handle }),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => router.push({ pathname: '/block', params: { userId: id, handle } }),
  };
}
