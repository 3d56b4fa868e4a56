import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InitialFill } from '../InitialFill';
import { useDialogs } from '../overlays/useDialogs';
import { Spinner } from '../Spinner';
import { UploadFailureNotice } from './UploadFailureNotice';
import { UploadPreview } from './UploadPreview';
import type { MediaUploads } from './useMediaUploads';

type Props = {
  /** Supplies the initial that is shown without an image. */
  name: string;
  /** Must have a maxCount of 1. */
  uploads: MediaUploads;
  label?: string;
};

export function AvatarField({ name, uploads, label }: Props) {
  const { t } = useTranslation();
  const { showActionMenu } = useDialogs();
  const [upload] = uploads.items;

  function editImage(): void {
    const pickImage = () => void uploads.pickFiles('image');
    if (!upload) return pickImage();
    showActionMenu({
      actions: [
        { label: t('media.choosePhoto'), icon: 'images-outline', onPress: pickImage },
        {
          label: t('media.removePhoto'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => uploads.removeItem(upload.key),
        },
      ],
    });
  }

  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-busy={uploads.isPicking}
        disabled={uploads.isPicking}
        onPress={editImage}
        className="items-center gap-2 self-center active:opacity-70"
      >
        <View>
          <View className="h-28 w-28 items-center justify-center overflow-hidden rounded-full">
            <InitialFill name={name} fontSize={44} />
            {name.trim() === '' && <Icon name="person" size={48} color="white" />}
            {upload && <UploadPreview upload={upload} />}
          </View>
          <View className="absolute -right-1 bottom-0 h-10 w-10 items-center justify-center rounded-full border-[3px] border-background bg-brand-fill">
            {uploads.isPicking ? <Spinner color="white" /> : <Icon name="image" size={17} color="white" />}
          </View>
        </View>
        <AppText variant="label" color="brand">
          {label ?? t(upload ? 'media.changePhoto' : 'media.addPhoto')}
        </AppText>
      </Pressable>
      <UploadFailureNotice uploads={uploads} />
    </View>
  );
}
