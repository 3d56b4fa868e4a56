"""The lists of posts: both Home tabs, and the timelines of an idol and of a user."""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.pagination import DEFAULT_PAGE_SIZE, decode_keyset_cursor
from app.integrations.container import Integrations
from app.models.idols import IdolFollow
from app.models.posts import Post, PostKind
from app.models.user_follows import UserFollow
from app.models.users import User
from app.schemas.posts import FeedTab, PostPage
from app.services.post_access import IS_POST_PUBLIC
from app.services.post_responses import load_post_page
from app.services.visibility import is_user_visible

# The row beyond the page shows whether another page exists.
ROWS_PER_PAGE = DEFAULT_PAGE_SIZE + 1


async def list_feed(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    tab: FeedTab,
    kind: PostKind | None,
    cursor: str | None,
) -> PostPage:
    condition = _is_on_following_page(user.id, kind, cursor) if tab is FeedTab.FOLLOWING else _is_of_kind(kind)
    return await load_post_page(session, integrations, user, cursor, condition)


async def list_idol_posts(
    session: AsyncSession, integrations: Integrations, user: User, idol_id: UUID, kind: PostKind, cursor: str | None
) -> PostPage:
    return await load_post_page(session, integrations, user, cursor, Post.idol_id == idol_id, Post.kind == kind)


async def list_user_posts(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    author_id: UUID,
    kind: PostKind | None,
    cursor: str | None,
) -> PostPage:
    return await load_post_page(session, integrations, user, cursor, Post.publisher_id == author_id, _is_of_kind(kind))


def _is_of_kind(kind: PostKind | None) -> ColumnElement[bool]:
    return Post.kind == kind if kind else true()


def _is_on_following_page(viewer_id: UUID, kind: PostKind | None, cursor: str | None) -> ColumnElement[bool]:
    """Match the next ROWS_PER_PAGE posts of the followed publishers.

    Those posts belong to the ROWS_PER_PAGE publishers who posted last, so the statement reads one index entry per
    followed publisher and at most ROWS_PER_PAGE squared more, whatever the size of the table.
    """
    conditions = [IS_POST_PUBLIC, _is_of_kind(kind)]
    if cursor:
        conditions.append(tuple_(Post.created_at, Post.id) < decode_keyset_cursor(cursor))
    followed_publishers = union_all(
        select(IdolFollow.idol_id.label("publisher_id")).where(IdolFollow.user_id == viewer_id),
        select(UserFollow.followee_id).where(
            UserFollow.follower_id == viewer_id, is_user_visible(UserFollow.followee_id, viewer_id)
        ),
    ).subquery()
    latest_publishers = _select_newest_posts(followed_publishers, conditions, posts_per_publisher=1)
    page_posts = _select_newest_posts(latest_publishers, conditions, posts_per_publisher=ROWS_PER_PAGE)
    return Post.id.in_(select(page_posts.c.id))


def _select_newest_posts(
    publishers: Subquery, conditions: list[ColumnElement[bool]], posts_per_publisher: int
) -> Subquery:
    posts = (
        select(Post.publisher_id, Post.created_at, Post.id)
        .where(Post.publisher_id == publishers.c.publisher_id, *conditions)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(posts_per_publisher)
        .correlate(publishers)
        .lateral()
    )
    return (
        select(posts)
        .join_from(publishers, posts, true())
        .order_by(posts.c.created_at.desc(), posts.c.id.desc())
        .limit(ROWS_PER_PAGE)
        .subquery()
    )
