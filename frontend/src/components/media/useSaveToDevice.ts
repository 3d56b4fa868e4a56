import { useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useIntegrations } from '@/hooks/useIntegrations';
import type { MediaResponse } from '@/services/generated/schema';
import { onAppForeground } from '@/utils/subscriptions';

import { useToast } from '../overlays/useToast';

type SaveToDevice = {
  saveMedia: (media: MediaResponse) => Promise<void>;
  /** Captures the view at `viewRef` as an image. */
  saveView: (viewRef: RefObject<View | null>) => Promise<void>;
  isSaving: boolean;
  /** While it is true, show SavePermissionNotice in place of the Save button. */
  isPermissionDenied: boolean;
};

/** Saves to the photo library, and reports the outcome in a toast. */
export function useSaveToDevice(): SaveToDevice {
  const { t } = useTranslation();
  const { apiUrl, photoLibrary, viewCapturer } = useIntegrations();
  const { showToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  useEffect(() => {
    const refreshPermission = () => void photoLibrary.isPermissionDenied().then(setIsPermissionDenied);
    refreshPermission();
    // The user changes the permission in the system settings.
    return onAppForeground(refreshPermission);
  }, [photoLibrary]);

  async function saveWithPermission(saveFile: () => Promise<void>): Promise<void> {
    setIsSaving(true);
    try {
      if (!(await photoLibrary.requestPermission())) return setIsPermissionDenied(true);
      await saveFile();
      showToast(t('media.saved'));
    } catch {
      showToast(t('media.saveFailed'), 'danger');
    } finally {
      setIsSaving(false);
    }
  }

  return {
    saveMedia: ({ id, url, mime }) =>
      saveWithPermission(() => photoLibrary.saveRemoteFile(apiUrl + url, `penlight-${id}.${mime.split('/')[1]}`)),
    saveView: (viewRef) =>
      saveWithPermission(async () => photoLibrary.saveLocalFile(await viewCapturer.captureView(viewRef))),
    isSaving,
    isPermissionDenied,
  };
}
