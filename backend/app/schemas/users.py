from app.schemas.user_summaries import UserSummary


class UserProfileResponse(UserSummary):
    bio: str
    post_count: int
    follower_count: int
    # Counts idols and users.
    following_count: int
    is_followed: bool
