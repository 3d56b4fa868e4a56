import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialogProvider } from '@/components/overlays/DialogProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import type { OcSummary } from '@/services/generated/schema';
import { useGetOcMemoriesQuery } from '@/services/ocMemories';

import { MemoriesEditor, type MemoryDraft } from './MemoriesEditor';

/** `suggestedText` fills the field for a new memory. */
export type MemoriesSheetHandle = { openSheet: (suggestedText?: string) => void };

function MemoriesSkeleton() {
  return (
    <Skeleton className="gap-2">
      <SkeletonBlock className="h-14 rounded-thumbnail" />
      <SkeletonBlock className="h-14 rounded-thumbnail" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}

export function MemoriesSheet({ oc, ref }: { oc: OcSummary; ref: Ref<MemoriesSheetHandle> }) {
  const { t } = useTranslation();
  const memoriesQuery = useGetOcMemoriesQuery(oc.id);
  const [isOpen, setIsOpen] = useState(false);
  // The draft is held here so that it survives closing the sheet.
  const [draft, setDraft] = useState<MemoryDraft>({ newText: '' });

  useImperativeHandle(ref, () => ({
    openSheet(suggestedText) {
      Keyboard.dismiss();
      if (suggestedText) setDraft({ newText: suggestedText });
      setIsOpen(true);
    },
  }));

  return (
    <Sheet isOpen={isOpen} title={t('chat.memories.title')} onClose={() => setIsOpen(false)}>
      <AppText color="muted">{t('chat.memories.description', { name: oc.name })}</AppText>
      <DialogProvider>
        <QueryBoundary query={memoriesQuery} skeleton={<MemoriesSkeleton />}>
          {({ memories }) => <MemoriesEditor ocId={oc.id} memories={memories} draft={draft} onChangeDraft={setDraft} />}
        </QueryBoundary>
      </DialogProvider>
    </Sheet>
  );
}
