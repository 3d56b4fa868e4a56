import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { OcSummary, PartyPersona } from '@/services/generated/schema';
import { useListOcsInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

type OptionProps = { speaker: PartyPersona; description?: string; isSelected: boolean; onPress: () => void };

function SpeakerOption({ speaker, description, isSelected, onPress }: OptionProps) {
  return (
    <Pressable
      role="radio"
      aria-label={speaker.name}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Avatar name={speaker.name} media={speaker.image} />
      <View className="flex-1">
        <AppText font="semibold" numberOfLines={1}>
          {speaker.name}
        </AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brand' : 'muted'}
      />
    </Pressable>
  );
}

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
    if (shouldOpenEditor) router.push('/oc/new');
    setShouldOpenEditor(false);
  }

  return (
    <Sheet isOpen={isOpen} title={t('party.persona.title')} onClose={onClose} onDismissed={openRequestedEditor}>
      <AppText variant="caption" color="muted">
        {t('party.persona.hint')}
      </AppText>
      <View role="radiogroup" aria-label={t('party.persona.title')}>
        <SpeakerOption
          speaker={{ name: displayName, image: avatar }}
          description={t('party.persona.yourself')}
          isSelected={!selectedOcId}
          onPress={() => selectAndClose(null)}
        />
        <QueryBoundary query={ocsQuery} skeleton={<RowListSkeleton rowCount={2} />}>
          {(ocs) =>
            flattenPages(ocs).map((oc) => (
              <SpeakerOption
                key={oc.id}
                speaker={oc}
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
