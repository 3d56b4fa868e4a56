from uuid import uuid4

from app.models.notifications import Notification, NotificationKind
from app.services.notifications import add_notification, publish_notification


async def send_notification(session, integrations, recipient, actor=None, **overrides):
    """Send a follow notification from actor, or a job notification if actor is None."""
    defaults = {
        "user_id": recipient.id,
        "kind": NotificationKind.FOLLOW if actor else NotificationKind.GEN_JOB_SUCCEEDED,
        "actor_user_id": actor.id if actor else None,
        "target_id": uuid4(),
    }
    notification = await add_notification(session, integrations, Notification(**defaults | overrides))
    await session.commit()
    await publish_notification(session, integrations, notification)
    return notification
