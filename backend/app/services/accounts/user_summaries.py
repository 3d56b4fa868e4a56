from app.models.users import User
from app.schemas.user_summaries import UserSummary
from app.services.media.media_access import MediaResponsesById


def build_user_summary(user: User, media_by_id: MediaResponsesById) -> UserSummary:
    """media_by_id must have been loaded with user.avatar_media_id."""
    return UserSummary(
        id=user.id, handle=user.handle, display_name=user.display_name, avatar=media_by_id.get(user.avatar_media_id)
    )
