import { FollowButton } from '@/components/follows/FollowButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { UserSummary } from '@/services/generated/schema';
import { setActorFollowed } from '@/services/notifications';
import { useSetUserFollowMutation } from '@/services/users';

type Props = { actor: UserSummary; isActorFollowed: boolean };

/** Unlike UserFollowButton, it needs no request for the actor's profile. */
export function ActorFollowButton({ actor, isActorFollowed }: Props) {
  const dispatch = useAppDispatch();
  const [setUserFollow] = useSetUserFollowMutation();

  async function changeFollow(isFollowed: boolean): Promise<void> {
    const patch = dispatch(setActorFollowed(actor.id, isFollowed));
    try {
      await setUserFollow({ userId: actor.id, isFollowed }).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  }

  return <FollowButton name={actor.displayName} isFollowed={isActorFollowed} onChange={changeFollow} />;
}
