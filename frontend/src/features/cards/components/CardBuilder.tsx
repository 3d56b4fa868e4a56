import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { CharacterCard } from '@/components/cards/CharacterCard';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { SavePermissionNotice } from '@/components/media/SavePermissionNotice';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { useSaveToDevice } from '@/components/media/useSaveToDevice';
import { PublishingNotice, usePublishingBlocker } from '@/components/publishing/PublishingNotice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

import {
  buildCardFields,
  cardSchema,
  convertCardToValues,
  getIncompleteCardMessage,
  hasSameContent,
  type CardValues,
} from '../cardValues';
import { useSavedCard, type CardAction } from '../useSavedCard';
import { CardFormFields } from './CardFormFields';
import { CardMenuButton } from './CardMenuButton';
import { CollapsingPreviewLayout } from './CollapsingPreviewLayout';

// Below this window width, the labels of the footer buttons wrap beside their icons.
const BUTTON_ICONS_MIN_WIDTH = 360;

type Props = {
  /** Undefined for a new card. */
  cardId?: string;
  initialValues: CardValues;
};

export function CardBuilder({ cardId, initialValues }: Props) {
  const { t } = useTranslation();
  const { handle } = useCurrentUser();
  const isCompact = useIsCompactWidth(BUTTON_ICONS_MIN_WIDTH);
  const canvasRef = useRef<View>(null);
  const [loadedImageId, setLoadedImageId] = useState<string>();
  const form = useForm({ resolver: zodResolver(cardSchema), defaultValues: initialValues, mode: 'onChange' });
  const values = useWatch({ control: form.control, compute: (currentValues: CardValues) => ({ ...currentValues }) });
  const uploads = useMediaUploads({ maxCount: 1 });
  const { savedCard, pendingAction, error, submitCard } = useSavedCard(cardId);
  const { saveView, isSaving, isPermissionDenied } = useSaveToDevice();

  const hasChanges = !hasSameContent(values, savedCard ? convertCardToValues(savedCard) : initialValues);
  const { allowNavigation } = useDiscardConfirmation(hasChanges);
  const incompleteMessage = getIncompleteCardMessage(values);
  const isHidden = savedCard?.isHidden;
  const blocker = usePublishingBlocker(uploads, isHidden ? t('errors.hidden_by_moderator') : incompleteMessage);
  const postId = isHidden ? null : savedCard?.publishedPostId;
  const isPostCurrent = Boolean(postId) && !hasChanges;

  function getSubmitProps(action: CardAction) {
    return {
      label: t(`cards.builder.actions.${action}`),
      isBusy: pendingAction === action,
      isDisabled: blocker !== null || (pendingAction !== null && pendingAction !== action),
      onPress: form.handleSubmit(async (validValues) => {
        Keyboard.dismiss();
        if (validValues.image) await submitCard(action, validValues, validValues.image.id);
      }),
    };
  }

  const footer = (
    <>
      <PublishingNotice blocker={isPostCurrent && uploads.isComplete ? null : blocker} error={error} />
      {isPermissionDenied && <SavePermissionNotice />}
      <View className="flex-row gap-2.5">
        {!isPermissionDenied && (
          <Button
            label={t('media.saveToDevice')}
            icon={isCompact ? undefined : 'download-outline'}
            variant="secondary"
            className="shrink grow"
            isBusy={isSaving}
            isDisabled={incompleteMessage !== null || loadedImageId !== values.image?.id}
            onPress={() => saveView(canvasRef)}
          />
        )}
        {isPostCurrent ? (
          <Button
            label={t('cards.viewPost')}
            icon={isCompact ? undefined : 'checkmark-circle'}
            className="shrink grow"
            onPress={() => router.navigate(`/posts/${postId}`)}
          />
        ) : (
          <Button
            icon={isCompact ? undefined : 'paper-plane'}
            className="shrink grow"
            {...getSubmitProps(postId ? 'updatePost' : 'publish')}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(savedCard ? 'cards.builder.shortTitle' : 'cards.builder.title')}
        actions={
          <>
            {(!savedCard || (hasChanges && !postId)) && (
              <Button variant="secondary" size="small" {...getSubmitProps('save')} />
            )}
            {savedCard && <CardMenuButton card={savedCard} onDeleted={allowNavigation} />}
          </>
        }
      />
      <CollapsingPreviewLayout
        footer={footer}
        renderPreview={(width) => (
          <CharacterCard
            template={values.template}
            fields={buildCardFields({ ...values, title: values.title.trim() || t('cards.builder.titlePlaceholder') })}
            image={values.image}
            imageVariant="original"
            handle={handle}
            width={width}
            canvasRef={canvasRef}
            onImageLoad={() => setLoadedImageId(values.image?.id)}
          />
        )}
      >
        <CardFormFields form={form} values={values} uploads={uploads} isPictureFirst={!initialValues.image} />
      </CollapsingPreviewLayout>
    </Screen>
  );
}
