import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { useAddOcMemoryMutation, useReplaceOcMemoriesMutation } from '@/services/ocMemories';

import { MemoryForm } from './MemoryForm';
import { MemoryList } from './MemoryList';

export type MemoryDraft = { newText: string; edit?: { memory: string; text: string } };

type Props = { ocId: string; memories: string[]; draft: MemoryDraft; onChangeDraft: (draft: MemoryDraft) => void };

export function MemoriesEditor({ ocId, memories, draft: { newText, edit }, onChangeDraft }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requestConfirmation } = useDialogs();
  const { showErrorToast } = useToast();
  const [addMemory] = useAddOcMemoryMutation();
  const [replaceMemories, { isLoading: isReplacing }] = useReplaceOcMemoriesMutation();

  async function saveNewMemory(): Promise<void> {
    await addMemory({ ocId, text: newText }).unwrap();
    onChangeDraft({ newText: '' });
  }

  async function saveEdit(): Promise<void> {
    const nextMemories = memories.map((memory) => (memory === edit?.memory ? edit.text : memory));
    await replaceMemories({ ocId, memories: nextMemories }).unwrap();
    onChangeDraft({ newText });
  }

  async function confirmRemoval(removedMemory: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.memories.removeTitle'),
      message: removedMemory,
      confirmLabel: t('chat.memories.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await replaceMemories({ ocId, memories: memories.filter((memory) => memory !== removedMemory) });
    if (error) showErrorToast(error);
  }

  if (edit) {
    return (
      <MemoryForm
        key="edit"
        text={edit.text}
        onChangeText={(text) => onChangeDraft({ newText, edit: { ...edit, text } })}
        onSubmit={saveEdit}
        onCancel={() => onChangeDraft({ newText })}
      />
    );
  }
  return (
    <>
      <MemoryForm
        text={newText}
        isFull={memories.length >= API_CONSTRAINTS.OcMemories.memories.maxItems}
        onChangeText={(text) => onChangeDraft({ newText: text })}
        onSubmit={saveNewMemory}
      />
      <MemoryList
        memories={memories}
        isDisabled={isReplacing || !isOnline}
        onEdit={(memory) => onChangeDraft({ newText, edit: { memory, text: memory } })}
        onRemove={confirmRemoval}
      />
    </>
  );
}
