from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, aclosing, asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis

from app.core.access_tokens import AccessTokenCodec
from app.core.config import Settings
from app.core.media_urls import MediaUrlSigner
from app.integrations.clock import Clock, SystemClock
from app.integrations.email_sender import EmailSender
from app.integrations.event_publisher import EventPublisher, SocketIoEventPublisher
from app.integrations.image_model import ImageModel
from app.integrations.job_queue import CeleryJobQueue, JobQueue
from app.integrations.media_storage import DirectoryMediaStorage, MediaStorage
from app.integrations.rate_limiter import RateLimiter
from app.integrations.receipt_verifier import ReceiptVerifier
from app.integrations.safety_filter import ImageSafetyFilter, TextSafetyFilter
from app.integrations.sign_in_codes import SignInCodeGenerator
from app.integrations.text_model import TextModel
from app.integrations.video_model import VideoModel


@dataclass(frozen=True)
class Integrations:
    """Every dependency of the services, apart from the database session."""

    settings: Settings
    access_token_codec: AccessTokenCodec
    media_url_signer: MediaUrlSigner
    clock: Clock
    redis: Redis
    rate_limiter: RateLimiter
    event_publisher: EventPublisher
    job_queue: JobQueue
    media_storage: MediaStorage
    email_sender: EmailSender
    sign_in_code_generator: SignInCodeGenerator
    text_model: TextModel
    image_model: ImageModel
    video_model: VideoModel
    text_safety_filter: TextSafetyFilter
    image_safety_filter: ImageSafetyFilter
    receipt_verifier: ReceiptVerifier


# Network clients are bound to an event loop, so the API process and each Celery task open their own.
IntegrationsFactory = Callable[[], AbstractAsyncContextManager[Integrations]]


@asynccontextmanager
async def open_integrations(
    settings: Settings,
    *,
    email_sender: EmailSender,
    sign_in_code_generator: SignInCodeGenerator,
    text_model: TextModel,
    image_model: ImageModel,
    video_model: VideoModel,
    text_safety_filter: TextSafetyFilter,
    image_safety_filter: ImageSafetyFilter,
    receipt_verifier: ReceiptVerifier,
) -> AsyncIterator[Integrations]:
    """Combine the adapters that an entry point selects with those that all entry points share."""
    redis_pool = BlockingConnectionPool.from_url(str(settings.redis_url), decode_responses=True)
    async with (
        Redis.from_pool(redis_pool) as redis,
        aclosing(SocketIoEventPublisher(settings.redis_url)) as event_publisher,
    ):
        yield Integrations(
            settings=settings,
            access_token_codec=AccessTokenCodec(settings.jwt_secret.get_secret_value()),
            media_url_signer=MediaUrlSigner(settings.jwt_secret.get_secret_value()),
            clock=SystemClock(),
            redis=redis,
            rate_limiter=RateLimiter(redis),
            event_publisher=event_publisher,
            job_queue=CeleryJobQueue(settings.redis_url),
            media_storage=DirectoryMediaStorage(settings.media_directory),
            email_sender=email_sender,
            sign_in_code_generator=sign_in_code_generator,
            text_model=text_model,
            image_model=image_model,
            video_model=video_model,
            text_safety_filter=text_safety_filter,
            image_safety_filter=image_safety_filter,
            receipt_verifier=receipt_verifier,
        )
