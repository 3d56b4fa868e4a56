"""Selects a page of the Following tab at a cost that does not depend on the number of posts.

The newest ROWS_PER_PAGE posts belong to the ROWS_PER_PAGE publishers who posted last. The statement therefore reads
one index entry per followed publisher, then at most ROWS_PER_PAGE entries for each of those publishers.
"""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Subquery, any_, func, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.pagination import CURSOR_KEY, DEFAULT_PAGE_SIZE, build_literal_limit
from app.integrations.container import Integrations
from app.models.idols import IdolFollow
from app.models.posts import Post
from app.models.user_follows import UserFollow
from app.models.users import User
from app.schemas.posts import PostPage
from app.services.community.post_access import IS_POST_PUBLIC
from app.services.community.post_responses import build_post_query, load_post_page
from app.services.visibility import VIEWER_ID, is_user_visible

# The row beyond the page shows whether another page exists.
ROWS_PER_PAGE = DEFAULT_PAGE_SIZE + 1
# The value of CURSOR_KEY in the absence of a cursor.
FIRST_PAGE_KEY = {"cursor_time": datetime.max.replace(tzinfo=UTC), "cursor_id": UUID(int=0)}


def _select_newest_posts(publishers: Subquery, posts_per_publisher: int) -> Subquery:
    posts = (
        select(Post.publisher_id, Post.created_at, Post.id)
        .where(Post.publisher_id == publishers.c.publisher_id, IS_POST_PUBLIC)
        .where(tuple_(Post.created_at, Post.id) < CURSOR_KEY)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(build_literal_limit(posts_per_publisher))
        .correlate(publishers)
        .lateral()
    )
    return (
        select(posts)
        .join_from(publishers, posts, true())
        .order_by(posts.c.created_at.desc(), posts.c.id.desc())
        .limit(build_literal_limit(ROWS_PER_PAGE))
        .subquery()
    )


_followed_publishers = union_all(
    select(IdolFollow.idol_id.label("publisher_id")).where(IdolFollow.user_id == VIEWER_ID),
    select(UserFollow.followee_id).where(
        UserFollow.follower_id == VIEWER_ID, is_user_visible(UserFollow.followee_id, VIEWER_ID)
    ),
).subquery()
_latest_publishers = _select_newest_posts(_followed_publishers, posts_per_publisher=1)
_page_posts = _select_newest_posts(_latest_publishers, posts_per_publisher=ROWS_PER_PAGE)
# ARRAY() keeps the subquery out of the planner's join search; IN would add it.
_FOLLOWED_POSTS = build_post_query(Post.id == any_(func.array(select(_page_posts.c.id).scalar_subquery())))


async def list_followed_posts(
    session: AsyncSession, integrations: Integrations, user: User, cursor: str | None
) -> PostPage:
    return await load_post_page(session, integrations, user, cursor, _FOLLOWED_POSTS, **FIRST_PAGE_KEY)
