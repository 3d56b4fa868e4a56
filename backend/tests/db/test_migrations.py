import asyncio

import pytest
from alembic import command
from sqlalchemy import NullPool

from app.db.session import create_database_engine, create_session_factory
from dev.database import build_alembic_config, create_migrated_database, drop_database
from tests.factories.fanfics import build_document, create_fanfic, create_snapshot
from tests.factories.party import create_room
from tests.factories.users import create_user


@pytest.fixture(scope="module")
async def database_url(base_settings):
    """A separate database, because a schema change invalidates the prepared statements of pooled connections."""
    database_url = base_settings.derive_isolated_settings("migrations", redis_database_number=0).database_url
    await asyncio.to_thread(create_migrated_database, database_url, drop_existing=True)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def session(database_url):
    async with create_session_factory(create_database_engine(database_url, poolclass=NullPool))() as session:
        yield session


async def migrate_from_revision(session, database_url, revision):
    """Reduce the rows to the schema of revision, then upgrade them."""
    await session.commit()
    config = build_alembic_config(database_url)
    await asyncio.to_thread(command.downgrade, config, revision)
    await asyncio.to_thread(command.upgrade, config, "head")


@pytest.mark.parametrize("create_story", [create_fanfic, create_snapshot])
async def test_upgrade_counts_the_characters_of_a_stored_story(session, database_url, create_story):
    story = await create_story(session, await create_user(session), body_json=build_document("幕が開く🎤", "Go"))

    await migrate_from_revision(session, database_url, "0001")

    await session.refresh(story)
    assert story.character_count == 7


async def test_upgrade_keeps_a_stored_room(session, database_url):
    room = await create_room(session, await create_user(session), name="Encore")

    await migrate_from_revision(session, database_url, "0001")

    await session.refresh(room)
    assert room.name == "Encore"
