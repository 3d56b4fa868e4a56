import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { GenJobResponse } from '@/services/generated/schema';
import { formatDuration } from '@/utils/formatDates';

import { AppText } from '../AppText';
import { IndeterminateBar } from './IndeterminateBar';

const MS_PER_SECOND = 1000;

type Props = {
  job: GenJobResponse;
  /** Puts the bar on its own line. */
  isStacked?: boolean;
};

/** The status and elapsed time of an active job. Models report no progress, so the bar is indeterminate. */
export function GenJobProgress({ job, isStacked = false }: Props) {
  const { t } = useTranslation();
  const elapsedMs = useCurrentTime(MS_PER_SECOND) - Date.parse(job.createdAt);
  const statusLabel = t(job.status === 'running' ? 'generation.running' : 'generation.queued');
  const bar = <IndeterminateBar accessibilityLabel={statusLabel} />;

  return (
    <View className="gap-1.5 self-stretch">
      {isStacked && bar}
      <View className="flex-row items-center gap-2">
        <AppText variant="caption" color="muted">
          {statusLabel}
        </AppText>
        <View className="flex-1">{!isStacked && bar}</View>
        <AppText variant="caption" color="muted" className="min-w-8 text-right">
          {formatDuration(elapsedMs / MS_PER_SECOND)}
        </AppText>
      </View>
    </View>
  );
}
