from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.media import Media
from app.services.media.media_purge import UNATTACHED_MEDIA_RETENTION, purge_unused_media
from tests.factories.media import create_image_media
from tests.factories.reports import create_report

STORED = {"row": True, "original": True, "thumbnail": True}
PURGED = {"row": False, "original": False, "thumbnail": False}


@pytest.fixture
async def media(session, integrations, other_user):
    return await create_image_media(session, integrations, other_user)


@pytest.fixture
def run_purge(session, integrations, media):
    """run_purge(delay) purges after delay, and returns which parts of media remain."""

    async def run_purge(delay=timedelta()):
        integrations.clock.advance_time(delay)
        await purge_unused_media(session, integrations)
        return {
            "row": await session.scalar(select(Media.id).where(Media.id == media.id)) is not None,
            "original": integrations.media_storage.get_object_path(media.object_key).exists(),
            "thumbnail": integrations.media_storage.get_object_path(media.thumbnail_object_key).exists(),
        }

    return run_purge


@pytest.fixture
async def report(client, other_client, other_user, media):
    """An open report whose evidence is media, which its owner has deleted."""
    await other_client.patch("/me", json={"avatarMediaId": str(media.id)})
    report = await create_report(client, "user", other_user)
    await other_client.patch("/me", json={"avatarMediaId": None})
    return report


async def test_recent_unattached_upload_is_kept(run_purge):
    assert await run_purge(timedelta(hours=1)) == STORED


async def test_unattached_upload_is_purged_after_its_retention(run_purge):
    assert await run_purge(UNATTACHED_MEDIA_RETENTION) == PURGED


async def test_attached_media_is_kept(run_purge, other_client, media):
    await other_client.patch("/me", json={"avatarMediaId": str(media.id)})

    assert await run_purge(timedelta(days=365)) == STORED


async def test_media_of_a_deleted_item_is_purged(run_purge, other_client, media):
    await other_client.patch("/me", json={"avatarMediaId": str(media.id)})
    await other_client.patch("/me", json={"avatarMediaId": None})

    assert await run_purge() == PURGED


@pytest.mark.usefixtures("report")
@pytest.mark.parametrize(("day_count", "expected_state"), [(27, STORED), (30, PURGED)])
async def test_evidence_of_an_open_report_is_kept_for_at_most_30_days(run_purge, day_count, expected_state):
    assert await run_purge(timedelta(days=day_count)) == expected_state


async def test_evidence_is_purged_when_its_report_is_closed(run_purge, moderator_client, report):
    await moderator_client.post(f"/reports/{report['id']}/dismiss")

    assert await run_purge() == PURGED
