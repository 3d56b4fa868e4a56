import { FollowButton, type FollowButtonLayoutProps } from '@/components/follows/FollowButton';
import type { IdolResponse } from '@/services/generated/schema';
import { useSetIdolFollowMutation } from '@/services/idols';

export function IdolFollowButton({ idol, ...layoutProps }: FollowButtonLayoutProps & { idol: IdolResponse }) {
  const [setIdolFollow] = useSetIdolFollowMutation();

  return (
    <FollowButton
      name={idol.name}
      isFollowed={idol.isFollowed}
      onChange={(isFollowed) => setIdolFollow({ idolId: idol.id, isFollowed }).unwrap()}
      {...layoutProps}
    />
  );
}
