"""The facts that an OC remembers. They enter every prompt, and only the owner reads them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, UnprocessableError
from app.integrations.container import Integrations
from app.integrations.safety_filter import SafetyVerdict
from app.models.users import User
from app.schemas.oc_messages import MAX_MEMORY_COUNT, OcMemories
from app.services.oc.oc_access import get_owned_oc, lock_owned_oc
from app.services.safety import classify_text


async def get_memories(session: AsyncSession, user: User, oc_id: UUID) -> OcMemories:
    return OcMemories.model_validate(await get_owned_oc(session, user, oc_id))


async def replace_memories(
    session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID, memories: Sequence[str]
) -> OcMemories:
    oc = await get_owned_oc(session, user, oc_id)
    await _require_safe_memories(session, integrations, [memory for memory in memories if memory not in oc.memories])
    oc = await lock_owned_oc(session, user, oc_id)
    oc.memories = list(dict.fromkeys(memories))
    await session.commit()
    return OcMemories.model_validate(oc)


async def add_memory(
    session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID, memory: str
) -> OcMemories:
    """Append memory, unless the OC already has it."""
    await _require_safe_memories(session, integrations, [memory])
    oc = await lock_owned_oc(session, user, oc_id)
    if memory not in oc.memories:
        if len(oc.memories) >= MAX_MEMORY_COUNT:
            raise ConflictError(ErrorCode.MEMORY_LIMIT, f"Oc {oc_id} has the maximum of {MAX_MEMORY_COUNT} memories")
        oc.memories = [*oc.memories, memory]
    await session.commit()
    return OcMemories.model_validate(oc)


async def _require_safe_memories(session: AsyncSession, integrations: Integrations, memories: Sequence[str]) -> None:
    # A flagged memory would make the input check refuse every later message of the chat.
    if await classify_text(session, integrations, "\n".join(memories)) is not SafetyVerdict.SAFE:
        raise UnprocessableError(ErrorCode.CONTENT_BLOCKED, "The safety filter blocked a memory")
