"""Creates and migrates databases on the server in DATABASE_URL."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn

from app.core.config import BACKEND_DIRECTORY
from dev.settings import replace_url_path

CONNECT_TIMEOUT_SECONDS = 5


def create_migrated_database(database_url: PostgresDsn, *, drop_existing: bool) -> None:
    """Create the database if it is absent and migrate it, or exit with one line that names the cause."""
    try:
        asyncio.run(_create_database(database_url, drop_existing))
    except OSError as error:
        address = urlsplit(str(database_url)).netloc.rpartition("@")[2]
        raise SystemExit(f"PostgreSQL is unreachable at {address}. Start it, or set DATABASE_URL.") from error
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SystemExit(f"PostgreSQL rejected the credentials in DATABASE_URL: {error}") from error
    except asyncpg.InsufficientPrivilegeError as error:
        raise SystemExit(f"The role in DATABASE_URL needs the CREATEDB privilege: {error}") from error

    command.upgrade(build_alembic_config(database_url), "head")


def build_alembic_config(database_url: PostgresDsn) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def drop_database(database_url: PostgresDsn) -> None:
    async with _connect_to_server(database_url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {_quote_database_name(database_url)} WITH (FORCE)")


async def _create_database(database_url: PostgresDsn, drop_existing: bool) -> None:
    if drop_existing:
        await drop_database(database_url)
    async with _connect_to_server(database_url) as connection:
        database_name = _get_database_name(database_url)
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", database_name):
            await connection.execute(
                f"CREATE DATABASE {_quote_database_name(database_url)} TEMPLATE template0 ENCODING 'UTF8'"
            )


@asynccontextmanager
async def _connect_to_server(database_url: PostgresDsn) -> "AsyncIterator[asyncpg.Connection[asyncpg.Record]]":
    connection = await asyncpg.connect(replace_url_path(database_url, "/postgres"), timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        yield connection
    finally:
        await connection.close()


def _get_database_name(database_url: PostgresDsn) -> str:
    return unquote(urlsplit(str(database_url)).path.removeprefix("/"))


def _quote_database_name(database_url: PostgresDsn) -> str:
    return '"' + _get_database_name(database_url).replace('"', '""') + '"'
