from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

from app.integrations.chat_completions_text_model import ChatCompletionsTextModel
from app.integrations.container import Integrations, open_integrations
from app.integrations.guard_model_safety_filter import GuardModelSafetyFilter
from app.integrations.http_image_model import HttpImageModel
from app.integrations.http_video_model import HttpVideoModel
from dev.settings import DevSettings
from dev.stand_ins.artwork_image_model import ArtworkImageModel
from dev.stand_ins.artwork_video_model import ArtworkVideoModel
from dev.stand_ins.console_email_sender import ConsoleEmailSender
from dev.stand_ins.fixed_sign_in_codes import FixedSignInCodeGenerator
from dev.stand_ins.scripted_text_model import ScriptedTextModel
from dev.stand_ins.stub_receipt_verifier import StubReceiptVerifier
from dev.stand_ins.word_list_safety_filter import WordListSafetyFilter


@asynccontextmanager
async def open_dev_integrations(settings: DevSettings) -> AsyncIterator[Integrations]:
    """Use the production adapter for each model that settings configures, and a stand-in for the rest."""
    text, image, video = settings.text_model, settings.image_model, settings.video_model
    text_guard, image_guard = settings.text_safety_model, settings.image_safety_model
    async with (
        httpx.AsyncClient() as client,
        open_integrations(
            settings,
            email_sender=ConsoleEmailSender(),
            sign_in_code_generator=FixedSignInCodeGenerator(),
            text_model=ChatCompletionsTextModel(client, text) if text else ScriptedTextModel(),
            image_model=HttpImageModel(client, image) if image else ArtworkImageModel(),
            video_model=HttpVideoModel(client, video) if video else ArtworkVideoModel(),
            text_safety_filter=GuardModelSafetyFilter(client, text_guard) if text_guard else WordListSafetyFilter(),
            image_safety_filter=GuardModelSafetyFilter(client, image_guard) if image_guard else WordListSafetyFilter(),
            receipt_verifier=StubReceiptVerifier(),
        ) as integrations,
    ):
        yield integrations
