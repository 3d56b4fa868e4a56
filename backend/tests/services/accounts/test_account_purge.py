import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.db.base import Base
from app.integrations.media_storage import DirectoryMediaStorage
from app.services.accounts.account_deletion import DELETION_GRACE_PERIOD
from app.services.accounts.account_purge import purge_due_accounts
from tests.factories.account_data import create_interactions, create_mutual_relations, create_owned_rows
from tests.factories.idols import create_idol
from tests.factories.party import create_room
from tests.factories.posts import create_comment, create_post
from tests.factories.users import create_user

TABLES_WITHOUT_USER_DATA = {"idols"}


class InterruptedMediaStorage(DirectoryMediaStorage):
    async def delete_object(self, object_key):
        await super().delete_object(object_key)
        raise OSError(f"Interrupted after deleting {object_key}")


@pytest.fixture
async def shared_rows(session, integrations, other_user):
    """An idol, a post and a room that do not belong to the purged account, with another user's interactions."""
    rows = await create_idol(session), await create_post(session, other_user), await create_room(session, other_user)
    await create_owned_rows(session, integrations, other_user)
    await create_interactions(session, await create_user(session), *rows)
    return rows


@pytest.fixture
def read_stored_keys(session, settings):
    """read_stored_keys() returns the primary keys of every table in the metadata, and the media file names."""

    async def read_stored_keys():
        keys_by_table = {
            name: set(await session.execute(select(*table.primary_key))) for name, table in Base.metadata.tables.items()
        }
        return keys_by_table | {"media files": {path.name for path in settings.media_directory.glob("*/*")}}

    return read_stored_keys


@pytest.fixture
async def initial_keys(read_stored_keys, shared_rows):
    return await read_stored_keys()


@pytest.fixture
async def due_user(session, integrations, other_user, shared_rows, initial_keys):
    """An account, created after initial_keys was read, that requested deletion 29 days ago."""
    user = await create_user(session)
    await create_owned_rows(session, integrations, user)
    await create_interactions(session, user, *shared_rows)
    await create_mutual_relations(session, integrations, user, other_user)
    user.deletion_requested_at = integrations.clock.get_time() - timedelta(days=29)
    await session.commit()
    return user


async def test_due_user_has_a_row_in_every_table(read_stored_keys, initial_keys, due_user):
    """Fails for a new table until factories.account_data fills it, so that the purge tests cover it."""
    stored_keys = await read_stored_keys()

    assert {name for name in stored_keys if stored_keys[name] == initial_keys[name]} == TABLES_WITHOUT_USER_DATA


async def test_purge_deletes_exactly_the_rows_and_files_of_the_user(
    session, integrations, read_stored_keys, initial_keys, due_user
):
    await purge_due_accounts(session, integrations)

    assert await read_stored_keys() == initial_keys


async def test_purge_keeps_an_account_within_its_grace_period(session, integrations, read_stored_keys, due_user):
    due_user.deletion_requested_at = integrations.clock.get_time() - DELETION_GRACE_PERIOD + timedelta(hours=1)
    expected_keys = await read_stored_keys()

    await purge_due_accounts(session, integrations)

    assert await read_stored_keys() == expected_keys


async def test_interrupted_purge_completes_when_repeated(
    session, session_factory, integrations, settings, read_stored_keys, initial_keys, due_user
):
    interrupted_integrations = replace(integrations, media_storage=InterruptedMediaStorage(settings.media_directory))
    async with session_factory() as interrupted_session:
        with pytest.raises(OSError, match="Interrupted"):
            await purge_due_accounts(interrupted_session, interrupted_integrations)

    await purge_due_accounts(session, integrations)

    assert await read_stored_keys() == initial_keys


async def test_concurrent_purges_decrement_each_counter_once(
    session, session_factory, integrations, shared_rows, due_user
):
    idol, post, _ = shared_rows

    async with session_factory() as second_session:
        await asyncio.gather(
            purge_due_accounts(session, integrations), purge_due_accounts(second_session, integrations)
        )

    await session.refresh(idol)
    await session.refresh(post)
    assert (idol.follower_count, post.like_count, post.comment_count) == (1, 1, 2)


async def test_purge_does_not_decrement_for_a_hidden_comment(session, integrations, shared_rows, due_user, hide_target):
    _, post, _ = shared_rows
    await hide_target("comment", await create_comment(session, post, due_user))

    await purge_due_accounts(session, integrations)

    await session.refresh(post)
    assert post.comment_count == 2
