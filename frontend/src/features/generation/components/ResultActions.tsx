import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavePermissionNotice } from '@/components/media/SavePermissionNotice';
import { useSaveToDevice } from '@/components/media/useSaveToDevice';
import { buildReportAction } from '@/components/moderation/menuActions';
import type { GenJobResponse, MediaResponse } from '@/services/generated/schema';

import { ActionTile } from './ActionTile';
import { SetOcImageTile } from './SetOcImageTile';

export function ResultActions({ job, media }: { job: GenJobResponse; media: MediaResponse }) {
  const { t } = useTranslation();
  const { saveMedia, isSaving, isPermissionDenied } = useSaveToDevice();

  return (
    <>
      <View className="mt-1 flex-row gap-2">
        {!isPermissionDenied && (
          <ActionTile
            label={t('media.saveToDevice')}
            icon="download-outline"
            isBusy={isSaving}
            onPress={() => saveMedia(media)}
          />
        )}
        {job.kind === 'image' && <SetOcImageTile jobOc={job.oc} mediaId={media.id} />}
        <ActionTile {...buildReportAction('gen_result', media.id)} icon="flag-outline" />
      </View>
      {isPermissionDenied && <SavePermissionNotice />}
    </>
  );
}
