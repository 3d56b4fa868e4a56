import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatResetTime } from '@/components/genJobs/genJobText';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import type { QueryResult } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useTheme } from '@/hooks/useTheme';
import type { GenAllowanceResponse, GenJobKind, GenQuotaResponse } from '@/services/generated/schema';

const KIND_STYLES = {
  image: { icon: 'image', color: 'ai-accent' },
  video: { icon: 'videocam', color: 'info' },
} as const;

export function DailyAllowance({ quotaQuery }: { quotaQuery: QueryResult<GenQuotaResponse> }) {
  const { t } = useTranslation();
  const { currentData: quota, error, refetch } = quotaQuery;

  return (
    <View className="gap-2">
      <SectionHeader
        title={t('credits.allowance.title')}
        detail={quota && t('credits.allowance.resetsAt', { time: formatResetTime(quota.image.resetsAt) })}
      />
      {quota && (
        <View className="flex-row gap-2.5">
          <AllowanceMeter kind="image" allowance={quota.image} />
          <AllowanceMeter kind="video" allowance={quota.video} />
        </View>
      )}
      {!quota && error ? <ErrorNotice error={error} onRetry={refetch} /> : null}
      {!quota && !error && (
        <Skeleton>
          <SkeletonBlock className="h-28 rounded-card" />
        </Skeleton>
      )}
    </View>
  );
}

function AllowanceMeter({ kind, allowance }: { kind: GenJobKind; allowance: GenAllowanceResponse }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = KIND_STYLES[kind];
  const { remainingCount, dailyLimit, creditPrice } = allowance;

  return (
    <Panel accessible className="flex-1 gap-1.5 p-3.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={color} />
        <AppText variant="caption" font="semibold" color={color} className="shrink">
          {t(`credits.allowance.${kind}`)}
        </AppText>
      </View>
      <AppText font="semibold">{t('credits.allowance.remaining', { remainingCount, dailyLimit })}</AppText>
      <View className="h-1.5 overflow-hidden rounded-full bg-control-background">
        <View
          className="h-full rounded-full"
          style={{ width: `${(100 * remainingCount) / dailyLimit}%`, backgroundColor: colors[color] }}
        />
      </View>
      <AppText variant="caption" color="muted">
        {t('credits.allowance.price', { count: creditPrice })}
      </AppText>
    </Panel>
  );
}
