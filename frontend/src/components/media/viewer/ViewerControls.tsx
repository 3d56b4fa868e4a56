import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import type { MediaResponse } from '@/services/generated/schema';

import { AppText } from '../../AppText';
import { IconButton } from '../../IconButton';
import { SavePermissionNotice } from '../SavePermissionNotice';
import { useSaveToDevice } from '../useSaveToDevice';

type PageStepperProps = { pageIndex: number; pageCount: number; onPageChange: (index: number) => void };

function PageStepper({ pageIndex, pageCount, onPageChange }: PageStepperProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center rounded-full bg-scrim/55">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('media.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <AppText variant="label">{t('media.position', { number: pageIndex + 1, total: pageCount })}</AppText>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('media.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

type Props = PageStepperProps & {
  media: MediaResponse;
  /** If it is set, Save captures this view in place of saving `media`. */
  canvasRef?: RefObject<View | null>;
  isSaveDisabled: boolean;
  actions: ReactNode;
  onClose: () => void;
};

export function ViewerControls({ media, canvasRef, isSaveDisabled, actions, onClose, ...stepperProps }: Props) {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const { saveMedia, saveView, isSaving, isPermissionDenied } = useSaveToDevice();

  return (
    <>
      <View className="absolute inset-x-4 mt-2 flex-row items-center justify-between" style={{ top: topInset }}>
        <IconButton icon="close" accessibilityLabel={t('common.close')} variant="filled" onPress={onClose} />
        {stepperProps.pageCount > 1 && <PageStepper {...stepperProps} />}
        <View className="w-11">
          {!isPermissionDenied && (
            <IconButton
              icon="download-outline"
              accessibilityLabel={t('media.saveToDevice')}
              variant="filled"
              isBusy={isSaving}
              isDisabled={isSaveDisabled}
              onPress={() => (canvasRef ? saveView(canvasRef) : saveMedia(media))}
            />
          )}
        </View>
      </View>
      <View className="absolute inset-x-4 gap-2" style={{ bottom: bottomInset }}>
        {isPermissionDenied && <SavePermissionNotice />}
        {actions}
      </View>
    </>
  );
}
