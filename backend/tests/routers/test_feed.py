from datetime import UTC, datetime, timedelta

import pytest

from app.models.posts import Post, PostKind, PostVisibility
from tests.factories.cards import create_card
from tests.factories.follows import create_idol_follow, create_user_follow
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.posts import create_idol_post, create_post
from tests.factories.users import create_block, create_user

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)

for_each_tab = pytest.mark.parametrize("tab", ["following", "discover"])


@pytest.fixture
async def followee(session, user, other_user):
    await create_user_follow(session, user, other_user)
    return other_user


async def create_posts(session, authors, interval=timedelta(minutes=1)):
    """Create one post per entry of authors, and return their ids in feed order."""
    posts = [
        Post(author_user_id=author.id, kind=PostKind.FAN_ART, created_at=START_TIME + index * interval)
        for index, author in enumerate(authors)
    ]
    session.add_all(posts)
    await session.commit()
    return [str(post.id) for post in sorted(posts, key=lambda post: (post.created_at, post.id), reverse=True)]


async def fetch_post_ids(client, path="/feed", **params):
    """Follow nextCursor to the last page."""
    page = (await client.get(path, params=params)).json()
    post_ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        post_ids += await fetch_post_ids(client, path, **params | {"cursor": page["nextCursor"]})
    return post_ids


async def test_following_tab_is_empty_without_follows(client, session, other_user):
    await create_post(session, other_user)

    response = await client.get("/feed", params={"tab": "following"})

    assert response.json() == {"items": [], "nextCursor": None}


async def test_following_tab_merges_followed_idols_and_users(client, session, user, followee):
    idol = await create_idol(session)
    await create_idol_follow(session, user, idol)
    idol_post = await create_idol_post(session, idol)
    user_post = await create_post(session, followee)
    await create_idol_post(session, await create_idol(session))

    assert await fetch_post_ids(client, tab="following") == [str(user_post.id), str(idol_post.id)]


async def test_following_tab_omits_fan_art_of_a_followed_idol(client, session, user, other_user):
    idol = await create_idol(session)
    await create_idol_follow(session, user, idol)
    await create_post(session, other_user, idol_id=idol.id)

    assert await fetch_post_ids(client, tab="following") == []


async def test_following_tab_pages_across_more_publishers_than_a_page_holds(client, session, user):
    authors = [await create_user(session) for _ in range(25)]
    for author in authors:
        await create_user_follow(session, user, author)
    expected_ids = await create_posts(session, authors + [authors[0]] * 25 + authors)

    assert await fetch_post_ids(client, tab="following") == expected_ids


async def test_following_tab_continues_past_a_full_page_of_a_suspended_user(client, session, user, followee):
    suspended_user = await create_user(session, suspended_at=START_TIME)
    await create_user_follow(session, user, suspended_user)
    post_ids = await create_posts(session, [followee] + [suspended_user] * 25)

    assert await fetch_post_ids(client, tab="following") == post_ids[-1:]


async def test_discover_tab_filters_by_kind(client, session, followee):
    oc = await create_oc(session, followee)
    oc_post = await create_post(session, followee, kind=PostKind.OC_SHARE, ref_id=oc.id)
    await create_post(session, followee)

    assert await fetch_post_ids(client, tab="discover", kind="oc_share") == [str(oc_post.id)]


@for_each_tab
async def test_feed_pages_across_equal_timestamps(client, session, followee, tab):
    expected_ids = await create_posts(session, [followee] * 45, interval=timedelta())

    assert await fetch_post_ids(client, tab=tab) == expected_ids


@for_each_tab
async def test_new_post_does_not_shift_the_next_page(client, session, followee, tab):
    post_ids = await create_posts(session, [followee] * 25)
    first_page = (await client.get("/feed", params={"tab": tab})).json()

    await create_post(session, followee)

    assert await fetch_post_ids(client, tab=tab, cursor=first_page["nextCursor"]) == post_ids[20:]


@for_each_tab
async def test_malformed_cursor_returns_422(client, tab):
    response = await client.get("/feed", params={"tab": tab, "cursor": "not-a-cursor"})

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_cursor"


@for_each_tab
@pytest.mark.parametrize("visibility", [PostVisibility.WITHDRAWN, PostVisibility.HIDDEN])
async def test_feed_omits_posts_that_are_not_public(client, session, followee, tab, visibility):
    await create_post(session, followee, visibility=visibility)

    assert await fetch_post_ids(client, tab=tab) == []


async def test_block_hides_posts_in_both_directions(client, other_client, session, user, other_user):
    own_post = await create_post(session, user)
    other_post = await create_post(session, other_user)

    await create_block(session, user, other_user)

    assert await fetch_post_ids(client, tab="discover") == [str(own_post.id)]
    assert await fetch_post_ids(other_client, tab="discover") == [str(other_post.id)]


@for_each_tab
@pytest.mark.parametrize("author_count", [1, 7])
async def test_page_takes_three_statements(client, session, integrations, user, sql_statements, tab, author_count):
    for _ in range(author_count):
        author = await create_user(session)
        media = await create_image_media(session, integrations, author)
        await create_user_follow(session, user, author)
        await create_post(session, author, media_ids=[media.id], idol_id=(await create_idol(session)).id)
        await create_post(session, author, kind=PostKind.OC_SHARE, ref_id=(await create_oc(session, author)).id)
        await create_post(session, author, kind=PostKind.CARD, ref_id=(await create_card(session, author, media)).id)
    sql_statements.clear()

    await client.get("/feed", params={"tab": tab})

    assert len(sql_statements) == 3


async def test_idol_timeline_separates_idol_posts_from_fan_art(client, session, other_user):
    idol = await create_idol(session)
    idol_post = await create_idol_post(session, idol)
    fan_art = await create_post(session, other_user, idol_id=idol.id)

    assert await fetch_post_ids(client, f"/idols/{idol.id}/posts") == [str(idol_post.id)]
    assert await fetch_post_ids(client, f"/idols/{idol.id}/posts", kind="fan_art") == [str(fan_art.id)]


async def test_user_timeline_lists_only_that_author(client, session, user, other_user):
    await create_post(session, user)
    post = await create_post(session, other_user)

    assert await fetch_post_ids(client, f"/users/{other_user.id}/posts") == [str(post.id)]
