import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useSaveToDevice } from '@/components/media/useSaveToDevice';
import { useToast } from '@/components/overlays/useToast';
import { useIntegrations } from '@/hooks/useIntegrations';

type CardImageExport = { exportImage: () => Promise<void>; isExporting: boolean; isPermissionDenied: boolean };

/** Saves the card at `canvasRef` to the photo library. */
export function useCardImageExport(canvasRef: RefObject<View | null>): CardImageExport {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { viewCapturer } = useIntegrations();
  const { saveLocalFile, isPermissionDenied } = useSaveToDevice();
  const [isExporting, setIsExporting] = useState(false);

  async function exportImage(): Promise<void> {
    setIsExporting(true);
    try {
      await saveLocalFile(await viewCapturer.captureView(canvasRef));
    } catch {
      showToast(t('media.saveFailed'), 'danger');
    }
    setIsExporting(false);
  }

  return { exportImage, isExporting, isPermissionDenied };
}
