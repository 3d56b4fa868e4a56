import asyncio

import pytest

from app.models.posts import PostVisibility
from tests.factories.posts import create_post
from tests.factories.users import create_user


@pytest.fixture
async def post(session, other_user):
    return await create_post(session, other_user)


async def test_like_marks_the_post_for_that_user_only(client, other_client, post):
    await client.post(f"/posts/{post.id}/like")

    assert (await client.get(f"/posts/{post.id}")).json()["isLiked"] is True
    assert (await other_client.get(f"/posts/{post.id}")).json()["isLiked"] is False


async def test_repeated_like_counts_once(client, post):
    await client.post(f"/posts/{post.id}/like")

    response = await client.post(f"/posts/{post.id}/like")

    assert response.json() == {"isLiked": True, "likeCount": 1}


async def test_concurrent_likes_of_one_user_count_once(client, post):
    responses = await asyncio.gather(*(client.post(f"/posts/{post.id}/like") for _ in range(8)))

    assert [response.json()["likeCount"] for response in responses] == [1] * 8


async def test_concurrent_likes_of_different_users_all_count(create_client, session, post):
    clients = [create_client(await create_user(session)) for _ in range(8)]

    await asyncio.gather(*(client.post(f"/posts/{post.id}/like") for client in clients))

    await session.refresh(post)
    assert post.like_count == 8


async def test_repeated_unlike_decrements_once(client, other_client, post):
    await other_client.post(f"/posts/{post.id}/like")
    await client.post(f"/posts/{post.id}/like")
    await client.delete(f"/posts/{post.id}/like")

    response = await client.delete(f"/posts/{post.id}/like")

    assert response.json() == {"isLiked": False, "likeCount": 1}


async def test_like_returns_404_for_a_hidden_post(client, session, other_user):
    post = await create_post(session, other_user, visibility=PostVisibility.HIDDEN)

    response = await client.post(f"/posts/{post.id}/like")

    assert response.status_code == 404
