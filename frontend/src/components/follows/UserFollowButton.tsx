import { useGetUserProfileQuery, useSetUserFollowMutation } from '@/services/users';

import { FollowButton, type FollowButtonLayoutProps } from './FollowButton';

/** Renders nothing until the profile of `userId` has loaded. */
export function UserFollowButton({ userId, ...layoutProps }: FollowButtonLayoutProps & { userId: string }) {
  const { currentData: profile } = useGetUserProfileQuery(userId);
  const [setUserFollow] = useSetUserFollowMutation();
  if (!profile) return null;

  return (
    <FollowButton
      name={profile.displayName}
      isFollowed={profile.isFollowed}
      onChange={(isFollowed) => setUserFollow({ userId, isFollowed }).unwrap()}
      {...layoutProps}
    />
  );
}
