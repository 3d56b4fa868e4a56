import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { NotFoundState } from '@/components/states/NotFoundState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useDismissToScreen } from '@/hooks/useDismissToScreen';
import { useGetOcQuery, useUpdateOcMutation } from '@/services/ocs';

import { OcForm } from './components/OcForm';

function OcFormSkeleton() {
  return (
    <Skeleton className="gap-8 px-4 pt-2">
      <SkeletonBlock className="h-28 w-28 self-center rounded-full" />
      <SkeletonBlock className="h-24 w-20 rounded-thumbnail" />
      <SkeletonBlock className="h-12 rounded-card" />
      <SkeletonBlock className="h-20 rounded-card" />
    </Skeleton>
  );
}

export function EditOcScreen() {
  const { t } = useTranslation();
  const dismissToScreen = useDismissToScreen();
  const { showToast } = useToast();
  const { ocId } = useLocalSearchParams<{ ocId: string }>();
  const ocQuery = useGetOcQuery(ocId);
  const [updateOc] = useUpdateOcMutation();

  function closeEditor(): void {
    showToast(t('ocs.editor.saved'));
    dismissToScreen(`/oc/${ocId}`);
  }

  return (
    <Screen>
      <ScreenHeader title={t('ocs.editor.editTitle')} backKind="close" />
      <QueryBoundary query={ocQuery} skeleton={<OcFormSkeleton />} notFoundTitle={t('ocs.notFound')}>
        {(oc) =>
          oc.isOwn ? (
            <OcForm oc={oc} saveOc={(changes) => updateOc({ ocId, changes }).unwrap()} onSaved={closeEditor} />
          ) : (
            <NotFoundState title={t('ocs.notFound')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
