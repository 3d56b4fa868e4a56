"""Resolves tag ids to idols and OCs. An id that names neither, such as that of a deleted OC, is omitted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.idols import Idol
from app.models.ocs import Oc, OcVisibility
from app.schemas.fanfic_snapshots import FanficTag, FanficTagKind
from app.services.media.media_access import load_media_responses

TaggedCharacter = Idol | Oc


async def load_tagged_characters(
    session: AsyncSession, owner_id: UUID, tag_ids: Sequence[UUID]
) -> list[TaggedCharacter]:
    """Return the idols and the OCs of owner_id among tag_ids, in that order."""
    if not tag_ids:
        return []
    characters: list[TaggedCharacter] = [
        *await session.scalars(select(Idol).where(Idol.id.in_(tag_ids))),
        *await session.scalars(select(Oc).where(Oc.id.in_(tag_ids), Oc.owner_id == owner_id)),
    ]
    return sorted(characters, key=lambda character: tag_ids.index(character.id))


async def load_tags(
    session: AsyncSession, integrations: Integrations, owner_id: UUID, tag_ids: Sequence[UUID]
) -> dict[UUID, FanficTag]:
    """Return the tags as owner_id sees them, in the order of tag_ids."""
    characters = await load_tagged_characters(session, owner_id, tag_ids)
    media_by_id = await load_media_responses(session, integrations, map(_get_image_id, characters))
    return {
        character.id: FanficTag(
            kind=FanficTagKind.IDOL if isinstance(character, Idol) else FanficTagKind.OC,
            id=character.id,
            name=character.name,
            image=media_by_id.get(_get_image_id(character)),
            is_public=_is_public(character),
        )
        for character in characters
    }


def _get_image_id(character: TaggedCharacter) -> UUID | None:
    return character.avatar_media_id if isinstance(character, Idol) else character.image_media_id


def _is_public(character: TaggedCharacter) -> bool:
    return isinstance(character, Idol) or (character.visibility is OcVisibility.PUBLIC and character.hidden_at is None)
