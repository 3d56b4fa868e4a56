"""Checks blocking, hiding, suspension and deletion against every route that returns another user's content."""

from types import SimpleNamespace
from uuid import uuid4

import pytest

from app.models.ocs import OcVisibility
from app.models.posts import PostKind
from tests.factories.cards import create_card
from tests.factories.fanfics import create_snapshot
from tests.factories.follows import create_user_follow
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media
from tests.factories.notifications import send_notification
from tests.factories.ocs import create_oc
from tests.factories.party import create_party_message, create_room
from tests.factories.posts import create_comment, create_post
from tests.factories.users import create_user

# Every text of the author starts with this prefix.
TEXT_PREFIX = "Authored"


@pytest.fixture
async def author(session):
    return await create_user(session, display_name="Authored name")


@pytest.fixture
async def content(session, integrations, user, author):
    """One item of each kind by author, all visible to user."""
    third_user = await create_user(session)
    idol = await create_idol(session)
    third_party_post = await create_post(session, third_user)
    shared_room = await create_room(session, third_user, [user, author])
    media = await create_image_media(session, integrations, author)
    oc = await create_oc(session, author, name="Authored OC", visibility=OcVisibility.PUBLIC, main_media_id=media.id)
    card_fields = {"title": "Authored card", "subtitle": "", "quote": "", "traits": []}
    card = await create_card(session, author, media, fields=card_fields)
    story = await create_snapshot(session, author, title="Authored story")
    comment = await create_comment(session, third_party_post, author, body="Authored comment")
    await create_user_follow(session, user, author)
    await send_notification(session, integrations, user, author, comment_id=comment.id, preview_text=comment.body)
    return SimpleNamespace(
        idol=idol,
        oc=oc,
        card=card,
        story=story,
        comment=comment,
        fan_art=await create_post(session, author, caption="Authored art", idol_id=idol.id, media_ids=[media.id]),
        oc_post=await create_post(session, author, kind=PostKind.OC_SHARE, ref_id=oc.id),
        card_post=await create_post(session, author, kind=PostKind.CARD, ref_id=card.id),
        story_post=await create_post(session, author, kind=PostKind.FANFIC, ref_id=story.id),
        room=await create_room(session, author, name="Authored room"),
        message=await create_party_message(session, shared_room, author, "Authored message", persona_name="Persona"),
    )


@pytest.fixture
def content_paths(author, content):
    return {
        "/feed?tab=following",
        "/feed?tab=discover",
        f"/idols/{content.idol.id}/posts?kind=fan_art",
        f"/users/{author.id}",
        f"/users/{author.id}/posts",
        *(f"/posts/{post.id}" for post in (content.fan_art, content.oc_post, content.card_post, content.story_post)),
        f"/posts/{content.comment.post_id}/comments",
        f"/oc/{content.oc.id}",
        f"/fanfic-snapshots/{content.story.id}",
        "/rooms",
        "/rooms/public",
        f"/invites/{content.room.invite_code}",
        f"/rooms/{content.message.room_id}/messages",
        f"/rooms/{content.message.room_id}/members",
        "/notifications",
    }


@pytest.fixture
def find_paths_containing(client, content_paths):
    async def find_paths_containing(text):
        return {path for path in content_paths if text in (await client.get(path)).text}

    return find_paths_containing


@pytest.fixture
async def media_url(client, content):
    return (await client.get(f"/posts/{content.fan_art.id}")).json()["media"][0]["url"]


@pytest.fixture(params=["blocked_by_user", "blocking_user", "suspended", "scheduled_for_deletion"])
async def invisible_author(request, client, create_client, user, author, content, hide_target):
    match request.param:
        case "blocked_by_user":
            await client.post(f"/users/{author.id}/block")
        case "blocking_user":
            await create_client(author).post(f"/users/{user.id}/block")
        case "suspended":
            await hide_target("user", author)
        case "scheduled_for_deletion":
            await create_client(author).post("/me/deletion")
    return author


async def test_visible_author_appears_on_every_path(find_paths_containing, content_paths):
    assert await find_paths_containing(TEXT_PREFIX) == content_paths


