"""The operations of the operator's command line. Each returns the line that the command prints."""

import asyncio
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, NotFoundError
from app.integrations.container import Integrations
from app.models.idols import Idol
from app.models.users import User
from app.schemas.administration import IdolArguments, RoleArguments, UserArguments
from app.services.media.image_processing import process_image
from app.services.media.media_references import release_media
from app.services.media.media_store import store_media


async def create_idol(session: AsyncSession, integrations: Integrations, arguments: IdolArguments) -> str:
    if await _find_idol(session, arguments.name):
        raise _build_name_conflict(arguments.name)
    idol = Idol(name=arguments.name, created_at=integrations.clock.get_time())
    await _save_idol(session, integrations, idol, arguments)
    return f"Created idol {idol.name} with id {idol.id}"


async def update_idol(session: AsyncSession, integrations: Integrations, arguments: IdolArguments) -> str:
    idol = await _find_idol(session, arguments.name)
    if idol is None:
        raise NotFoundError("Idol", arguments.name)
    if arguments.new_name:
        if await _find_idol(session, arguments.new_name) not in (None, idol):
            raise _build_name_conflict(arguments.new_name)
        idol.name = arguments.new_name
    await _save_idol(session, integrations, idol, arguments)
    return f"Updated idol {idol.name}"


async def set_user_role(session: AsyncSession, integrations: Integrations, arguments: RoleArguments) -> str:
    user = await _get_user_by_email(session, arguments.email)
    user.role = arguments.role
    await session.commit()
    return f"Set the role of @{user.handle} to {user.role}"


async def lift_suspension(session: AsyncSession, integrations: Integrations, arguments: UserArguments) -> str:
    user = await _get_user_by_email(session, arguments.email)
    user.suspended_at = None
    await session.commit()
    return f"Lifted the suspension of @{user.handle}"


async def _get_user_by_email(session: AsyncSession, email: str) -> User:
    user = await session.scalar(select(User).where(User.auth_subject == email))
    if user is None:
        raise NotFoundError("User", email)
    return user


async def _find_idol(session: AsyncSession, name: str) -> Idol | None:
    return await session.scalar(select(Idol).where(func.lower(Idol.name) == func.lower(name)))


def _build_name_conflict(name: str) -> ConflictError:
    return ConflictError(ErrorCode.VALIDATION_FAILED, f"An idol named {name} already exists")


async def _save_idol(session: AsyncSession, integrations: Integrations, idol: Idol, arguments: IdolArguments) -> None:
    previous_media_ids = [idol.avatar_media_id, idol.banner_media_id]
    if arguments.color:
        idol.signature_color = arguments.color
    if arguments.bio is not None:
        idol.bio = arguments.bio
    if arguments.avatar:
        idol.avatar_media_id = await _store_image(session, integrations, arguments.avatar)
    if arguments.banner:
        idol.banner_media_id = await _store_image(session, integrations, arguments.banner)
    session.add(idol)
    await release_media(session, integrations, previous_media_ids)
    await session.commit()


async def _store_image(session: AsyncSession, integrations: Integrations, path: Path) -> UUID:
    content = await asyncio.to_thread(path.read_bytes)
    media = await store_media(session, integrations, None, process_image(BytesIO(content)))
    await session.flush()
    return media.id
