from uuid import UUID

from fastapi import APIRouter

from app.models.posts import PostKind
from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.schemas.posts import FeedTab, PostPage
from app.services.community import feed

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def list_feed(
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
    tab: FeedTab = FeedTab.FOLLOWING,
    kind: PostKind | None = None,
    cursor: Cursor = None,
) -> PostPage:
    return await feed.list_feed(session, integrations, user, tab, kind, cursor)


@router.get("/idols/{idol_id}/posts")
async def list_idol_posts(
    idol_id: UUID,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
    kind: PostKind = PostKind.IDOL_POST,
    cursor: Cursor = None,
) -> PostPage:
    return await feed.list_idol_posts(session, integrations, user, idol_id, kind, cursor)


@router.get("/users/{user_id}/posts")
async def list_user_posts(
    user_id: UUID,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
    kind: PostKind | None = None,
    cursor: Cursor = None,
) -> PostPage:
    return await feed.list_user_posts(session, integrations, user, user_id, kind, cursor)
