import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useCreateRoomMutation, useUpdateRoomMutation } from '@/services/partyRooms';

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
  const [createRoom, { isUninitialized: isFirstAttempt }] = useCreateRoomMutation();
  const [updateRoom] = useUpdateRoomMutation();
  const [clientRequestId] = useState(() => randomUUID());

  async function saveRoom(values: RoomValues) {
    const result = await createRoom({ ...values, clientRequestId });
    // If an earlier attempt lost only its response, the server returns that attempt's room without the later edits.
    return isFirstAttempt || !result.data ? result : updateRoom({ roomId: result.data.id, changes: values });
  }

  return (
    <Screen>
      <ScreenHeader title={t('party.form.createTitle')} backKind="close" />
      <RoomForm
        defaultValues={DEFAULT_VALUES}
        memberCount={1}
        submitLabel={t('party.createRoom')}
        saveRoom={saveRoom}
        onSaved={(room) => replaceScreen(`/rooms/${room.id}`)}
      />
    </Screen>
  );
}
