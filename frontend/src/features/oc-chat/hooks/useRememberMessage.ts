import { useCallback, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/integrations/apiResult';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { OcMessageResponse } from '@/services/generated/schema';
import { useAddOcMemoryMutation } from '@/services/ocMemories';
import { stripMarkup } from '@/utils/messageMarkup';
import { countCharacters } from '@/utils/textValidation';

import type { MemoriesSheetHandle } from '../components/MemoriesSheet';

/** The returned function saves a message as a memory, or opens it in the sheet if it is too long or memory is full. */
export function useRememberMessage(
  ocName: string,
  sheetRef: RefObject<MemoriesSheetHandle | null>,
): (message: OcMessageResponse) => Promise<void> {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { showToast, showErrorToast } = useToast();
  const [addMemory] = useAddOcMemoryMutation();

  return useCallback(
    async ({ ocId, sender, body }) => {
      // Without the speaker's name, the model cannot tell who "I" is.
      const text = t('chat.memories.quote', { name: sender === 'oc' ? ocName : displayName, text: stripMarkup(body) });
      if (countCharacters(text) > API_CONSTRAINTS.OcMemoryRequest.text.maxLength) {
        return sheetRef.current?.openSheet(text);
      }

      const { error } = await addMemory({ ocId, text });
      if (!error) showToast(t('chat.memories.saved'));
      else if (hasErrorCode(error, 'memory_limit')) sheetRef.current?.openSheet(text);
      else showErrorToast(error);
    },
    [addMemory, displayName, ocName, sheetRef, showErrorToast, showToast, t],
  );
}
