import asyncio
from datetime import UTC, datetime

import pytest

from app.models.posts import PostVisibility
from tests.factories.follows import create_idol_follow, create_user_follow
from tests.factories.idols import create_idol
from tests.factories.posts import create_post
from tests.factories.users import create_block, create_user


async def test_profile_holds_only_public_fields(client, session):
    creator = await create_user(session, handle="kiki", display_name="Kiki", bio="Night owl")

    response = await client.get(f"/users/{creator.id}")

    assert response.json() == {
        "id": str(creator.id),
        "handle": "kiki",
        "displayName": "Kiki",
        "avatar": None,
        "bio": "Night owl",
        "postCount": 0,
        "followerCount": 0,
        "followingCount": 0,
        "isFollowed": False,
    }


async def test_post_count_includes_only_public_posts(client, session, other_user):
    for visibility in PostVisibility:
        await create_post(session, other_user, visibility=visibility)

    response = await client.get(f"/users/{other_user.id}")

    assert response.json()["postCount"] == 1


async def test_following_count_includes_idols_and_users(client, session, user, other_user):
    await create_user_follow(session, other_user, user)
    await create_idol_follow(session, other_user, await create_idol(session))

    response = await client.get(f"/users/{other_user.id}")

    assert response.json()["followingCount"] == 2


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_profile_of_an_inactive_user_returns_404(client, session, column_name):
    creator = await create_user(session, **{column_name: datetime.now(UTC)})

    response = await client.get(f"/users/{creator.id}")

    assert response.status_code == 404


async def test_concurrent_follows_count_once(client, other_user):
    await asyncio.gather(*(client.post(f"/users/{other_user.id}/follow") for _ in range(8)))

    profile = (await client.get(f"/users/{other_user.id}")).json()
    assert (profile["isFollowed"], profile["followerCount"]) == (True, 1)


async def test_unfollow_removes_the_follower(client, session, user, other_user):
    await create_user_follow(session, user, other_user)

    profile = (await client.delete(f"/users/{other_user.id}/follow")).json()

    assert (profile["isFollowed"], profile["followerCount"]) == (False, 0)


async def test_toggling_follow_notifies_the_creator_once(client, integrations, user, other_user):
    await client.post(f"/users/{other_user.id}/follow")
    await client.delete(f"/users/{other_user.id}/follow")
    await client.post(f"/users/{other_user.id}/follow")

    [event] = integrations.event_publisher.get_payloads(other_user, "notify")
    assert (event.notification.kind, event.notification.actor.id) == ("follow", user.id)


async def test_follow_of_own_account_returns_422(client, user):
    response = await client.post(f"/users/{user.id}/follow")

    assert response.status_code == 422


async def test_blocked_user_cannot_follow_the_blocker(client, session, user, other_user):
    await create_block(session, other_user, user)

    response = await client.post(f"/users/{other_user.id}/follow")

    assert response.status_code == 404
