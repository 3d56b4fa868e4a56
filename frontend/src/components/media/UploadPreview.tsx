import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isVideoMime } from '@/utils/mediaTypes';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { MediaThumbnail } from './MediaThumbnail';
import type { MediaUpload } from './useMediaUploads';

function ProgressOverlay({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuenow={percentage}
      className="absolute inset-0 items-center justify-center gap-2 bg-scrim/60 px-3"
    >
      {/* After the last byte, the server still processes the file. */}
      {percentage === 100 ? (
        <Spinner color="white" />
      ) : (
        <AppText variant="label" color="white">{`${percentage}%`}</AppText>
      )}
      <View className="h-1 self-stretch overflow-hidden rounded-full bg-white/30">
        <View className="h-full bg-white" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}

/** Fills its parent view with the picture and the status of `upload`. */
export function UploadPreview({ upload }: { upload: MediaUpload }) {
  const localImageUri = upload.file && !isVideoMime(upload.file.type) ? upload.file.uri : null;

  return (
    <View className="absolute inset-0 bg-control-background">
      {localImageUri ? (
        <Image
          source={{ uri: localImageUri }}
          contentPosition="top"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        upload.status === 'uploaded' && <MediaThumbnail media={upload.media} className="flex-1" />
      )}
      {upload.status === 'uploading' && <ProgressOverlay progress={upload.progress} />}
      {upload.status === 'failed' && (
        <View className="absolute inset-0 items-center justify-center bg-scrim/40">
          <Icon name="alert-circle" size={28} color="white" />
        </View>
      )}
    </View>
  );
}
