from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession, IdolOperator
from app.routers.errors import build_error_responses
from app.schemas.comments import CommentPage, CommentRequest, CommentResponse
from app.schemas.posts import FanArtRequest, IdolPostRequest, LikeResponse, PostResponse
from app.services.community import comments, likes, media_posts, post_deletion, post_responses

router = APIRouter(tags=["posts"], responses=build_error_responses(404))


@router.post("/posts", status_code=201, responses=build_error_responses(429))
async def create_fan_art(
    request: FanArtRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PostResponse:
    return await media_posts.create_fan_art(session, integrations, user, request)


@router.post("/idols/{idol_id}/posts", status_code=201)
async def create_idol_post(
    idol_id: UUID,
    request: IdolPostRequest,
    operator: IdolOperator,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> PostResponse:
    return await media_posts.create_idol_post(session, integrations, operator, idol_id, request)


@router.get("/posts/{post_id}")
async def get_post(
    post_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PostResponse:
    return await post_responses.load_post_response(session, integrations, user, post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(
    post_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await post_deletion.delete_post(session, integrations, user, post_id)


@router.post("/posts/{post_id}/like")
async def like_post(post_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> LikeResponse:
    return await likes.like_post(session, user, post_id)


@router.delete("/posts/{post_id}/like")
async def unlike_post(post_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> LikeResponse:
    return await likes.unlike_post(session, user, post_id)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
    cursor: Cursor = None,
) -> CommentPage:
    return await comments.list_comments(session, integrations, user, post_id, cursor)


@router.post("/posts/{post_id}/comments", status_code=201, responses=build_error_responses(429))
async def create_comment(
    post_id: UUID,
    request: CommentRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> CommentResponse:
    return await comments.create_comment(session, integrations, user, post_id, request)


@router.delete("/posts/{post_id}/comments/{comment_id}", status_code=204)
async def delete_comment(post_id: UUID, comment_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> None:
    await comments.delete_comment(session, user, post_id, comment_id)
