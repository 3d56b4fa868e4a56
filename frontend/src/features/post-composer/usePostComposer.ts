import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { useToast } from '@/components/overlays/useToast';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { IdolPostRequest, MediaResponse, PostResponse } from '@/services/generated/schema';
import { playLightHaptic } from '@/utils/haptics';
import { buildTextSchema } from '@/utils/textValidation';

// FanArtRequest and IdolPostRequest share these limits.
export const POST_CONSTRAINTS = API_CONSTRAINTS.FanArtRequest;

const postSchema = z.object({ caption: buildTextSchema(POST_CONSTRAINTS.caption) });

type Options = {
  initialMedia?: MediaResponse[];
  createPost: (content: Required<IdolPostRequest>) => Promise<{ data?: PostResponse; error?: unknown }>;
};

export type PostComposer = ReturnType<typeof usePostComposer>;

/** The caption and the media of a new post. Publishing replaces the screen with that post. */
export function usePostComposer({ initialMedia, createPost }: Options) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const replaceScreen = useReplaceScreen();
  const [clientRequestId] = useState(randomUUID);
  const [error, setError] = useState<unknown>();
  const uploads = useMediaUploads({ maxCount: POST_CONSTRAINTS.mediaIds.maxItems, allowsVideo: true, initialMedia });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postSchema),
    defaultValues: { caption: '' },
    mode: 'onChange',
  });
  const hasCaption = useWatch({ control, name: 'caption' }).trim() !== '';
  const { allowNavigation } = useDiscardConfirmation(hasCaption || uploads.isDirty);

  const publishPost = handleSubmit(async ({ caption }) => {
    const result = await createPost({ clientRequestId, caption, mediaIds: uploads.mediaIds });
    setError(result.error);
    if (!result.data) return;
    playLightHaptic();
    showToast(t('composers.published'));
    allowNavigation();
    replaceScreen(`/posts/${result.data.id}`);
  });

  return { control, uploads, hasCaption, error, isPublishing: formState.isSubmitting, publishPost };
}
