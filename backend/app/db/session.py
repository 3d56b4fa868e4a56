from typing import Any

from pydantic import PostgresDsn
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

SessionFactory = async_sessionmaker[AsyncSession]


def create_database_engine(database_url: PostgresDsn, **engine_options: Any) -> AsyncEngine:
    # asyncpg parses the DSN itself, so libpq parameters such as sslmode apply.
    dsn = make_url(str(database_url)).set(drivername="postgresql").render_as_string(hide_password=False)
    # hide_parameters keeps message text out of logged exceptions.
    return create_async_engine(
        "postgresql+asyncpg://", connect_args={"dsn": dsn}, hide_parameters=True, **engine_options
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def release_connection(session: AsyncSession) -> None:
    """End the read-only transaction of session before slow I/O. Loaded objects remain usable; row locks are lost."""
    await session.commit()
