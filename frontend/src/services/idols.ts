import { api } from './api';
import { applyFollow } from './follows';
import type { IdolPage, IdolResponse } from './generated/schema';
import { FOLLOWING_FEED_TAG } from './posts';

const idolsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The server returns the whole directory as one page.
    listIdols: build.query<IdolResponse[], void>({
      query: () => ({ path: '/idols' }),
      transformResponse: (page: IdolPage) => page.items,
      providesTags: ['Idol'],
    }),
    setIdolFollow: build.mutation<IdolResponse, { idolId: string; isFollowed: boolean }>({
      query: ({ idolId, isFollowed }) => ({ method: isFollowed ? 'POST' : 'DELETE', path: `/idols/${idolId}/follow` }),
      invalidatesTags: (idol) => (idol ? [FOLLOWING_FEED_TAG, 'User'] : []),
      async onQueryStarted({ idolId, isFollowed }, { dispatch, queryFulfilled }) {
        function updateCachedIdol(updateIdol: (idol: IdolResponse) => void): void {
          dispatch(
            idolsApi.util.updateQueryData('listIdols', undefined, (idols) =>
              idols.filter((idol) => idol.id === idolId).forEach(updateIdol),
            ),
          );
        }

        updateCachedIdol((idol) => applyFollow(idol, isFollowed));
        try {
          const { data } = await queryFulfilled;
          updateCachedIdol((idol) => Object.assign(idol, data));
        } catch {
          updateCachedIdol((idol) => applyFollow(idol, !isFollowed));
        }
      },
    }),
  }),
});

export const { useListIdolsQuery, useSetIdolFollowMutation } = idolsApi;
