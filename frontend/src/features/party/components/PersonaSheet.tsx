import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { RadioRow } from '@/components/RadioRow';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { OcSummary } from '@/services/generated/schema';
import { useListOcsInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

type Props = { isOpen: boolean; selectedOcId?: string; onSelect: (oc: OcSummary | null) => void; onClose: () => void };

export function PersonaSheet({ isOpen, selectedOcId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { displayName, avatar } = useCurrentUser();
  const ocsQuery = useListOcsInfiniteQuery();
  const [shouldOpenEditor, setShouldOpenEditor] = useState(false);

  function selectAndClose(oc: OcSummary | null): void {
    onSelect(oc);
    onClose();
  }

  function requestEditor(): void {
    setShouldOpenEditor(true);
    onClose();
  }

  function openRequestedEditor(): void {
    if (shouldOpenEditor) router.navigate('/oc/new');
    setShouldOpenEditor(false);
  }

  return (
    <Sheet isOpen={isOpen} title={t('party.persona.title')} onClose={onClose} onDismissed={openRequestedEditor}>
      <AppText variant="caption" color="muted">
        {t('party.persona.hint')}
      </AppText>
      <View role="radiogroup" aria-label={t('party.persona.title')} className="-mx-4">
        <RadioRow
          label={displayName}
          leading={<Avatar name={displayName} media={avatar} />}
          description={t('party.persona.yourself')}
          isSelected={!selectedOcId}
          onPress={() => selectAndClose(null)}
        />
        <QueryBoundary query={ocsQuery} skeleton={<RowListSkeleton rowCount={2} />}>
          {(ocs) =>
            flattenPages(ocs).map((oc) => (
              <RadioRow
                key={oc.id}
                label={oc.name}
                leading={<Avatar name={oc.name} media={oc.image} />}
                isSelected={oc.id === selectedOcId}
                onPress={() => selectAndClose(oc)}
              />
            ))
          }
        </QueryBoundary>
      </View>
      {ocsQuery.hasNextPage && (
        <Button
          label={t('common.loadMore')}
          variant="text"
          size="small"
          isBusy={ocsQuery.isFetchingNextPage}
          onPress={ocsQuery.fetchNextPage}
        />
      )}
      <Button label={t('party.persona.createOc')} icon="add" variant="secondary" onPress={requestEditor} />
    </Sheet>
  );
}
