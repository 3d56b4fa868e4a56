import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.db.pagination import DEFAULT_PAGE_SIZE
from app.integrations.safety_filter import SafetyVerdict
from app.services.community.comments import COMMENT_RATE_LIMIT
from tests.factories.idols import create_idol
from tests.factories.posts import create_comment, create_idol_post, create_post
from tests.factories.users import create_block, create_user


@pytest.fixture
async def post(session, other_user):
    return await create_post(session, other_user)


def send_comment(client, post, body="So good", client_request_id=None):
    request = {"clientRequestId": str(client_request_id or uuid4()), "body": body}
    return client.post(f"/posts/{post.id}/comments", json=request)


async def fetch_comment_bodies(client, post, **params):
    response = await client.get(f"/posts/{post.id}/comments", params=params)
    return [comment["body"] for comment in response.json()["items"]]


async def fetch_comment_count(client, post):
    return (await client.get(f"/posts/{post.id}")).json()["commentCount"]


async def test_comment_is_stored_trimmed_and_counted(client, post):
    await send_comment(client, post, "  So good \n")

    assert await fetch_comment_bodies(client, post) == ["So good"]
    assert await fetch_comment_count(client, post) == 1


async def test_comments_are_paged_newest_first(client, session, user, post):
    for index in range(22):
        await create_comment(session, post, user, body=str(index))

    first_page = (await client.get(f"/posts/{post.id}/comments")).json()

    assert first_page["items"][0]["body"] == "21"
    assert await fetch_comment_bodies(client, post, cursor=first_page["nextCursor"]) == ["1", "0"]


async def test_concurrent_repeats_store_one_comment(client, session, post):
    client_request_id = uuid4()

    responses = await asyncio.gather(*(send_comment(client, post, "Hi", client_request_id) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    await session.refresh(post)
    assert post.comment_count == 1


async def test_comment_notifies_the_author_of_the_post(client, integrations, user, other_user, post):
    await send_comment(client, post, "So good")

    [event] = integrations.event_publisher.get_payloads(other_user, "notify")
    assert event.notification.target_id == post.id
    assert event.notification.actor.id == user.id
    assert event.notification.preview_text == "So good"


async def test_idol_post_accepts_comments(client, session):
    post = await create_idol_post(session, await create_idol(session))

    response = await send_comment(client, post)

    assert response.status_code == 201


@pytest.mark.parametrize("body", ["   ", "x" * 1_001])
async def test_comment_outside_the_length_limits_returns_422(client, post, body):
    response = await send_comment(client, post, body)

    assert response.json()["code"] == "validation_failed"


async def test_unsafe_comment_is_not_stored(client, integrations, post):
    integrations.text_safety_filter.flag_substring("unsafe")

    response = await send_comment(client, post, "unsafe text")

    assert response.json()["code"] == "content_blocked"
    assert await fetch_comment_bodies(client, post) == []


async def test_self_harm_in_a_comment_returns_support(client, integrations, post):
    integrations.text_safety_filter.flag_substring("flagged", SafetyVerdict.SELF_HARM)

    response = await send_comment(client, post, "flagged")

    assert response.json()["code"] == "self_harm_support"
    assert await fetch_comment_bodies(client, post) == []


async def test_comment_over_the_rate_limit_returns_429(client, post):
    for _ in range(COMMENT_RATE_LIMIT.amount):
        await send_comment(client, post)

    response = await send_comment(client, post)

    assert response.status_code == 429


async def test_blocked_user_cannot_comment(client, session, user, other_user, post):
    await create_block(session, other_user, user)

    response = await send_comment(client, post)

    assert response.status_code == 404


async def test_list_omits_comments_of_blocked_users(client, session, user, post):
    blocked_user = await create_user(session)
    await create_comment(session, post, blocked_user)
    await create_block(session, user, blocked_user)

    assert await fetch_comment_bodies(client, post) == []


async def test_count_omits_a_blocked_user_for_the_blocker_only(client, other_client, session, user, post):
    blocked_user = await create_user(session)
    await create_comment(session, post, blocked_user)

    await create_block(session, user, blocked_user)

    assert (await fetch_comment_count(client, post), await fetch_comment_count(other_client, post)) == (0, 1)


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_count_omits_an_inactive_user(client, session, user, post, column_name):
    await create_comment(session, post, user)
    await create_comment(session, post, await create_user(session, **{column_name: datetime.now(UTC)}))

    assert await fetch_comment_count(client, post) == 1


async def test_count_beyond_one_page_is_the_stored_counter(client, session, other_user):
    post = await create_post(session, other_user, comment_count=DEFAULT_PAGE_SIZE + 1)

    assert await fetch_comment_count(client, post) == DEFAULT_PAGE_SIZE + 1


async def test_list_omits_hidden_comments(client, session, other_user, post):
    await create_comment(session, post, other_user, hidden_at=datetime.now(UTC))

    assert await fetch_comment_bodies(client, post) == []


async def test_delete_removes_the_comment_from_the_list_and_the_count(client, session, user, post):
    comment = await create_comment(session, post, user)

    await client.delete(f"/posts/{post.id}/comments/{comment.id}")

    await session.refresh(post)
    assert await fetch_comment_bodies(client, post) == []
    assert post.comment_count == 0


async def test_delete_returns_404_for_the_comment_of_another_user(client, session, other_user, post):
    comment = await create_comment(session, post, other_user)

    response = await client.delete(f"/posts/{post.id}/comments/{comment.id}")

    assert response.status_code == 404
