"""Creates, migrates and seeds the development database, then prints the test logins."""

import asyncio
from functools import partial

import redis

from app.core.config import load_settings
from app.workers.celery_app import run_service_function
from dev.database import create_migrated_database
from dev.integrations import open_dev_integrations
from dev.seed.accounts import TEST_LOGINS
from dev.seed.database import seed_empty_database
from dev.settings import DevSettings
from dev.stand_ins.fixed_sign_in_codes import FIXED_SIGN_IN_CODE


def prepare_database(settings: DevSettings, *, drop_existing: bool = False) -> None:
    create_migrated_database(settings.database_url, drop_existing=drop_existing)
    asyncio.run(run_service_function(settings, partial(open_dev_integrations, settings), seed_empty_database))


def check_redis_connection(settings: DevSettings) -> None:
    try:
        redis.Redis.from_url(str(settings.redis_url)).ping()
    except redis.RedisError as error:
        raise SystemExit(f"Redis is unavailable. Start it, or set REDIS_URL: {error}") from error


def main() -> None:
    settings = load_settings(DevSettings)
    check_redis_connection(settings)
    prepare_database(settings)
    print(f"Test logins, with the code {FIXED_SIGN_IN_CODE}:")
    for email, description in TEST_LOGINS.items():
        print(f"  {email:<24}{description}")


if __name__ == "__main__":
    main()
