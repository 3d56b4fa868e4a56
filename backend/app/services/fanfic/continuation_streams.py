"""Streams the AI continuation of a story within its length limit."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.integrations.text_model import StoryContext
from app.models.users import User
from app.services.text_generation.conversation_locks import lock_conversation
from app.services.text_generation.text_cleanup import CleanupRules
from app.services.text_generation.text_streams import TextStreamRequest, stream_text

MAX_CONTINUATION_LENGTH = 800


async def stream_continuation(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    fanfic_id: UUID,
    client_request_id: UUID,
    context: StoryContext,
) -> str:
    """Return the trimmed continuation, which is empty only after an early Stop."""
    profiles = [f"{character.name}: {character.description}" for character in context.characters]
    request = TextStreamRequest(
        user=user,
        client_request_id=client_request_id,
        user_text=context.instruction,
        context_text="\n".join([context.title, *profiles, context.preceding_text]),
        model_stream=integrations.text_model.stream_continuation(context),
        cleanup_rules=CleanupRules(max_length=MAX_CONTINUATION_LENGTH),
    )
    async with lock_conversation(integrations, user.id, fanfic_id):
        return await stream_text(session, integrations, request)
