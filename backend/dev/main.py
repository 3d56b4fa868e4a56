"""The development entry point: uvicorn dev.main:app and celery --app dev.main:celery_app."""

from app.core.config import load_settings
from dev.factory import create_dev_app, create_dev_celery_app
from dev.settings import DevSettings

settings = load_settings(DevSettings)
app = create_dev_app(settings)
celery_app = create_dev_celery_app(settings)
