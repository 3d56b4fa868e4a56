import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useCreateOcMutation } from '@/services/ocs';

import { OcForm } from './components/OcForm';

export function NewOcScreen() {
  const { t } = useTranslation();
  const [createOc] = useCreateOcMutation();
  const [clientRequestId] = useState(() => randomUUID());

  return (
    <Screen>
      <ScreenHeader title={t('ocs.newCharacter')} backKind="close" />
      <OcForm
        saveOc={(request) => createOc({ ...request, clientRequestId }).unwrap()}
        onSaved={(oc) => router.replace(`/oc/${oc.id}`)}
      />
    </Screen>
  );
}
