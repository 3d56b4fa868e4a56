"""The lists of posts: both Home tabs, and the timelines of an idol and of a user."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.posts import Post, PostKind
from app.models.users import User
from app.schemas.posts import FeedTab, PostPage
from app.services.community.following_feed import list_followed_posts
from app.services.community.post_responses import load_post_page


async def list_feed(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    tab: FeedTab,
    kind: PostKind | None,
    cursor: str | None,
) -> PostPage:
    """kind filters the Discover tab only."""
    if tab is FeedTab.FOLLOWING:
        return await list_followed_posts(session, integrations, user, cursor)
    return await load_post_page(session, integrations, user, cursor, _is_of_kind(kind))


async def list_idol_posts(
    session: AsyncSession, integrations: Integrations, user: User, idol_id: UUID, kind: PostKind, cursor: str | None
) -> PostPage:
    condition = and_(Post.idol_id == idol_id, Post.kind == kind)
    return await load_post_page(session, integrations, user, cursor, condition)


async def list_user_posts(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    author_id: UUID,
    kind: PostKind | None,
    cursor: str | None,
) -> PostPage:
    condition = and_(Post.publisher_id == author_id, _is_of_kind(kind))
    return await load_post_page(session, integrations, user, cursor, condition)


def _is_of_kind(kind: PostKind | None) -> ColumnElement[bool]:
    return Post.kind == kind if kind else true()
