import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import type { OcCreateRequest, OcResponse } from '@/services/generated/schema';
import { useCreateOcMutation, useUpdateOcMutation } from '@/services/ocs';

import { OcForm } from './components/OcForm';

export function NewOcScreen() {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const [createOc, { isUninitialized: isFirstAttempt }] = useCreateOcMutation();
  const [updateOc] = useUpdateOcMutation();
  const [clientRequestId] = useState(() => randomUUID());

  async function saveOc(request: OcCreateRequest): Promise<OcResponse> {
    const oc = await createOc({ ...request, clientRequestId }).unwrap();
    // If an earlier attempt lost only its response, the server returns that attempt's OC without the later edits.
    return isFirstAttempt ? oc : updateOc({ ocId: oc.id, changes: request }).unwrap();
  }

  return (
    <Screen>
      <ScreenHeader title={t('ocs.newCharacter')} backKind="close" />
      <OcForm saveOc={saveOc} onSaved={(oc) => replaceScreen(`/oc/${oc.id}`)} />
    </Screen>
  );
}
