import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { NotFoundState } from '@/components/states/NotFoundState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useListIdolsQuery } from '@/services/idols';

import { IdolProfile } from './components/IdolProfile';
import { IdolProfileHeaderSkeleton } from './components/IdolProfileHeader';

export function IdolProfileScreen() {
  const { t } = useTranslation();
  const { idolId } = useLocalSearchParams<{ idolId: string }>();
  const idolsQuery = useListIdolsQuery();
  const idol = idolsQuery.data?.find(({ id }) => id === idolId);
  if (idol) return <IdolProfile idol={idol} onRefresh={idolsQuery.refetch} />;

  return (
    <Screen>
      <ScreenHeader />
      <QueryBoundary query={idolsQuery} skeleton={<IdolProfileHeaderSkeleton />}>
        {() => (idolsQuery.isFetching ? <IdolProfileHeaderSkeleton /> : <NotFoundState title={t('idols.notFound')} />)}
      </QueryBoundary>
    </Screen>
  );
}
