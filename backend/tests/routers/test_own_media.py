from tests.factories.media import create_image_media


async def test_owner_gets_media_by_id(client, session, integrations, user):
    media = await create_image_media(session, integrations, user, is_ai_generated=True)

    response = await client.get(f"/media/{media.id}")

    assert (response.json()["id"], response.json()["isAiGenerated"]) == (str(media.id), True)


async def test_media_of_another_user_is_not_found(other_client, session, integrations, user):
    media = await create_image_media(session, integrations, user)

    response = await other_client.get(f"/media/{media.id}")

    assert response.status_code == 404
