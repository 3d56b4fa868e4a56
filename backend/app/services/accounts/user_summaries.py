from typing import Any

from sqlalchemy.orm import Bundle

from app.models.users import User
from app.schemas.user_summaries import UserSummary
from app.services.media.media_access import MediaResponsesById

# A row of these columns can replace the User in build_user_summary, and loads faster.
USER_SUMMARY_COLUMNS = Bundle[Any]("user", User.id, User.handle, User.display_name, User.avatar_media_id)


def build_user_summary(user: User, media_by_id: MediaResponsesById) -> UserSummary:
    """media_by_id must have been loaded with user.avatar_media_id."""
    return UserSummary(
        id=user.id, handle=user.handle, display_name=user.display_name, avatar=media_by_id.get(user.avatar_media_id)
    )
