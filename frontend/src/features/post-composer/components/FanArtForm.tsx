import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { MediaField } from '@/components/media/MediaField';
import { Notice } from '@/components/Notice';
import type { MediaResponse } from '@/services/generated/schema';
import { useCreateFanArtMutation } from '@/services/posts';

import { POST_CONSTRAINTS, usePostComposer } from '../usePostComposer';
import { ArtworkPrompt } from './ArtworkPrompt';
import { ComposerLayout } from './ComposerLayout';
import { IdolPicker } from './IdolPicker';
import { MediaPreview } from './MediaPreview';

type Props = {
  /** Replaces the upload controls. */
  existingMedia?: MediaResponse;
  initialIdolId?: string;
};

export function FanArtForm({ existingMedia, initialIdolId }: Props) {
  const { t } = useTranslation();
  const [idolId, setIdolId] = useState(initialIdolId || null);
  const [createFanArt] = useCreateFanArtMutation();
  const composer = usePostComposer({
    initialMedia: existingMedia && [existingMedia],
    createPost: (content) => createFanArt({ ...content, idolId }),
  });
  const { control, uploads } = composer;
  const hasMedia = uploads.items.length > 0;

  return (
    <ComposerLayout
      composer={composer}
      publishLabel={t('common.publish')}
      missingInputMessage={hasMedia ? null : t('composers.fanArt.mediaRequired')}
    >
      {hasMedia ? (
        <MediaPreview media={uploads.media} height={existingMedia ? 300 : 220} />
      ) : (
        <ArtworkPrompt uploads={uploads} />
      )}
      {hasMedia && !existingMedia && <MediaField label={t('composers.fanArt.artwork')} uploads={uploads} />}
      <IdolPicker
        label={t('composers.fanArt.idol')}
        detail={t('common.optional')}
        selectedIdolId={idolId}
        onSelect={(idol) => setIdolId(idol.id === idolId ? null : idol.id)}
      />
      <FormTextField
        control={control}
        name="caption"
        label={t('composers.fanArt.caption')}
        placeholder={t('composers.fanArt.captionPlaceholder')}
        characterLimit={POST_CONSTRAINTS.caption.maxLength}
        multiline
        minLineCount={3}
      />
      {existingMedia?.isAiGenerated && (
        <Notice tone="muted" icon="lock-closed-outline" message={t('composers.fanArt.resultNote')} />
      )}
    </ComposerLayout>
  );
}
