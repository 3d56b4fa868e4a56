"""The idol directory and idol follows."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.integrations.container import Integrations
from app.models.idols import Idol, IdolFollow
from app.models.users import User
from app.schemas.idols import IdolPage, IdolResponse, IdolSummary
from app.services.media.media_access import MediaResponsesById, load_media_responses


async def get_idol(session: AsyncSession, idol_id: UUID) -> Idol:
    idol = await session.get(Idol, idol_id)
    if idol is None:
        raise NotFoundError("Idol", idol_id)
    return idol


async def list_idols(session: AsyncSession, integrations: Integrations, user: User) -> IdolPage:
    """Return the whole directory as one page: the operator curates it, and the app searches it locally."""
    return IdolPage(items=await _load_idol_responses(session, integrations, user), next_cursor=None)


async def follow_idol(session: AsyncSession, integrations: Integrations, user: User, idol_id: UUID) -> IdolResponse:
    await get_idol(session, idol_id)
    inserted_id = await session.scalar(
        insert(IdolFollow)
        .values(user_id=user.id, idol_id=idol_id, created_at=integrations.clock.get_time())
        .on_conflict_do_nothing()
        .returning(IdolFollow.idol_id)
    )
    if inserted_id:
        await _adjust_follower_count(session, idol_id, 1)
    await session.commit()
    [response] = await _load_idol_responses(session, integrations, user, Idol.id == idol_id)
    return response


async def unfollow_idol(session: AsyncSession, integrations: Integrations, user: User, idol_id: UUID) -> IdolResponse:
    await get_idol(session, idol_id)
    deleted_id = await session.scalar(
        delete(IdolFollow)
        .where(IdolFollow.user_id == user.id, IdolFollow.idol_id == idol_id)
        .returning(IdolFollow.idol_id)
    )
    if deleted_id:
        await _adjust_follower_count(session, idol_id, -1)
    await session.commit()
    [response] = await _load_idol_responses(session, integrations, user, Idol.id == idol_id)
    return response


def build_idol_summary(idol: Idol, media_by_id: MediaResponsesById) -> IdolSummary:
    """media_by_id must have been loaded with idol.avatar_media_id."""
    return IdolSummary(
        id=idol.id, name=idol.name, signature_color=idol.signature_color, avatar=media_by_id.get(idol.avatar_media_id)
    )


async def _adjust_follower_count(session: AsyncSession, idol_id: UUID, delta: int) -> None:
    await session.execute(update(Idol).where(Idol.id == idol_id).values(follower_count=Idol.follower_count + delta))


async def _load_idol_responses(
    session: AsyncSession, integrations: Integrations, user: User, *conditions: ColumnElement[bool]
) -> list[IdolResponse]:
    result = await session.execute(
        select(Idol, exists().where(IdolFollow.user_id == user.id, IdolFollow.idol_id == Idol.id))
        .where(*conditions)
        .order_by(Idol.follower_count.desc(), Idol.name)
    )
    rows = result.all()
    media_ids = [media_id for idol, _ in rows for media_id in (idol.avatar_media_id, idol.banner_media_id)]
    media_by_id = await load_media_responses(session, integrations, media_ids)
    return [
        IdolResponse(
            **dict(build_idol_summary(idol, media_by_id)),
            bio=idol.bio,
            banner=media_by_id.get(idol.banner_media_id),
            follower_count=idol.follower_count,
            is_followed=is_followed,
        )
        for idol, is_followed in rows
    ]
