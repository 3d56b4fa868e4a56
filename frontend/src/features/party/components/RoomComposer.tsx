import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MessageComposer } from '@/components/chat/MessageComposer';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcSummary, PartyRoomResponse } from '@/services/generated/schema';
import { draftChanged } from '@/store/outbox/composerDrafts';
import { personaSelected } from '@/store/party/partyPersonas';

import { PersonaButton } from './PersonaButton';
import { PersonaSheet } from './PersonaSheet';
import { UnavailablePersonaPanel } from './UnavailablePersonaPanel';
import { usePersona } from '../hooks/usePersona';
import { useTypingEmitter } from '../hooks/useTypingEmitter';

type Props = { room: PartyRoomResponse; onSubmit: () => void };

/** An unavailable persona replaces the input until the user selects another speaker. The draft is kept. */
export function RoomComposer({ room, onSubmit }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { persona, unavailableReason } = usePersona(room);
  const emitTyping = useTypingEmitter(room.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectPersona(oc: OcSummary | null): void {
    // The last refusal was caused by the unavailable persona.
    if (unavailableReason) dispatch(draftChanged({ conversationId: room.id, refusal: undefined }));
    dispatch(personaSelected({ roomId: room.id, oc }));
  }

  return (
    <>
      {persona && unavailableReason ? (
        <UnavailablePersonaPanel
          name={persona.name}
          reason={unavailableReason}
          onSelectSelf={() => selectPersona(null)}
          onOpenSheet={openSheet}
        />
      ) : (
        <MessageComposer
          destination={{ kind: 'room', conversationId: room.id, persona }}
          placeholder={
            persona ? t('party.room.personaPlaceholder', { name: persona.name }) : t('party.room.placeholder')
          }
          leading={room.allowsPersonas && <PersonaButton persona={persona} onPress={openSheet} />}
          onChangeText={emitTyping}
          onSubmit={onSubmit}
        />
      )}
      {room.allowsPersonas && (
        <PersonaSheet
          isOpen={isSheetOpen}
          selectedOcId={persona?.id}
          onSelect={selectPersona}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
