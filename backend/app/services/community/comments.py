from collections.abc import Sequence
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.db.pagination import fetch_row_page
from app.integrations.container import Integrations
from app.models.posts import Comment, Post
from app.models.users import User
from app.schemas.comments import CommentPage, CommentRequest, CommentResponse
from app.services.accounts.user_summaries import build_user_summary
from app.services.community.comment_access import is_comment_visible
from app.services.community.post_access import get_visible_post
from app.services.community.post_responses import load_post_response
from app.services.media.media_access import load_media_responses
from app.services.notification_builders import build_comment_notification
from app.services.notifications import add_notification, publish_notification
from app.services.safety import require_safe_public_content

COMMENT_RATE_LIMIT = RateLimitItemPerMinute(30)


async def list_comments(
    session: AsyncSession, integrations: Integrations, user: User, post_id: UUID, cursor: str | None
) -> CommentPage:
    await get_visible_post(session, user, post_id)
    statement = (
        select(Comment, User)
        .join(User, User.id == Comment.user_id)
        .where(Comment.post_id == post_id, is_comment_visible(user.id))
    )
    rows, next_cursor = await fetch_row_page(session, statement, (Comment.created_at, Comment.id), cursor)
    return CommentPage(items=await _build_responses(session, integrations, rows), next_cursor=next_cursor)


async def create_comment(
    session: AsyncSession, integrations: Integrations, user: User, post_id: UUID, request: CommentRequest
) -> CommentResponse:
    await integrations.rate_limiter.enforce_limit(COMMENT_RATE_LIMIT, "create_comment", user.id)
    post = await load_post_response(session, integrations, user, post_id)
    await require_safe_public_content(session, integrations, texts=[request.body], is_message=True)

    # The row lock serializes concurrent requests, so that a repeat finds the comment of the first.
    await get_visible_post(session, user, post_id, for_update=True)
    comment = await session.scalar(
        select(Comment).where(Comment.user_id == user.id, Comment.client_request_id == request.client_request_id)
    )
    notification = None
    if comment is None:
        comment = Comment(
            post_id=post_id,
            user_id=user.id,
            client_request_id=request.client_request_id,
            body=request.body,
            created_at=integrations.clock.get_time(),
        )
        session.add(comment)
        await session.flush()
        await _adjust_comment_count(session, post_id, 1)
        if post.author:
            notification = await add_notification(
                session, integrations, build_comment_notification(post.author.id, post, comment)
            )
    await session.commit()
    await publish_notification(session, integrations, notification)
    [response] = await _build_responses(session, integrations, [(comment, user)])
    return response


async def delete_comment(session: AsyncSession, user: User, post_id: UUID, comment_id: UUID) -> None:
    await get_visible_post(session, user, post_id, for_update=True)
    deleted_id = await session.scalar(
        delete(Comment)
        .where(Comment.id == comment_id, Comment.post_id == post_id)
        .where(Comment.user_id == user.id, Comment.hidden_at.is_(None))
        .returning(Comment.id)
    )
    if deleted_id is None:
        raise NotFoundError("Comment", comment_id)
    await _adjust_comment_count(session, post_id, -1)
    await session.commit()


async def _adjust_comment_count(session: AsyncSession, post_id: UUID, delta: int) -> None:
    await session.execute(update(Post).where(Post.id == post_id).values(comment_count=Post.comment_count + delta))


async def _build_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[tuple[Comment, User]]
) -> list[CommentResponse]:
    media_by_id = await load_media_responses(session, integrations, [author.avatar_media_id for _, author in rows])
    return [
        CommentResponse(
            id=comment.id,
            post_id=comment.post_id,
            author=build_user_summary(author, media_by_id),
            body=comment.body,
            created_at=comment.created_at,
        )
        for comment, author in rows
    ]
