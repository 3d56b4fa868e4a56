import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CharacterCard } from '@/components/cards/CharacterCard';
import { Icon } from '@/components/Icon';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { cacheCard } from '@/services/cards';
import type { CardResponse } from '@/services/generated/schema';

import { getCardStatus } from '../getCardStatus';

const STATUS_STYLES = {
  published: { icon: 'earth', color: 'success' },
  private: { icon: 'lock-closed', color: 'muted' },
  hidden: { icon: 'eye-off', color: 'warning' },
} as const;

export const CardTile = memo(function CardTile({ card, width }: { card: CardResponse; width: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { handle } = useCurrentUser();
  const status = getCardStatus(card);
  const statusLabel = t(`cards.library.${status}`);
  const { icon, color } = STATUS_STYLES[status];

  function openCard(): void {
    // The builder then opens without a request, also offline.
    dispatch(cacheCard(card));
    router.navigate(`/cards/${card.id}`);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${card.fields.title}, ${t(`cards.templates.${card.template}`)}, ${statusLabel}`}
      onPress={openCard}
      className="gap-2 p-2 active:opacity-70"
    >
      <CharacterCard template={card.template} fields={card.fields} image={card.image} handle={handle} width={width} />
      <View className="flex-row items-center gap-1.5 px-1">
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption" font="semibold" color={color}>
          {statusLabel}
        </AppText>
      </View>
    </Pressable>
  );
});
