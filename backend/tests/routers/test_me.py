import pytest

from tests.factories.media import create_image_media
from tests.factories.users import create_user


async def test_setting_handle_and_display_name_completes_profile(create_client, session):
    client = create_client(await create_user(session, is_profile_complete=False))

    response = await client.patch("/me", json={"handle": "kiki", "displayName": "Kiki"})

    assert response.json()["isProfileComplete"] is True


async def test_handle_is_unique_without_regard_to_case(client, other_user):
    response = await client.patch("/me", json={"handle": other_user.handle.upper()})

    assert (response.status_code, response.json()["code"]) == (409, "handle_taken")


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "two words", "ききき"])
async def test_malformed_handle_is_rejected(client, handle):
    response = await client.patch("/me", json={"handle": handle})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_length_counts_code_points_after_trimming(client):
    response = await client.patch("/me", json={"displayName": f"  {'🎤' * 40}  "})

    assert response.json()["displayName"] == "🎤" * 40


@pytest.mark.parametrize("display_name", ["\u200b \u200d", "\u3164", "\u2800", "\ufe0f"], ids=ascii)
async def test_display_name_requires_a_visible_character(client, display_name):
    response = await client.patch("/me", json={"displayName": display_name})

    assert response.json()["message"] == "displayName: must contain a visible character"


async def test_length_error_names_the_field_and_its_limit(client):
    response = await client.patch("/me", json={"bio": "a" * 301})

    assert response.json()["message"] == "bio: String should have at most 300 characters"


async def test_nul_character_is_rejected(client):
    response = await client.patch("/me", json={"bio": "a\x00b"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Asia/Tokyo", 200), ("Asia/Calcutta", 200), ("Mars/Base", 422)]
)
async def test_time_zone_must_be_an_iana_name(client, time_zone, expected_status):
    response = await client.patch("/me", json={"timeZone": time_zone})

    assert response.status_code == expected_status


async def test_unsafe_bio_is_blocked(client, integrations):
    integrations.text_safety_filter.flag_substring("unsafe")

    response = await client.patch("/me", json={"bio": "An unsafe bio"})

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


async def test_avatar_must_be_own_media(client, session, integrations, other_user):
    media = await create_image_media(session, integrations, other_user)

    response = await client.patch("/me", json={"avatarMediaId": str(media.id)})

    assert response.status_code == 404


async def test_removing_avatar_deletes_its_media(client, session, integrations, user):
    media = await create_image_media(session, integrations, user)
    await client.patch("/me", json={"avatarMediaId": str(media.id)})

    await client.patch("/me", json={"avatarMediaId": None})

    await session.refresh(media)
    assert media.deleted_at is not None
