import { useLocalSearchParams } from 'expo-router';

import { hasErrorCode } from '@/integrations/apiResult';
import { useGetCardQuery } from '@/services/cards';

import { convertCardToValues } from './cardValues';
import { CardBuilder } from './components/CardBuilder';
import { CardBuilderFallback } from './components/CardBuilderFallback';

export function EditCardScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const cardQuery = useGetCardQuery(cardId);
  const card = cardQuery.currentData;

  if (!card || hasErrorCode(cardQuery.error, 'not_found')) return <CardBuilderFallback query={cardQuery} />;
  return <CardBuilder cardId={cardId} initialValues={convertCardToValues(card)} />;
}
