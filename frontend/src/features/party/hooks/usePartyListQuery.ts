import { useMemo } from 'react';

import type { InfiniteQueryResult } from '@/components/PaginatedList';
import type { QueryResult } from '@/components/states/QueryBoundary';
import type { JoinedPartyRoom, PartyRoomResponse } from '@/services/generated/schema';
import { flattenPages } from '@/services/pagination';
import { useListJoinedRoomsInfiniteQuery, useListPublicRoomsInfiniteQuery } from '@/services/partyRooms';

type StaticRowKind = 'joinedHeader' | 'joinedPlaceholder' | 'publicHeader' | 'publicPlaceholder';

export type PartyListRow = { id: string } & (
  | { kind: StaticRowKind }
  | { kind: 'joinedRoom'; room: JoinedPartyRoom }
  | { kind: 'publicRoom'; room: PartyRoomResponse }
);

function buildStaticRow(kind: StaticRowKind): PartyListRow {
  return { id: kind, kind };
}

function buildJoinedRows(rooms: JoinedPartyRoom[]): PartyListRow[] {
  const rows = rooms.map((room): PartyListRow => ({ id: `joined-${room.id}`, kind: 'joinedRoom', room }));
  return [buildStaticRow('joinedHeader'), ...(rows.length > 0 ? rows : [buildStaticRow('joinedPlaceholder')])];
}

function buildPublicRows(rooms: PartyRoomResponse[]): PartyListRow[] {
  const rows = rooms.map((room): PartyListRow => ({ id: `public-${room.id}`, kind: 'publicRoom', room }));
  return [buildStaticRow('publicHeader'), ...(rows.length > 0 ? rows : [buildStaticRow('publicPlaceholder')])];
}

type PartyListQueries = { rowsQuery: InfiniteQueryResult<PartyListRow>; publicQuery: QueryResult<unknown> };

/** `rowsQuery` pages through the user's rooms, then through the public rooms. */
export function usePartyListQuery(): PartyListQueries {
  const joinedQuery = useListJoinedRoomsInfiniteQuery();
  const publicQuery = useListPublicRoomsInfiniteQuery();
  const pagedQuery = joinedQuery.hasNextPage ? joinedQuery : publicQuery;

  const currentData = useMemo(() => {
    if (!joinedQuery.currentData) return undefined;
    const joinedRows = buildJoinedRows(flattenPages(joinedQuery.currentData));
    const publicRows = joinedQuery.hasNextPage ? [] : buildPublicRows(flattenPages(publicQuery.currentData));
    return { pages: [{ items: [...joinedRows, ...publicRows], nextCursor: null }] };
  }, [joinedQuery.currentData, joinedQuery.hasNextPage, publicQuery.currentData]);

  return {
    publicQuery,
    rowsQuery: {
      currentData,
      error: joinedQuery.error,
      isFetching: joinedQuery.isFetching || publicQuery.isFetching,
      hasNextPage: currentData !== undefined && pagedQuery.hasNextPage,
      isFetchingNextPage: pagedQuery.isFetchingNextPage,
      fetchNextPage: pagedQuery.fetchNextPage,
      refetch: (options) => Promise.all([joinedQuery.refetch(options), publicQuery.refetch(options)]),
    },
  };
}
