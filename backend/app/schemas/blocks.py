from app.schemas.base import Page
from app.schemas.user_summaries import UserSummary


class BlockedUserPage(Page[UserSummary]):
    total_count: int
