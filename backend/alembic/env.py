import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

import app.models  # noqa: F401  # Registers the tables on Base.metadata.
from app.core.config import DatabaseSettings, load_settings
from app.db.base import Base
from app.db.session import create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
    async with create_database_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
