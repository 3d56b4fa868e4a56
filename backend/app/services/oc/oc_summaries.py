"""Builds the API representations of an OC."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.ocs import OcResponse, OcSummary
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import MediaResponsesById, load_media_responses, select_media_responses


def build_oc_summary(oc: Oc, media_by_id: MediaResponsesById) -> OcSummary:
    """media_by_id must have been loaded with oc.image_media_id."""
    return OcSummary(id=oc.id, name=oc.name, image=media_by_id.get(oc.image_media_id))


async def load_oc_response(session: AsyncSession, integrations: Integrations, viewer: User, oc: Oc) -> OcResponse:
    owner = await session.get_one(User, oc.owner_id)
    media_by_id = await load_media_responses(session, integrations, [owner.avatar_media_id, *oc.profile_media_ids])
    is_own = owner.id == viewer.id
    return OcResponse(
        **dict(build_oc_summary(oc, media_by_id)),
        owner=build_user_summary(owner, media_by_id),
        is_own=is_own,
        appearance=oc.appearance,
        main_image=media_by_id.get(oc.main_media_id),
        reference_images=select_media_responses(media_by_id, oc.reference_media_ids),
        traits=oc.traits,
        backstory=oc.backstory,
        speaking_style=oc.speaking_style,
        greeting=oc.greeting,
        # A preference of the owner, not part of the public profile.
        proactive_enabled=is_own and oc.proactive_enabled,
        visibility=oc.visibility,
        is_hidden=oc.hidden_at is not None,
    )
