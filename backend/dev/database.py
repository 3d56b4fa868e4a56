"""Creates and migrates databases on the server in DATABASE_URL."""

import asyncio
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

    config = Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


async def _create_database(database_url: PostgresDsn, drop_existing: bool) -> None:
    database_name = unquote(urlsplit(str(database_url)).path.removeprefix("/"))
    quoted_name = '"' + database_name.replace('"', '""') + '"'
    connection = await asyncpg.connect(replace_url_path(database_url, "/postgres"), timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        if drop_existing:
            await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", database_name):
            await connection.execute(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
    finally:
        await connection.close()
