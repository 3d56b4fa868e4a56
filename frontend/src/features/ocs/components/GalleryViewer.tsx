import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { MediaViewer } from '@/components/media/MediaViewer';
import { useToast } from '@/components/overlays/useToast';
import type { MediaResponse, OcResponse } from '@/services/generated/schema';
import { useUpdateOcMutation } from '@/services/ocs';
import { isVideoMime } from '@/utils/mediaTypes';

type ImageActionsProps = { oc: OcResponse; image: MediaResponse; onClose: () => void };

function ImageActions({ oc, image, onClose }: ImageActionsProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const [updateOc, { isLoading }] = useUpdateOcMutation();
  const isMainImage = oc.image?.id === image.id;

  async function setMainImage(): Promise<void> {
    const { error } = await updateOc({ ocId: oc.id, changes: { mainMediaId: image.id } });
    if (error) return showErrorToast(error);
    showToast(t('ocs.gallery.mainImageSet', { name: oc.name }));
  }

  function openCardBuilder(): void {
    onClose();
    router.navigate(`/cards/new?ocId=${oc.id}&mediaId=${image.id}`);
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Button
        label={t(isMainImage ? 'ocs.gallery.isMainImage' : 'ocs.gallery.setAsMainImage')}
        icon={isMainImage ? 'checkmark-circle' : 'person-circle-outline'}
        variant="secondary"
        size="small"
        isBusy={isLoading}
        isDisabled={isMainImage}
        onPress={setMainImage}
      />
      <Button
        label={t('ocs.makeCard')}
        icon="id-card-outline"
        variant="secondary"
        size="small"
        onPress={openCardBuilder}
      />
    </View>
  );
}

type Props = { oc: OcResponse | undefined; media: MediaResponse[]; initialIndex: number | null; onClose: () => void };

/** A MediaViewer that offers the OC's owner the actions on a picture. */
export function GalleryViewer({ oc, ...viewerProps }: Props) {
  return (
    <MediaViewer
      {...viewerProps}
      renderActions={(media) =>
        oc?.isOwn && !isVideoMime(media.mime) && <ImageActions oc={oc} image={media} onClose={viewerProps.onClose} />
      }
    />
  );
}
