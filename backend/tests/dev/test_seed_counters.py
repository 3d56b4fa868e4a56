from sqlalchemy import func, select

from app.models.idols import Idol, IdolFollow
from app.models.posts import Comment, Like, Post
from dev.seed.database import seed_empty_database

# (counter column, condition that matches the counted rows)
COUNTERS = [
    (Idol.follower_count, IdolFollow.idol_id == Idol.id),
    (Post.like_count, Like.post_id == Post.id),
    (Post.comment_count, Comment.post_id == Post.id),
]


async def test_every_seeded_counter_equals_its_row_count(session, integrations):
    await seed_empty_database(session, integrations)

    for counter, condition in COUNTERS:
        row_count = select(func.count()).where(condition).scalar_subquery()
        differences = await session.scalars(select(counter - row_count))
        assert set(differences) == {0}, counter.key
