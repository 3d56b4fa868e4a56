import { api } from './api';
import { applyFollow } from './follows';
import type { UserProfileResponse } from './generated/schema';
import { FOLLOWING_FEED_TAG } from './posts';

const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUserProfile: build.query<UserProfileResponse, string>({
      query: (userId) => ({ path: `/users/${userId}` }),
      providesTags: ['User'],
    }),
    setUserFollow: build.mutation<UserProfileResponse, { userId: string; isFollowed: boolean }>({
      query: ({ userId, isFollowed }) => ({ method: isFollowed ? 'POST' : 'DELETE', path: `/users/${userId}/follow` }),
      invalidatesTags: (profile) => (profile ? [FOLLOWING_FEED_TAG, 'User'] : []),
      async onQueryStarted({ userId, isFollowed }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          usersApi.util.updateQueryData('getUserProfile', userId, (profile) => applyFollow(profile, isFollowed)),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useGetUserProfileQuery, useSetUserFollowMutation } = usersApi;
