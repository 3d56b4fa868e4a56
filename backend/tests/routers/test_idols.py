import asyncio
from uuid import uuid4

from tests.factories.follows import create_idol_follow
from tests.factories.idols import create_idol


async def test_directory_lists_the_most_followed_idol_first(client, session, other_user):
    await create_idol(session, name="Aria")
    await create_idol_follow(session, other_user, await create_idol(session, name="Ren"))

    response = await client.get("/idols")

    assert [idol["name"] for idol in response.json()["items"]] == ["Ren", "Aria"]


async def test_directory_marks_an_idol_as_followed_for_its_follower_only(client, other_client, session, user):
    await create_idol_follow(session, user, await create_idol(session))

    assert (await client.get("/idols")).json()["items"][0]["isFollowed"] is True
    assert (await other_client.get("/idols")).json()["items"][0]["isFollowed"] is False


async def test_repeated_follow_counts_once(client, session):
    idol = await create_idol(session)
    await client.post(f"/idols/{idol.id}/follow")

    response = await client.post(f"/idols/{idol.id}/follow")

    assert response.json()["followerCount"] == 1


async def test_concurrent_follows_count_once_per_user(client, other_client, session):
    idol = await create_idol(session)

    await asyncio.gather(*(sender.post(f"/idols/{idol.id}/follow") for sender in [client, other_client] * 4))

    await session.refresh(idol)
    assert idol.follower_count == 2


async def test_repeated_unfollow_decrements_once(client, session, user, other_user):
    idol = await create_idol(session)
    await create_idol_follow(session, user, idol)
    await create_idol_follow(session, other_user, idol)
    await client.delete(f"/idols/{idol.id}/follow")

    response = await client.delete(f"/idols/{idol.id}/follow")

    assert response.json()["followerCount"] == 1


async def test_follow_returns_404_for_an_unknown_idol(client):
    response = await client.post(f"/idols/{uuid4()}/follow")

    assert response.status_code == 404
