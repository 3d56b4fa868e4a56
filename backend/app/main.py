"""The production entry point: uvicorn app.main:app and celery --app app.main:celery_app."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

from app.core.config import ProductionSettings, load_settings
from app.factory import create_app
from app.integrations.chat_completions_text_model import ChatCompletionsTextModel
from app.integrations.container import Integrations, open_integrations
from app.integrations.email_sender import SmtpEmailSender
from app.integrations.guard_model_safety_filter import GuardModelSafetyFilter
from app.integrations.http_image_model import HttpImageModel
from app.integrations.http_video_model import HttpVideoModel
from app.integrations.sign_in_codes import RandomSignInCodeGenerator
from app.integrations.store_receipt_verifier import StoreReceiptVerifier
from app.workers.celery_app import create_celery_app

settings = load_settings(ProductionSettings)


@asynccontextmanager
async def open_production_integrations() -> AsyncIterator[Integrations]:
    # Each streamed reply holds a connection while it awaits safety checks, so a bounded pool could deadlock.
    async with (
        httpx.AsyncClient(limits=httpx.Limits(max_connections=None)) as http_client,
        open_integrations(
            settings,
            email_sender=SmtpEmailSender(settings.smtp),
            sign_in_code_generator=RandomSignInCodeGenerator(),
            text_model=ChatCompletionsTextModel(http_client, settings.text_model),
            image_model=HttpImageModel(http_client, settings.image_model),
            video_model=HttpVideoModel(http_client, settings.video_model),
            text_safety_filter=GuardModelSafetyFilter(http_client, settings.text_safety_model),
            image_safety_filter=GuardModelSafetyFilter(http_client, settings.image_safety_model),
            receipt_verifier=StoreReceiptVerifier(http_client, settings.app_store, settings.google_play),
        ) as integrations,
    ):
        yield integrations


app = create_app(settings, open_production_integrations)
celery_app = create_celery_app(settings, open_production_integrations)

# Otherwise each full garbage collection traverses the 200,000 objects created by imports, and blocks the event loop.
gc.freeze()
