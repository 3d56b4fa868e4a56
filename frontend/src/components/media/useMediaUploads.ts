import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { PickedFile } from '@/integrations/mediaPicker';
import type { MediaResponse } from '@/services/generated/schema';
import { mediaApi } from '@/services/media';

import { useToast } from '../overlays/useToast';

export type MediaUpload = { key: string } & (
  | { status: 'uploading'; file: PickedFile; progress: number }
  | { status: 'failed'; file: PickedFile; error: unknown }
  | { status: 'uploaded'; file?: PickedFile; media: MediaResponse }
);

type Options = {
  /** The maximum number of images. If it is 1, a new image replaces the current one. */
  maxCount: number;
  /** Allows one video in place of the images. */
  allowsVideo?: boolean;
  initialMedia?: MediaResponse[];
};

export type MediaUploads = ReturnType<typeof useMediaUploads>;

/** The state of a MediaField or an AvatarField. Each file starts to upload as soon as it is picked. */
export function useMediaUploads({ maxCount, allowsVideo = false, initialMedia = [] }: Options) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mediaPicker } = useIntegrations();
  const { showToast } = useToast();
  const [initialItems] = useState(() =>
    initialMedia.map((media): MediaUpload => ({ key: media.id, status: 'uploaded', media })),
  );
  const [items, setItems] = useState(initialItems);
  const [isPicking, setIsPicking] = useState(false);
  const [requestsByKey] = useState(() => new Map<string, { abort: () => void }>());

  useEffect(() => () => requestsByKey.forEach((request) => request.abort()), [requestsByKey]);

  function replaceItem(replacement: MediaUpload): void {
    setItems((current) => current.map((item) => (item.key === replacement.key ? replacement : item)));
  }

  function removeItem(key: string): void {
    requestsByKey.get(key)?.abort();
    setItems((current) => current.filter((item) => item.key !== key));
  }

  async function uploadFile(key: string, file: PickedFile): Promise<void> {
    const onUploadProgress = (progress: number) => replaceItem({ key, file, status: 'uploading', progress });
    onUploadProgress(0);
    const request = dispatch(mediaApi.endpoints.uploadMedia.initiate({ file, onUploadProgress }, { track: false }));
    requestsByKey.set(key, request);
    const { data: media, error } = await request;
    replaceItem(media ? { key, file, status: 'uploaded', media } : { key, file, status: 'failed', error });
  }

  function addFile(file: PickedFile): void {
    const key = randomUUID();
    if (maxCount === 1) items.forEach((item) => removeItem(item.key));
    setItems((current) => [...current, { key, file, status: 'uploading', progress: 0 }]);
    void uploadFile(key, file);
  }

  async function pickFiles(kind: 'image' | 'video'): Promise<void> {
    const remainingCount = Math.max(1, maxCount - items.length);
    setIsPicking(true);
    try {
      const files = await (kind === 'video' ? mediaPicker.pickVideo() : mediaPicker.pickImages(remainingCount));
      // Android's fallback picker ignores the selection limit.
      if (files.length > remainingCount) showToast(t('media.tooManyPictures', { maxCount }), 'danger');
      files.slice(0, remainingCount).forEach(addFile);
    } catch {
      showToast(t('media.pickFailed'), 'danger');
    }
    setIsPicking(false);
  }

  const media = items.flatMap((item) => (item.status === 'uploaded' ? [item.media] : []));
  return {
    maxCount,
    allowsVideo,
    items,
    media,
    mediaIds: media.map(({ id }) => id),
    isPicking,
    /** False while a file is being picked, is uploading or has failed. */
    isComplete: !isPicking && media.length === items.length,
    isDirty: items.length !== initialItems.length || items.some((item, index) => item !== initialItems[index]),
    pickFiles,
    uploadFile,
    removeItem,
  };
}
