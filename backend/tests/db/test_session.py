import pytest
from sqlalchemy import func, select, update

from app.db.session import create_database_engine, create_read_session_factory, create_session_factory
from app.models.users import User

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
async def single_connection_engine(settings, session_factory):
    engine = create_database_engine(settings.database_url, pool_size=1, max_overflow=0)
    yield engine
    await engine.dispose()


async def fetch_backend_pid(engine):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.pg_backend_pid()))


async def test_pool_replaces_a_connection_that_postgresql_closed(single_connection_engine, session):
    terminated_pid = await fetch_backend_pid(single_connection_engine)

    await session.execute(select(func.pg_terminate_backend(terminated_pid, TERMINATION_TIMEOUT_MS)))

    assert await fetch_backend_pid(single_connection_engine) != terminated_pid


async def test_session_rolls_back_on_a_connection_that_a_read_session_used(single_connection_engine, session, user):
    async with create_read_session_factory(single_connection_engine)() as read_session:
        await read_session.get_one(User, user.id)

    async with create_session_factory(single_connection_engine)() as write_session:
        await write_session.execute(update(User).values(bio="Uncommitted"))

    await session.refresh(user)
    assert user.bio == ""
