"""The entry point for Playwright tests. Run as a module, it resets their database, Redis database and media."""

import shutil

from redis import Redis

from app.core.config import load_settings
from dev.factory import create_dev_app, create_dev_celery_app
from dev.prepare_database import prepare_database
from dev.settings import DevSettings

settings = load_settings(DevSettings).derive_isolated_settings("e2e", redis_database_number=14)
# Every test signs in from the loopback address, and many share a seeded account.
settings.sign_in_codes_per_address_per_hour = 100_000
settings.sign_in_requests_per_ip_per_hour = 100_000

app = create_dev_app(settings)
celery_app = create_dev_celery_app(settings)

if __name__ == "__main__":
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    Redis.from_url(str(settings.redis_url)).flushdb()
    prepare_database(settings, drop_existing=True)
