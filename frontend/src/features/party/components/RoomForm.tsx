import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { Panel } from '@/components/Panel';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SwitchRow } from '@/components/SwitchRow';
import type { PartyRoomResponse } from '@/services/generated/schema';

import { ROOM_CONSTRAINTS, roomSchema, type RoomValues } from '../roomSchema';
import { CoverPicker } from './CoverPicker';
import { MemberCapField } from './MemberCapField';

type Props = {
  defaultValues: RoomValues;
  memberCount: number;
  submitLabel: string;
  saveRoom: (values: RoomValues) => Promise<{ data?: PartyRoomResponse; error?: unknown }>;
  onSaved: (room: PartyRoomResponse) => void;
};

export function RoomForm({ defaultValues, memberCount, submitLabel, saveRoom, onSaved }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(roomSchema), defaultValues });
  const { allowNavigation } = useDiscardConfirmation(formState.isDirty);
  const [saveError, setSaveError] = useState<unknown>();

  const submitRoom = handleSubmit(async (values) => {
    const { data: room, error } = await saveRoom(values);
    setSaveError(error);
    if (!room) return;
    allowNavigation();
    onSaved(room);
  });

  return (
    <ScreenScrollView
      footer={
        <SubmitFooter
          label={submitLabel}
          offlineMessage={t('party.needsConnection')}
          error={saveError}
          isBusy={formState.isSubmitting}
          onPress={submitRoom}
        />
      }
    >
      <Controller
        control={control}
        name="cover"
        render={({ field }) => <CoverPicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('party.form.name')}
        placeholder={t('party.form.namePlaceholder')}
        characterLimit={ROOM_CONSTRAINTS.name.maxLength}
      />
      <FormTextField
        control={control}
        name="topic"
        label={t('party.form.topic')}
        placeholder={t('party.form.topicPlaceholder')}
        characterLimit={ROOM_CONSTRAINTS.topic.maxLength}
        multiline
      />
      <Panel>
        <Controller
          control={control}
          name="isPublic"
          render={({ field }) => (
            <SwitchRow
              label={t('party.form.isPublic')}
              description={t(field.value ? 'party.form.publicHint' : 'party.form.privateHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="allowsPersonas"
          render={({ field }) => (
            <SwitchRow
              label={t('party.form.allowsPersonas')}
              description={t('party.form.personasHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="memberCap"
          render={({ field }) => (
            <MemberCapField value={field.value} memberCount={memberCount} onChange={field.onChange} />
          )}
        />
      </Panel>
    </ScreenScrollView>
  );
}
