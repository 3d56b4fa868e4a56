"""Creates and removes blocks. services.visibility applies them."""

from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, NotFoundError, UnprocessableError
from app.db.pagination import fetch_scalar_page
from app.integrations.container import Integrations
from app.models.blocks import Block
from app.models.user_follows import UserFollow
from app.models.users import User
from app.schemas.blocks import BlockedUserPage
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import load_media_responses
from app.services.party.party_departures import publish_departures, remove_from_hosted_rooms
from app.services.visibility import is_user_active


async def block_user(session: AsyncSession, integrations: Integrations, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "userId: must not be the requesting user")
    if await session.get(User, blocked_id) is None:
        raise NotFoundError("User", blocked_id)

    await session.execute(
        insert(Block)
        .values(user_id=user.id, blocked_id=blocked_id, created_at=integrations.clock.get_time())
        .on_conflict_do_nothing()
    )
    follow_key = tuple_(UserFollow.follower_id, UserFollow.followee_id)
    await session.execute(delete(UserFollow).where(follow_key.in_([(user.id, blocked_id), (blocked_id, user.id)])))
    departures = await remove_from_hosted_rooms(session, host_id=user.id, user_id=blocked_id)
    await session.commit()
    await publish_departures(integrations, departures)


async def unblock_user(session: AsyncSession, user: User, blocked_id: UUID) -> None:
    await session.execute(delete(Block).where(Block.user_id == user.id, Block.blocked_id == blocked_id))
    await session.commit()


async def list_blocked_users(
    session: AsyncSession, integrations: Integrations, user: User, cursor: str | None
) -> BlockedUserPage:
    conditions = (Block.user_id == user.id, is_user_active(Block.blocked_id))
    statement = select(User).join(Block, Block.blocked_id == User.id).where(*conditions)
    blocked_users, next_cursor = await fetch_scalar_page(
        session, statement, (Block.created_at, Block.blocked_id), cursor
    )
    count_result = await session.execute(select(func.count()).where(*conditions))
    avatar_ids = [blocked_user.avatar_media_id for blocked_user in blocked_users]
    media_by_id = await load_media_responses(session, integrations, avatar_ids)
    return BlockedUserPage(
        items=[build_user_summary(blocked_user, media_by_id) for blocked_user in blocked_users],
        next_cursor=next_cursor,
        total_count=count_result.scalar_one(),
    )
