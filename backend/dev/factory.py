from functools import partial

from celery import Celery
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.factory import create_app
from app.workers.celery_app import create_celery_app
from dev.integrations import open_dev_integrations
from dev.settings import DevSettings


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, partial(open_dev_integrations, settings))
    # The browser preview is served from another port. The phone app is not subject to CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app


def create_dev_celery_app(settings: DevSettings) -> Celery:
    return create_celery_app(settings, partial(open_dev_integrations, settings))
