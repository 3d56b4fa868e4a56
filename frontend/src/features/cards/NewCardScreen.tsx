import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';

import { useGetOwnMediaQuery } from '@/services/media';
import { useGetOcQuery } from '@/services/ocs';

import { buildDefaultValues } from './cardValues';
import { CardBuilder } from './components/CardBuilder';
import { CardBuilderFallback } from './components/CardBuilderFallback';

export function NewCardScreen() {
  const { ocId, mediaId } = useLocalSearchParams<{ ocId?: string; mediaId?: string }>();
  const ocQuery = useGetOcQuery(ocId || skipToken);
  const imageQuery = useGetOwnMediaQuery(mediaId || skipToken);

  if (mediaId && !imageQuery.currentData) return <CardBuilderFallback query={imageQuery} />;
  if (ocId && !ocQuery.currentData) return <CardBuilderFallback query={ocQuery} />;

  const defaultValues = buildDefaultValues(ocQuery.currentData);
  return <CardBuilder initialValues={{ ...defaultValues, image: imageQuery.currentData ?? defaultValues.image }} />;
}
