import pytest

from app.models.posts import PostKind, PostVisibility
from app.services.oc.oc_gallery import GALLERY_PAGE_SIZE
from tests.factories.cards import create_card
from tests.factories.gen_jobs import create_gen_job
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.posts import create_post


@pytest.fixture
async def oc(session, user):
    return await create_oc(session, user, visibility="public")


@pytest.fixture
def create_result(session, integrations, user):
    async def create_result(oc):
        image = await create_image_media(session, integrations, user, is_ai_generated=True)
        await create_gen_job(session, user, results=[image], oc_id=oc.id)
        return image

    return create_result


async def list_gallery_ids(client, oc):
    return [item["id"] for item in (await client.get(f"/oc/{oc.id}/gallery")).json()["items"]]


async def test_gallery_shows_the_owner_the_results_newest_first(client, oc, create_result):
    older_result, newer_result = await create_result(oc), await create_result(oc)

    assert await list_gallery_ids(client, oc) == [str(newer_result.id), str(older_result.id)]


async def test_gallery_omits_the_results_of_another_oc(client, session, user, oc, create_result):
    await create_result(await create_oc(session, user))

    assert await list_gallery_ids(client, oc) == []


async def test_gallery_lists_a_result_that_is_also_the_main_image_once(client, oc, create_result):
    result = await create_result(oc)
    await client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(result.id)})

    assert await list_gallery_ids(client, oc) == [str(result.id)]


async def test_gallery_keeps_a_replaced_upload_for_the_owner_only(
    client, other_client, session, integrations, user, create_result
):
    upload = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, visibility="public", main_media_id=upload.id)
    result = await create_result(oc)

    await client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(result.id)})

    assert await list_gallery_ids(client, oc) == [str(result.id), str(upload.id)]
    assert await list_gallery_ids(other_client, oc) == [str(result.id)]


async def test_gallery_omits_a_restored_upload_after_its_removal(client, session, integrations, user):
    upload = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, former_main_media_ids=[upload.id])
    await client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(upload.id)})

    await client.patch(f"/oc/{oc.id}", json={"mainMediaId": None})

    assert await list_gallery_ids(client, oc) == []


async def test_gallery_omits_a_hidden_result(client, session, integrations, oc, create_result):
    result = await create_result(oc)
    result.hidden_at = integrations.clock.get_time()
    await session.commit()

    assert await list_gallery_ids(client, oc) == []


async def test_gallery_counts_the_items_of_all_pages(client, oc, create_result):
    for _ in range(GALLERY_PAGE_SIZE + 1):
        await create_result(oc)

    page = (await client.get(f"/oc/{oc.id}/gallery")).json()

    assert (len(page["items"]), page["totalCount"]) == (GALLERY_PAGE_SIZE, GALLERY_PAGE_SIZE + 1)


async def test_gallery_shows_others_the_main_and_reference_images(other_client, session, integrations, user):
    main_image, reference = [await create_image_media(session, integrations, user) for _ in range(2)]
    oc = await create_oc(
        session, user, visibility="public", main_media_id=main_image.id, reference_media_ids=[reference.id]
    )

    assert await list_gallery_ids(other_client, oc) == [str(reference.id), str(main_image.id)]


async def test_gallery_shows_others_only_the_published_results(other_client, session, user, oc, create_result):
    published_result, withdrawn_result, _unpublished_result = [await create_result(oc) for _ in range(3)]
    await create_post(session, user, media_ids=[published_result.id])
    await create_post(session, user, media_ids=[withdrawn_result.id], visibility=PostVisibility.WITHDRAWN)

    assert await list_gallery_ids(other_client, oc) == [str(published_result.id)]


async def test_gallery_shows_others_the_result_on_a_published_card(other_client, session, user, oc, create_result):
    result = await create_result(oc)
    card = await create_card(session, user, result)
    await create_post(session, user, kind=PostKind.CARD, ref_id=card.id)

    assert await list_gallery_ids(other_client, oc) == [str(result.id)]


async def test_gallery_returns_404_for_a_private_oc_of_another_user(other_client, session, user):
    private_oc = await create_oc(session, user)

    assert (await other_client.get(f"/oc/{private_oc.id}/gallery")).status_code == 404
