import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';

import { InviteCodeSheet } from './components/InviteCodeSheet';
import { JoinedRoomRow } from './components/JoinedRoomRow';
import { PartyListSkeleton, RoomCardsSkeleton } from './components/PartyListSkeleton';
import { PublicRoomCard } from './components/PublicRoomCard';
import { SectionPlaceholder } from './components/SectionPlaceholder';
import { usePartyListQuery, type PartyListRow } from './hooks/usePartyListQuery';

export function PartyListScreen() {
  const { t } = useTranslation();
  const { rowsQuery, publicQuery } = usePartyListQuery();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const listRef = useRef<FlashListRef<PartyListRow>>(null);
  useScrollToTop(listRef);

  function renderRow(row: PartyListRow): ReactElement {
    switch (row.kind) {
      case 'joinedHeader':
        return (
          <View className="pl-4">
            <SectionHeader
              title={t('party.list.joinedRooms')}
              action={
                <Button
                  label={t('party.invite.enterCode')}
                  variant="text"
                  size="small"
                  onPress={() => setIsCodeSheetOpen(true)}
                />
              }
            />
          </View>
        );
      case 'joinedRoom':
        return <JoinedRoomRow room={row.room} />;
      case 'joinedPlaceholder':
        return (
          <SectionPlaceholder
            icon="people"
            title={t('party.list.noJoinedRooms')}
            description={t('party.list.noJoinedRoomsDetail')}
          />
        );
      case 'publicHeader':
        return (
          <View className="px-4 pb-2.5 pt-5">
            <SectionHeader title={t('party.list.publicRooms')} />
          </View>
        );
      case 'publicRoom':
        return <PublicRoomCard room={row.room} />;
      case 'publicPlaceholder':
        return (
          <QueryBoundary query={publicQuery} skeleton={<RoomCardsSkeleton />}>
            {() => (
              <SectionPlaceholder
                icon="planet"
                title={t('party.list.noPublicRooms')}
                description={t('party.list.noPublicRoomsDetail')}
              />
            )}
          </QueryBoundary>
        );
    }
  }

  return (
    <Screen>
      <TabHeader
        title={t('navigation.tabs.party')}
        actions={
          <Button
            label={t('party.createRoom')}
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => router.navigate('/rooms/new')}
          />
        }
      />
      <PaginatedList
        ref={listRef}
        query={rowsQuery}
        renderItem={({ item }) => renderRow(item)}
        getItemType={(row) => row.kind}
        skeleton={<PartyListSkeleton />}
        emptyState={null}
      />
      <InviteCodeSheet isOpen={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </Screen>
  );
}
