import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';
import { personaSelected } from '@/store/party/partyPersonas';

import { PersonaSheet } from './PersonaSheet';

type Props = { roomId: string; persona: OcSummary | null };

export function PersonaButton({ roomId, persona }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { displayName, avatar } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, image } = persona ?? { name: displayName, image: avatar };

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('party.persona.change', { name })}
        onPress={openSheet}
        className="active:opacity-70"
      >
        <Avatar name={name} media={image} ringColor={persona ? colors['ai-accent'] : colors.border} />
        <View className="absolute -bottom-0.5 -right-0.5 rounded-full border-2 border-background bg-control-background p-0.5">
          <Icon name="swap-horizontal" size={11} />
        </View>
      </Pressable>
      <PersonaSheet
        isOpen={isSheetOpen}
        selectedOcId={persona?.id}
        onSelect={(oc) => dispatch(personaSelected({ roomId, oc }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
