import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useCreateRoomMutation } from '@/services/partyRooms';

import { RoomForm } from './components/RoomForm';
import type { RoomValues } from './roomSchema';

const DEFAULT_VALUES: RoomValues = {
  name: '',
  topic: '',
  cover: 'stage',
  isPublic: false,
  memberCap: 12,
  allowsPersonas: true,
};

export function CreateRoomScreen() {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const [createRoom] = useCreateRoomMutation();
  const [clientRequestId] = useState(() => randomUUID());

  return (
    <Screen>
      <ScreenHeader title={t('party.form.createTitle')} backKind="close" />
      <RoomForm
        defaultValues={DEFAULT_VALUES}
        memberCount={1}
        submitLabel={t('party.createRoom')}
        saveRoom={(values) => createRoom({ ...values, clientRequestId })}
        onSaved={(room) => replaceScreen(`/rooms/${room.id}`)}
      />
    </Screen>
  );
}
