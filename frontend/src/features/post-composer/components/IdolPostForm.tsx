import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { MediaField } from '@/components/media/MediaField';
import type { IdolResponse } from '@/services/generated/schema';
import { useCreateIdolPostMutation } from '@/services/posts';

import { POST_CONSTRAINTS, usePostComposer } from '../usePostComposer';
import { ComposerLayout } from './ComposerLayout';
import { IdolPicker } from './IdolPicker';
import { SelectedIdolBanner } from './SelectedIdolBanner';

export function IdolPostForm() {
  const { t } = useTranslation();
  // No idol is preselected, so that an operator never posts as one by accident.
  const [idol, setIdol] = useState<IdolResponse | null>(null);
  const [createIdolPost] = useCreateIdolPostMutation();
  const composer = usePostComposer({
    createPost(content) {
      if (!idol) throw new Error('idol must be selected before publishing');
      return createIdolPost({ ...content, idolId: idol.id });
    },
  });
  const { control, uploads, hasCaption } = composer;

  function getMissingInputMessage(): string | null {
    if (!idol) return t('composers.idolPost.idolRequired');
    return hasCaption || uploads.items.length > 0 ? null : t('composers.idolPost.contentRequired');
  }

  return (
    <ComposerLayout
      composer={composer}
      publishLabel={idol ? t('composers.idolPost.publishAs', { name: idol.name }) : t('common.publish')}
      missingInputMessage={getMissingInputMessage()}
    >
      <IdolPicker label={t('composers.idolPost.idol')} selectedIdolId={idol?.id} onSelect={setIdol} />
      {idol && <SelectedIdolBanner idol={idol} />}
      <FormTextField
        control={control}
        name="caption"
        label={t('composers.idolPost.text')}
        placeholder={t('composers.idolPost.textPlaceholder')}
        characterLimit={POST_CONSTRAINTS.caption.maxLength}
        multiline
        minLineCount={5}
      />
      <MediaField
        label={t('composers.idolPost.media')}
        hint={t('composers.mediaHint', { maxCount: uploads.maxCount })}
        uploads={uploads}
      />
    </ComposerLayout>
  );
}
