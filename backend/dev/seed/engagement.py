"""Background fans, and the follows, likes and comments of every account except noa's."""

from itertools import product
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Select, Uuid, func, insert, literal, select

from app.models.idols import IdolFollow
from app.models.posts import Comment, Like, Post, PostKind
from app.models.user_follows import UserFollow
from app.models.users import User
from dev.seed.context import SeedContext
from dev.seed.post_content import COMMENT_BODIES_BY_KIND, IDOL_POSTS

FAN_NAME_PREFIXES = ["Star", "Moon", "Peach", "Neon", "Velvet", "Mint", "Cloud", "Honey", "Pixel", "Cherry", "Echo"]
FAN_NAME_SUFFIXES = ["bunny", "beam", "soda", "fox", "wave", "drop", "moth", "note", "puff", "bell", "kite"]
FANS_PER_NAME = 12

CREATOR_HANDLES = ["kiki", "mochi", "rue", "tavi", "inkwell"]

# (idol, number of background fans who follow it, handles of the other followers)
IDOL_FOLLOWERS = [
    ("Aria", 1_380, ["kiki", "mochi", "inkwell"]),
    ("Ren", 1_120, ["kiki", "mochi", "tavi"]),
    ("Sol", 940, ["kiki", "mochi", "tavi"]),
    ("Yuna", 860, ["kiki", "mochi", "inkwell"]),
    ("Nova", 610, ["kiki", "rue"]),
    ("Haru", 470, ["mochi"]),
]

# (creator's handle, number of background fans who follow it, handles of the other followers)
CREATOR_FOLLOWERS = [
    ("kiki", 412, ["mochi", "rue", "tavi"]),
    ("mochi", 236, ["kiki", "inkwell"]),
    ("rue", 97, ["kiki", "tavi"]),
    ("tavi", 158, ["mochi", "rue"]),
    ("inkwell", 184, ["kiki", "mochi"]),
]


async def seed_engagement(context: SeedContext, posts: list[Post]) -> None:
    # A fixed seed gives every developer the same counts.
    random = Random(0)
    fan_ids = await _seed_fans(context, random)
    await _seed_follows(context, fan_ids)
    creator_ids = [context.users_by_handle[handle].id for handle in CREATOR_HANDLES]
    for post in posts:
        peer_ids = random.sample([user_id for user_id in creator_ids if user_id != post.author_user_id], 2)
        fan_count = random.randint(400, 1_300) if post.kind is PostKind.IDOL_POST else random.randint(20, 180)
        liker_ids = peer_ids + random.sample(fan_ids, fan_count)
        await _seed_likes(context, post, liker_ids)
        _seed_comments(context, random, post, liker_ids)


async def _seed_fans(context: SeedContext, random: Random) -> list[UUID]:
    rows = [
        {
            "auth_subject": f"{prefix}{suffix}{number}@example.com".lower(),
            "handle": f"{prefix}{suffix}{number}".lower(),
            "display_name": prefix + suffix,
            "is_profile_complete": True,
        }
        for prefix, suffix in product(FAN_NAME_PREFIXES, FAN_NAME_SUFFIXES)
        for number in random.sample(range(100), FANS_PER_NAME)
    ]
    return list(await context.session.scalars(insert(User).returning(User.id), rows))


async def _seed_follows(context: SeedContext, fan_ids: list[UUID]) -> None:
    def build_follower_ids(fan_count: int, handles: list[str]) -> list[UUID]:
        return fan_ids[:fan_count] + [context.users_by_handle[handle].id for handle in handles]

    for idol_name, fan_count, handles in IDOL_FOLLOWERS:
        idol = context.idols_by_name[idol_name]
        follower_ids = build_follower_ids(fan_count, handles)
        idol.follower_count = len(follower_ids)
        pairs = _select_id_pairs(follower_ids, idol.id)
        await context.session.execute(insert(IdolFollow).from_select(["user_id", "idol_id"], pairs))

    for handle, fan_count, handles in CREATOR_FOLLOWERS:
        pairs = _select_id_pairs(build_follower_ids(fan_count, handles), context.users_by_handle[handle].id)
        await context.session.execute(insert(UserFollow).from_select(["follower_id", "followee_id"], pairs))


async def _seed_likes(context: SeedContext, post: Post, user_ids: list[UUID]) -> None:
    post.like_count = len(user_ids)
    await context.session.execute(insert(Like).from_select(["user_id", "post_id"], _select_id_pairs(user_ids, post.id)))


def _seed_comments(context: SeedContext, random: Random, post: Post, user_ids: list[UUID]) -> None:
    """The comments that are specific to post are the newest, so the list shows them first."""
    specific_bodies = [body for seed in IDOL_POSTS if seed.caption == post.caption for body in seed.comment_bodies]
    generic_bodies = COMMENT_BODIES_BY_KIND[post.kind]
    generic_count = random.randint(len(generic_bodies) // 2, len(generic_bodies))
    bodies = specific_bodies + random.sample(generic_bodies, generic_count)
    now = context.integrations.clock.get_time()
    interval = (now - post.created_at) / (len(bodies) + 1)
    post.comment_count = len(bodies)
    context.session.add_all(
        Comment(
            post_id=post.id,
            user_id=user_id,
            client_request_id=uuid4(),
            body=body,
            created_at=now - interval * position,
        )
        for position, (user_id, body) in enumerate(zip(user_ids, bodies, strict=False), start=1)
    )


def _select_id_pairs(user_ids: list[UUID], target_id: UUID) -> Select[UUID, UUID]:
    """Pair each of user_ids with target_id. One array parameter inserts much faster than one parameter set per row."""
    return select(func.unnest(literal(user_ids, ARRAY(Uuid))), literal(target_id))
