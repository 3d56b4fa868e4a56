"""Creator profiles and follows between users."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Uuid, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, NotFoundError, UnprocessableError
from app.integrations.container import Integrations
from app.models.idols import IdolFollow
from app.models.notifications import Notification, NotificationKind
from app.models.posts import Post
from app.models.user_follows import UserFollow
from app.models.users import User
from app.schemas.users import UserProfileResponse
from app.services.accounts.user_summaries import build_user_summary
from app.services.community.post_access import IS_POST_PUBLIC
from app.services.media.media_access import load_media_responses
from app.services.notification_builders import build_follow_notification
from app.services.notifications import add_notification, publish_notification
from app.services.visibility import VIEWER_ID, is_user_active, is_user_visible


def _count_rows(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


_USER_ID = bindparam("user_id", type_=Uuid())
_SELECT_VISIBLE_USER = select(User).where(User.id == _USER_ID, is_user_visible(User.id, VIEWER_ID))
_SELECT_PROFILE_STATISTICS = select(
    _count_rows(Post.publisher_id == _USER_ID, IS_POST_PUBLIC),
    _count_rows(UserFollow.followee_id == _USER_ID, is_user_active(UserFollow.follower_id)),
    _count_rows(UserFollow.follower_id == _USER_ID, is_user_active(UserFollow.followee_id)),
    _count_rows(IdolFollow.user_id == _USER_ID),
    exists().where(UserFollow.follower_id == VIEWER_ID, UserFollow.followee_id == _USER_ID),
)


async def get_visible_user(session: AsyncSession, viewer: User, user_id: UUID) -> User:
    user = await session.scalar(_SELECT_VISIBLE_USER, {"viewer_id": viewer.id, "user_id": user_id})
    if user is None:
        raise NotFoundError("User", user_id)
    return user


async def get_user_profile(
    session: AsyncSession, integrations: Integrations, viewer: User, user_id: UUID
) -> UserProfileResponse:
    return await _build_profile(session, integrations, viewer, await get_visible_user(session, viewer, user_id))


async def follow_user(
    session: AsyncSession, integrations: Integrations, follower: User, user_id: UUID
) -> UserProfileResponse:
    if user_id == follower.id:
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "user_id must not be the id of the signed-in user")
    followee = await get_visible_user(session, follower, user_id)
    inserted_id = await session.scalar(
        insert(UserFollow)
        .values(follower_id=follower.id, followee_id=user_id, created_at=integrations.clock.get_time())
        .on_conflict_do_nothing()
        .returning(UserFollow.followee_id)
    )
    notification = await _add_follow_notification(session, integrations, follower, followee) if inserted_id else None
    await session.commit()
    await publish_notification(session, integrations, notification)
    return await _build_profile(session, integrations, follower, followee)


async def unfollow_user(
    session: AsyncSession, integrations: Integrations, follower: User, user_id: UUID
) -> UserProfileResponse:
    followee = await get_visible_user(session, follower, user_id)
    await session.execute(
        delete(UserFollow).where(UserFollow.follower_id == follower.id, UserFollow.followee_id == user_id)
    )
    await session.commit()
    return await _build_profile(session, integrations, follower, followee)


async def _add_follow_notification(
    session: AsyncSession, integrations: Integrations, follower: User, followee: User
) -> Notification | None:
    """Notify once per follower, so that toggling Follow cannot flood followee."""
    has_notification = exists().where(
        Notification.user_id == followee.id,
        Notification.actor_user_id == follower.id,
        Notification.kind == NotificationKind.FOLLOW,
    )
    if await session.scalar(select(has_notification)):
        return None
    return await add_notification(session, integrations, build_follow_notification(followee.id, follower.id))


async def _build_profile(
    session: AsyncSession, integrations: Integrations, viewer: User, user: User
) -> UserProfileResponse:
    result = await session.execute(_SELECT_PROFILE_STATISTICS, {"viewer_id": viewer.id, "user_id": user.id})
    post_count, follower_count, followed_user_count, followed_idol_count, is_followed = result.one()
    media_by_id = await load_media_responses(session, integrations, [user.avatar_media_id])
    return UserProfileResponse(
        **dict(build_user_summary(user, media_by_id)),
        bio=user.bio,
        post_count=post_count,
        follower_count=follower_count,
        following_count=followed_user_count + followed_idol_count,
        is_followed=is_followed,
    )
