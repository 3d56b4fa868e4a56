import { skipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import {
  useCreateCardMutation,
  useGetCardQuery,
  useSetCardPublishedMutation,
  useUpdateCardMutation,
} from '@/services/cards';
import type { CardResponse } from '@/services/generated/schema';
import { playLightHaptic } from '@/utils/haptics';

import { buildCardFields, convertCardToValues, hasSameContent, type CardValues } from './cardValues';

export type CardAction = 'save' | 'publish' | 'updatePost';

type SavedCard = {
  /** Undefined until a new card is first saved. */
  savedCard: CardResponse | undefined;
  pendingAction: CardAction | null;
  error: unknown;
  submitCard: (action: CardAction, values: CardValues, mediaId: string) => Promise<void>;
};

/** The server's copy of the card in the builder. */
export function useSavedCard(initialCardId: string | undefined): SavedCard {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [clientRequestId] = useState(randomUUID);
  const [cardId, setCardId] = useState(initialCardId);
  const [pendingAction, setPendingAction] = useState<CardAction | null>(null);
  const [error, setError] = useState<unknown>();
  const savedCard = useGetCardQuery(cardId ?? skipToken, { refetchOnMountOrArgChange: false }).currentData;
  const [createCard] = useCreateCardMutation();
  const [updateCard] = useUpdateCardMutation();
  const [setCardPublished] = useSetCardPublishedMutation();

  async function submitCard(action: CardAction, values: CardValues, mediaId: string): Promise<void> {
    const content = { ocId: values.ocId, template: values.template, mediaId, fields: buildCardFields(values) };
    setPendingAction(action);
    setError(undefined);
    try {
      const card = savedCard ?? (await createCard({ ...content, clientRequestId }).unwrap());
      setCardId(card.id);
      // This also applies to a retried creation, which returns the content of its first attempt.
      if (!hasSameContent(convertCardToValues(card), values))
        await updateCard({ ...content, cardId: card.id }).unwrap();
      if (action === 'publish') await setCardPublished({ cardId: card.id, isPublished: true }).unwrap();
      playLightHaptic();
      showToast(t(`cards.builder.completed.${action}`));
    } catch (requestError) {
      setError(requestError);
    }
    setPendingAction(null);
  }

  return { savedCard, pendingAction, error, submitCard };
}
