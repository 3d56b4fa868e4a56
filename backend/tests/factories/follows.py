from app.models.idols import IdolFollow
from app.models.user_follows import UserFollow
from tests.factories.rows import insert_row


async def create_idol_follow(session, user, idol):
    idol.follower_count += 1
    return await insert_row(session, IdolFollow(user_id=user.id, idol_id=idol.id))


async def create_user_follow(session, follower, followee):
    return await insert_row(session, UserFollow(follower_id=follower.id, followee_id=followee.id))
