import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import type { PartyRoomResponse } from '@/services/generated/schema';

import { RoomOverviewSkeleton } from './RoomOverview';
import { useRoomQuery } from '../hooks/useRoomQuery';

type Props = ComponentProps<typeof ScreenHeader> & { children: (room: PartyRoomResponse) => ReactNode };

/** A screen under /rooms/[roomId], with the loading and error states of that room. */
export function RoomSubscreen({ children, ...headerProps }: Props) {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoomQuery(roomId);

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <QueryBoundary
        query={roomQuery}
        skeleton={<RoomOverviewSkeleton />}
        notFoundTitle={t('party.unavailable')}
        notFoundDescription={t('party.departure.unknownReason')}
      >
        {children}
      </QueryBoundary>
    </Screen>
  );
}
