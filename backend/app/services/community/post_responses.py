"""Loads the posts that a user may see with two statements: one for the posts and their relations, one for media."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, load_only

from app.core.errors import NotFoundError
from app.db.pagination import DEFAULT_PAGE_SIZE, PageQuery
from app.integrations.container import Integrations
from app.models.cards import Card
from app.models.fanfics import FanficSnapshot
from app.models.idols import Idol
from app.models.ocs import Oc
from app.models.posts import Comment, Like, Post
from app.models.users import User
from app.schemas.cards import CardSummary
from app.schemas.fanfic_snapshots import FanficSummary
from app.schemas.posts import PostOcSummary, PostPage, PostResponse
from app.services.accounts.user_summaries import build_user_summary
from app.services.community.comment_access import is_comment_visible
from app.services.community.idols import build_idol_summary
from app.services.community.post_access import IS_POST_VISIBLE
from app.services.media.media_access import MediaResponsesById, load_media_responses, select_media_responses
from app.services.visibility import VIEWER_ID

_IS_POST_LIKED = exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID)
# Post.comment_count includes the comments of blocked and inactive users. A viewer notices that only if the list fits
# on one page, so only such a list is counted, and the cost per post does not grow with its comments.
_COMMENT_COUNT = case(
    (
        Post.comment_count.between(1, DEFAULT_PAGE_SIZE),
        select(func.count()).where(Comment.post_id == Post.id, is_comment_visible(VIEWER_ID)).scalar_subquery(),
    ),
    else_=Post.comment_count,
)
_SELECT_VISIBLE_POST_ROWS = (
    select(Post, User, Idol, Oc, Card, FanficSnapshot, _IS_POST_LIKED, _COMMENT_COUNT)
    .select_from(Post)
    .outerjoin(User, User.id == Post.author_user_id)
    .outerjoin(Idol, Idol.id == Post.idol_id)
    .outerjoin(Oc, Oc.id == Post.ref_id)
    .outerjoin(Card, Card.id == Post.ref_id)
    .outerjoin(FanficSnapshot, FanficSnapshot.id == Post.ref_id)
    .where(IS_POST_VISIBLE)
    .options(
        load_only(User.handle, User.display_name, User.avatar_media_id),
        load_only(Oc.name, Oc.traits, Oc.backstory, Oc.main_media_id, Oc.reference_media_ids),
        defer(FanficSnapshot.body_json),
    )
)

PostQuery = PageQuery[Post, User, Idol, Oc, Card, FanficSnapshot, bool, int]


class PostRow(NamedTuple):
    post: Post
    author: User | None
    idol: Idol | None
    oc: Oc | None
    card: Card | None
    snapshot: FanficSnapshot | None
    is_liked: bool
    comment_count: int


def build_post_query(*conditions: ColumnElement[bool]) -> PostQuery:
    """Select the visible posts that match conditions, newest first."""
    return PageQuery(_SELECT_VISIBLE_POST_ROWS.where(*conditions), (Post.created_at, Post.id))


_POST_BY_ID = build_post_query(Post.id == bindparam("post_id"))


async def load_post_page(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    cursor: str | None,
    query: PostQuery,
    **parameters: object,
) -> PostPage:
    """parameters holds the bind values of the conditions of query."""
    rows, next_cursor = await query.fetch_page(session, cursor, viewer_id=user.id, **parameters)
    items = await _build_responses(session, integrations, [PostRow(*row) for row in rows])
    return PostPage(items=items, next_cursor=next_cursor)


async def load_post_response(
    session: AsyncSession, integrations: Integrations, user: User, post_id: UUID
) -> PostResponse:
    page = await load_post_page(session, integrations, user, None, _POST_BY_ID, post_id=post_id)
    if not page.items:
        raise NotFoundError("Post", post_id)
    return page.items[0]


async def _build_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[PostRow]
) -> list[PostResponse]:
    media_ids = [media_id for row in rows for media_id in _get_media_ids(row)]
    avatar_ids = [profile.avatar_media_id for row in rows for profile in (row.author, row.idol) if profile]
    media_by_id = await load_media_responses(session, integrations, media_ids + avatar_ids)
    return [_build_response(row, media_by_id) for row in rows]


def _get_media_ids(row: PostRow) -> list[UUID]:
    if row.card:
        return [row.card.media_id]
    if row.oc and row.oc.image_media_id:
        return [row.oc.image_media_id]
    return row.post.media_ids


def _build_response(row: PostRow, media_by_id: MediaResponsesById) -> PostResponse:
    media = select_media_responses(media_by_id, _get_media_ids(row))
    return PostResponse(
        id=row.post.id,
        kind=row.post.kind,
        author=build_user_summary(row.author, media_by_id) if row.author else None,
        idol=build_idol_summary(row.idol, media_by_id) if row.idol else None,
        caption=row.post.caption,
        media=media,
        oc=PostOcSummary.model_validate(row.oc) if row.oc else None,
        card=CardSummary.model_validate(row.card) if row.card else None,
        fanfic=FanficSummary.model_validate(row.snapshot) if row.snapshot else None,
        is_ai_generated=any(item.is_ai_generated for item in media),
        like_count=row.post.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        created_at=row.post.created_at,
    )
