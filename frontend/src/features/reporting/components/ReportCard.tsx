import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InfoRow } from '@/components/InfoRow';
import { Panel } from '@/components/Panel';
import type { QueuedReport } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

import { REPORT_CATEGORY_ICONS } from '../reportCategories';
import { ReportDecisionButtons } from './ReportDecisionButtons';
import { ReportPreview } from './ReportPreview';

export const ReportCard = memo(function ReportCard({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const { category, reason, targetType, snapshot, openReportCount, createdAt } = report;
  const details = [
    t(`moderation.targetNames.${snapshot.postKind ?? targetType}`),
    formatRelativeTime(createdAt),
    ...(openReportCount > 1 ? [t('moderation.reportCount', { count: openReportCount })] : []),
  ];

  return (
    <Panel role="listitem" className="mx-4 mt-3 gap-3 p-3.5">
      <InfoRow
        icon={REPORT_CATEGORY_ICONS[category]}
        color="warning"
        title={t(`moderation.categories.${category}`)}
        description={details.join(' · ')}
      />
      {reason ? (
        <View className="border-l-2 border-warning pl-3">
          <AppText variant="caption" font="italic">
            {reason}
          </AppText>
        </View>
      ) : null}
      <ReportPreview report={report} />
      <ReportDecisionButtons report={report} />
    </Panel>
  );
});
