import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useUpdateRoomMutation } from '@/services/partyRooms';

import { RoomForm } from './components/RoomForm';
import { RoomSubscreen } from './components/RoomSubscreen';

export function EditRoomScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const closeScreen = useCloseScreen();
  const [updateRoom] = useUpdateRoomMutation();

  function closeEditor(): void {
    showToast(t('party.form.saved'));
    closeScreen();
  }

  return (
    <RoomSubscreen title={t('party.form.editTitle')} backKind="close">
      {(room) => (
        <RoomForm
          defaultValues={room}
          memberCount={room.memberCount}
          submitLabel={t('party.form.saveRoom')}
          saveRoom={(changes) => updateRoom({ roomId: room.id, changes })}
          onSaved={closeEditor}
        />
      )}
    </RoomSubscreen>
  );
}