async def test_invisible_author_appears_on_no_path(find_paths_containing, invisible_author):
    assert await find_paths_containing(TEXT_PREFIX) == set()


async def test_messages_of_an_invisible_author_are_not_unread(client, invisible_author):
    assert (await client.get("/rooms/unread-counts")).json() == {"countsByRoomId": {}}


async def test_invisible_author_accepts_no_interaction(client, content, invisible_author):
    comment_request = {"clientRequestId": str(uuid4()), "body": "Hello"}

    responses = [
        await client.post(f"/users/{invisible_author.id}/follow"),
        await client.post(f"/posts/{content.fan_art.id}/like"),
        await client.post(f"/posts/{content.fan_art.id}/comments", json=comment_request),
        await client.post(f"/rooms/{content.room.id}/join"),
        await client.post(f"/invites/{content.room.invite_code}/accept"),
        await client.get(f"/oc/{content.oc.id}/gallery"),
    ]

    error_codes = {response.json().get("code") for response in responses}
    assert error_codes <= {"not_found", "room_access_denied", "invalid_invite_code"}


@pytest.mark.parametrize("invisible_author", ["suspended", "scheduled_for_deletion"], indirect=True)
async def test_media_of_an_inactive_author_is_not_served(client, media_url, invisible_author):
    assert (await client.get(media_url)).status_code == 404


async def test_unblocking_restores_everything_but_the_follow(client, author, find_paths_containing, content_paths):
    await client.post(f"/users/{author.id}/block")

    await client.delete(f"/users/{author.id}/block")

    assert content_paths - await find_paths_containing(TEXT_PREFIX) == {"/feed?tab=following"}


@pytest.mark.parametrize(
    ("target_type", "item_name", "text"),
    [
        ("post", "fan_art", "Authored art"),
        ("post", "oc_post", "Authored OC"),
        ("post", "card_post", "Authored card"),
        ("post", "story_post", "Authored story"),
        ("oc", "oc", "Authored OC"),
        ("comment", "comment", "Authored comment"),
        ("room", "room", "Authored room"),
        ("room_message", "message", "Authored message"),
    ],
)
async def test_hidden_item_appears_on_no_path(
    content, hide_target, find_paths_containing, target_type, item_name, text
):
    assert await find_paths_containing(text) != set()

    await hide_target(target_type, getattr(content, item_name))

    assert await find_paths_containing(text) == set()


async def test_media_of_a_hidden_post_is_not_served(client, content, media_url, hide_target):
    await hide_target("post", content.fan_art)

    assert (await client.get(media_url)).status_code == 404


async def test_media_of_a_hidden_post_cannot_be_posted_again(create_client, author, content, hide_target):
    await hide_target("post", content.fan_art)
    request = {"clientRequestId": str(uuid4()), "mediaIds": [str(content.fan_art.media_ids[0])]}

    assert (await create_client(author).post("/posts", json=request)).status_code == 404


async def test_hidden_oc_cannot_be_republished(create_client, author, content, hide_target):
    await hide_target("oc", content.oc)
    await create_client(author).patch(f"/oc/{content.oc.id}", json={"visibility": "private"})

    response = await create_client(author).patch(f"/oc/{content.oc.id}", json={"visibility": "public"})

    assert response.json()["code"] == "hidden_by_moderator"


async def test_hidden_card_cannot_be_republished(create_client, author, content, hide_target):
    await hide_target("post", content.card_post)
    await create_client(author).post(f"/cards/{content.card.id}/unpublish")

    response = await create_client(author).post(f"/cards/{content.card.id}/publish")

    assert response.json()["code"] == "hidden_by_moderator"


async def test_hidden_story_cannot_be_republished(create_client, author, content, hide_target):
    await hide_target("post", content.story_post)
    publication_path = f"/fanfic/{content.story.fanfic_id}/publication"
    await create_client(author).delete(publication_path)

    response = await create_client(author).put(publication_path, json={"version": 1})

    assert response.json()["code"] == "hidden_by_moderator"
