import pytest

from app.models.posts import PostKind
from app.models.users import UserRole
from tests.factories.cards import create_card
from tests.factories.fanfics import create_snapshot
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.posts import create_idol_post, create_post
from tests.factories.users import create_user


async def test_deleted_post_returns_404(client, session, user):
    post = await create_post(session, user)

    await client.delete(f"/posts/{post.id}")

    assert (await client.get(f"/posts/{post.id}")).json()["code"] == "not_found"


async def test_delete_releases_the_media_of_the_post(client, session, integrations, user):
    image = await create_image_media(session, integrations, user)
    post = await create_post(session, user, media_ids=[image.id])

    await client.delete(f"/posts/{post.id}")

    await session.refresh(image)
    assert image.deleted_at is not None


async def test_delete_returns_403_for_the_post_of_another_user(client, session, other_user):
    post = await create_post(session, other_user)

    response = await client.delete(f"/posts/{post.id}")

    assert response.status_code == 403


@pytest.mark.parametrize(("role", "expected_status"), [(UserRole.USER, 403), (UserRole.IDOL_OPERATOR, 204)])
async def test_only_an_operator_deletes_an_idol_post(create_client, session, role, expected_status):
    post = await create_idol_post(session, await create_idol(session))
    client = create_client(await create_user(session, role=role))

    response = await client.delete(f"/posts/{post.id}")

    assert response.status_code == expected_status


async def test_deleting_an_oc_post_makes_the_oc_private(client, session, user):
    oc = await create_oc(session, user, visibility="public")
    post = await create_post(session, user, kind=PostKind.OC_SHARE, ref_id=oc.id)

    await client.delete(f"/posts/{post.id}")

    assert (await client.get(f"/oc/{oc.id}")).json()["visibility"] == "private"


async def test_deleting_a_card_post_keeps_the_card_unpublished(client, session, integrations, user):
    card = await create_card(session, user, await create_image_media(session, integrations, user))
    post_id = (await client.post(f"/cards/{card.id}/publish")).json()["publishedPostId"]

    await client.delete(f"/posts/{post_id}")

    assert (await client.get(f"/cards/{card.id}")).json()["publishedPostId"] is None


async def test_deleting_a_fanfic_post_ends_access_to_the_story(client, other_client, session, user):
    snapshot = await create_snapshot(session, user)
    post = await create_post(session, user, kind=PostKind.FANFIC, ref_id=snapshot.id)

    await client.delete(f"/posts/{post.id}")

    assert (await other_client.get(f"/fanfic-snapshots/{snapshot.id}")).status_code == 404
