"""The lists of posts: both Home tabs, and the timelines of an idol and of a user."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.posts import Post, PostKind
from app.models.users import User
from app.schemas.posts import FeedTab, PostPage
from app.services.community.following_feed import list_followed_posts
from app.services.community.post_responses import build_post_query, load_post_page

_IS_OF_KIND = Post.kind == bindparam("kind")
_IS_BY_AUTHOR = Post.publisher_id == bindparam("author_id")

_ALL_POSTS = build_post_query()
_POSTS_OF_KIND = build_post_query(_IS_OF_KIND)
_IDOL_POSTS_OF_KIND = build_post_query(Post.idol_id == bindparam("idol_id"), _IS_OF_KIND)
_USER_POSTS = build_post_query(_IS_BY_AUTHOR)
_USER_POSTS_OF_KIND = build_post_query(_IS_BY_AUTHOR, _IS_OF_KIND)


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
    return await load_post_page(session, integrations, user, cursor, _POSTS_OF_KIND if kind else _ALL_POSTS, kind=kind)


async def list_idol_posts(
    session: AsyncSession, integrations: Integrations, user: User, idol_id: UUID, kind: PostKind, cursor: str | None
) -> PostPage:
    return await load_post_page(session, integrations, user, cursor, _IDOL_POSTS_OF_KIND, idol_id=idol_id, kind=kind)


async def list_user_posts(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    author_id: UUID,
    kind: PostKind | None,
    cursor: str | None,
) -> PostPage:
    query = _USER_POSTS_OF_KIND if kind else _USER_POSTS
    return await load_post_page(session, integrations, user, cursor, query, author_id=author_id, kind=kind)
