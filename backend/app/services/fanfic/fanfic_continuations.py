"""Builds the model's context for the continuation of a story."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.integrations.text_model import StoryCharacter, StoryContext
from app.models.idols import Idol
from app.models.users import User
from app.schemas.fanfics import ContinuationRequest, ContinuationResponse
from app.services.fanfic.continuation_streams import stream_continuation
from app.services.fanfic.fanfic_access import get_owned_fanfic
from app.services.fanfic.fanfic_tags import TaggedCharacter, load_tagged_characters

MAX_PROFILE_FIELD_LENGTH = 160


async def continue_fanfic(
    session: AsyncSession, integrations: Integrations, user: User, fanfic_id: UUID, request: ContinuationRequest
) -> ContinuationResponse:
    """Return a continuation without storing it; the editor inserts it and saves the result."""
    fanfic = await get_owned_fanfic(session, user, fanfic_id)
    characters = await load_tagged_characters(session, user.id, fanfic.tags)
    story_context = StoryContext(
        title=fanfic.title,
        characters=[_describe_character(character) for character in characters],
        preceding_text=request.preceding_text,
        instruction=" ".join(request.instruction.split()),
    )
    text = await stream_continuation(session, integrations, user, fanfic.id, request.client_request_id, story_context)
    return ContinuationResponse(text=text)


def _describe_character(character: TaggedCharacter) -> StoryCharacter:
    if isinstance(character, Idol):
        profile_fields = [character.bio]
    else:
        traits = ", ".join(character.traits)
        profile_fields = [traits, character.appearance, character.speaking_style, character.backstory]
    description = "; ".join(field[:MAX_PROFILE_FIELD_LENGTH] for field in profile_fields if field)
    return StoryCharacter(name=character.name, description=description)
