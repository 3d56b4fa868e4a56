from typing import Any

from pydantic import PostgresDsn
from sqlalchemy import AdaptedConnection, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

SessionFactory = async_sessionmaker[AsyncSession]

_CONNECTION_OPTIONS = {
    # Exceeds the number of distinct statements; the default of 100 does not.
    "prepared_statement_cache_size": 500,
    # A prepared statement is planned for a list of average length, which is short. Unless random_page_cost equals
    # seq_page_cost, that plan sorts a bitmap scan of the whole list instead of reading one page in index order.
    "server_settings": {"random_page_cost": "1"},
}


def create_database_engine(database_url: PostgresDsn, **engine_options: Any) -> AsyncEngine:
    # asyncpg parses the DSN itself, so libpq parameters such as sslmode apply.
    dsn = make_url(str(database_url)).set(drivername="postgresql").render_as_string(hide_password=False)
    # hide_parameters keeps message text out of logged exceptions.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": dsn, **_CONNECTION_OPTIONS},
        hide_parameters=True,
        **engine_options,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def create_read_session_factory(engine: AsyncEngine) -> SessionFactory:
    """The sessions omit BEGIN and ROLLBACK. Under READ COMMITTED, each read has its own snapshot in either case."""
    return create_session_factory(engine.execution_options(isolation_level="AUTOCOMMIT"))


async def release_connection(session: AsyncSession) -> None:
    """End the read-only transaction of session before slow I/O. Loaded objects remain usable; row locks are lost."""
    await session.commit()


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, without the round trips of pool_pre_ping."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")
