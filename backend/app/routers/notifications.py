from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.schemas.notifications import NotificationPage, NotificationReadRequest, UnreadNotificationsResponse
from app.services import notifications

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> NotificationPage:
    return await notifications.list_notifications(session, integrations, user, cursor)


@router.get("/unread")
async def get_unread_notifications(user: AuthenticatedUser, session: DatabaseSession) -> UnreadNotificationsResponse:
    return await notifications.get_unread_notifications(session, user)


@router.post("/read")
async def mark_notifications_read(
    request: NotificationReadRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> UnreadNotificationsResponse:
    return await notifications.mark_notifications_read(session, integrations, user, request)
