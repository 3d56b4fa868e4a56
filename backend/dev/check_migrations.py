"""Runs `alembic check` on a scratch database; fails if the models differ from the migrations."""

from alembic import command
from alembic.config import Config

from app.core.config import BACKEND_DIRECTORY, load_settings
from dev.database import create_migrated_database
from dev.settings import DevSettings

if __name__ == "__main__":
    database_url = load_settings(DevSettings).derive_isolated_settings("check", redis_database_number=15).database_url
    create_migrated_database(database_url, drop_existing=True)
    command.check(Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}))
