import pytest
from sqlalchemy import select, update

from app.models.ocs import OcVisibility
from app.models.posts import Post, PostVisibility
from tests.factories.fanfics import build_document, build_save_request, create_fanfic
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.users import create_block


async def publish_fanfic(client, fanfic, version=1):
    return await client.put(f"/fanfic/{fanfic.id}/publication", json={"version": version})


@pytest.fixture
async def published_fanfic(client, session, user):
    fanfic = await create_fanfic(session, user, text="She left.")
    await publish_fanfic(client, fanfic)
    return fanfic


@pytest.fixture
def read_snapshot(other_client, session):
    """Requests the snapshot of the only post, as another user."""

    async def read_snapshot():
        return await other_client.get(f"/fanfic-snapshots/{(await session.scalars(select(Post.ref_id))).one()}")

    return read_snapshot


async def test_another_user_reads_published_story(published_fanfic, read_snapshot):
    response = await read_snapshot()

    assert response.json()["bodyJson"] == build_document("She left.")


async def test_snapshot_has_the_length_of_its_story(published_fanfic, read_snapshot):
    snapshot = (await read_snapshot()).json()

    assert (snapshot["wordCount"], snapshot["characterCount"]) == (2, 9)


async def test_later_edit_stays_private(client, published_fanfic, read_snapshot):
    await client.put(f"/fanfic/{published_fanfic.id}", json=build_save_request("She stayed."))

    assert (await read_snapshot()).json()["bodyJson"] == build_document("She left.")


@pytest.mark.parametrize(("text", "expected"), [("She stayed.", True), ("She left.", False)])
async def test_library_reports_unpublished_changes(client, published_fanfic, text, expected):
    await client.put(f"/fanfic/{published_fanfic.id}", json=build_save_request(text))

    response = await client.get("/fanfic")

    assert response.json()["items"][0]["publication"]["hasUnpublishedChanges"] is expected


async def test_update_replaces_snapshot_of_same_post(client, published_fanfic, read_snapshot):
    await client.put(f"/fanfic/{published_fanfic.id}", json=build_save_request("She stayed."))

    await publish_fanfic(client, published_fanfic, version=2)

    assert (await read_snapshot()).json()["bodyJson"] == build_document("She stayed.")


async def test_unpublished_story_is_not_readable(client, published_fanfic, read_snapshot):
    await client.delete(f"/fanfic/{published_fanfic.id}/publication")

    assert (await read_snapshot()).status_code == 404


async def test_blocked_user_cannot_read_story(session, user, other_user, published_fanfic, read_snapshot):
    await create_block(session, user, other_user)

    assert (await read_snapshot()).status_code == 404


async def test_deleting_story_deletes_its_post(client, session, published_fanfic):
    await client.delete(f"/fanfic/{published_fanfic.id}")

    assert await session.scalar(select(Post.id)) is None


async def test_story_hidden_by_moderator_cannot_be_republished(client, session, published_fanfic):
    await session.execute(update(Post).values(visibility=PostVisibility.HIDDEN))
    await session.commit()
    await client.delete(f"/fanfic/{published_fanfic.id}/publication")

    response = await publish_fanfic(client, published_fanfic)

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")


async def test_pending_continuation_blocks_publishing(client, session, user):
    fanfic = await create_fanfic(session, user, pending_continuation={"from": 4, "to": 10, "text": " left."})

    response = await publish_fanfic(client, fanfic)

    assert (response.status_code, response.json()["code"]) == (409, "continuation_pending")


async def test_stale_version_blocks_publishing(client, session, user):
    fanfic = await create_fanfic(session, user)
    await client.put(f"/fanfic/{fanfic.id}", json=build_save_request("From the tablet."))

    response = await publish_fanfic(client, fanfic, version=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


@pytest.mark.parametrize("content", [{"title": ""}, {"text": "  "}])
async def test_blank_title_or_body_blocks_publishing(client, session, user, content):
    response = await publish_fanfic(client, await create_fanfic(session, user, **content))

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_safety_filter_checks_end_of_long_story(client, session, user, integrations):
    integrations.text_safety_filter.flag_substring("forbidden")
    fanfic = await create_fanfic(session, user, text="La la. " * 10_000 + "forbidden")

    response = await publish_fanfic(client, fanfic)

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


async def test_safety_filter_checks_names_of_tagged_ocs(client, session, user, integrations):
    integrations.text_safety_filter.flag_substring("forbidden")
    oc = await create_oc(session, user, name="forbidden")

    response = await publish_fanfic(client, await create_fanfic(session, user, tags=[oc.id]))

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


@pytest.mark.parametrize(("visibility", "is_image_shown"), [(OcVisibility.PUBLIC, True), (OcVisibility.PRIVATE, False)])
async def test_reader_sees_image_of_public_oc_only(
    client, session, user, integrations, read_snapshot, visibility, is_image_shown
):
    media = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, main_media_id=media.id, visibility=visibility)
    await publish_fanfic(client, await create_fanfic(session, user, tags=[oc.id]))

    [tag] = (await read_snapshot()).json()["tags"]

    assert (tag["name"], tag["image"] is not None) == (oc.name, is_image_shown)
