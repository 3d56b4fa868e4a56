import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import type { RoomDepartureEvent } from '@/services/generated/schema';

/** `departure` is absent if the membership ended while the room was closed or the socket was disconnected. */
export function DepartureState({ departure }: { departure?: RoomDepartureEvent }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="exit-outline"
      iconColor="ai-accent"
      title={departure ? t(`party.departure.titles.${departure.reason}`) : t('party.unavailable')}
      description={
        departure ? t('party.departure.detail', { name: departure.roomName }) : t('party.departure.unknownReason')
      }
      action={{ label: t('party.departure.backToParty'), onPress: () => router.dismissTo('/party') }}
    />
  );
}
