import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InfoRow } from '@/components/InfoRow';
import { PanelSection } from '@/components/PanelSection';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetPolicyQuery } from '@/services/policy';

import { DataDeletionSkeleton } from './components/DataDeletionSkeleton';
import { DeleteDataButton } from './components/DeleteDataButton';
import { formatPurgeDate } from './formatPurgeDate';

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const { handle } = useCurrentUser();
  const policyQuery = useGetPolicyQuery();
  const effects = t('account.deletionEffects', { returnObjects: true });

  return (
    <Screen>
      <ScreenHeader title={t('account.deletionTitle')} />
      <QueryBoundary query={policyQuery} skeleton={<DataDeletionSkeleton />}>
        {(policy) => (
          <ScreenScrollView footer={<DeleteDataButton policy={policy} />}>
            <View className="gap-1.5">
              <AppText variant="heading">{t('account.deletionHeading')}</AppText>
              <AppText color="muted">{t('account.deletionIntroduction', { handle })}</AppText>
            </View>
            <PanelSection title={t('account.immediateSection')} panelClassName="gap-4 p-4">
              <InfoRow icon="log-out-outline" {...effects.sessions} />
              <InfoRow icon="eye-off-outline" {...effects.content} />
            </PanelSection>
            <PanelSection title={t('account.graceSection', { count: policy.deletionGraceDays })} panelClassName="p-4">
              <InfoRow icon="arrow-undo-outline" color="success" {...effects.cancellation} />
            </PanelSection>
            <PanelSection
              title={t('account.purgeSection', { date: formatPurgeDate(policy, new Date()) })}
              panelClassName="p-4"
            >
              <InfoRow icon="trash-outline" color="danger" {...effects.purge} />
            </PanelSection>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
