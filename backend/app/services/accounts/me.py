"""The signed-in user's profile and preferences."""

from typing import Any

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode
from app.integrations.container import Integrations
from app.models.users import User
from app.schemas.me import MeResponse, MeUpdateRequest
from app.services.media.media_access import get_owned_images, load_media_responses
from app.services.media.media_references import release_media
from app.services.safety import require_safe_public_content

PUBLIC_TEXT_FIELDS = ("handle", "display_name", "bio")


async def build_me_response(session: AsyncSession, integrations: Integrations, user: User) -> MeResponse:
    media_by_id = await load_media_responses(session, integrations, [user.avatar_media_id])
    response = MeResponse.model_validate(user)
    response.avatar = media_by_id.get(user.avatar_media_id)
    return response


async def update_me(
    session: AsyncSession, integrations: Integrations, user: User, request: MeUpdateRequest
) -> MeResponse:
    changes = _collect_changes(user, request)
    new_avatar_ids = [changes["avatar_media_id"]] if changes.get("avatar_media_id") else []
    await require_safe_public_content(
        session,
        integrations,
        texts=[changes[field_name] for field_name in PUBLIC_TEXT_FIELDS if field_name in changes],
        media=await get_owned_images(session, user, new_avatar_ids),
    )

    previous_avatar_id = user.avatar_media_id
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    if request.handle and request.display_name:
        user.is_profile_complete = True
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(ErrorCode.HANDLE_TAKEN, f"handle {request.handle} belongs to another user") from error
    if "avatar_media_id" in changes:
        await release_media(session, integrations, [previous_avatar_id])
    await session.commit()
    return await build_me_response(session, integrations, user)


def _collect_changes(user: User, request: MeUpdateRequest) -> dict[str, Any]:
    values = request.model_dump(by_alias=False, exclude_none=True)
    if "avatar_media_id" in request.model_fields_set:
        values["avatar_media_id"] = request.avatar_media_id
    return {field_name: value for field_name, value in values.items() if value != getattr(user, field_name)}
