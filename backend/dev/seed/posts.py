from datetime import timedelta
from io import BytesIO
from itertools import chain, zip_longest

from sqlalchemy import select

from app.models.gen_jobs import GenJob, GenJobKind, GenJobStatus
from app.models.media import Media
from app.models.posts import Post, PostKind
from app.services.media.image_processing import process_image
from app.services.media.media_store import store_media
from dev.seed.artwork import store_artwork
from dev.seed.context import SeedContext
from dev.seed.engagement import seed_engagement
from dev.seed.post_content import FAN_ART, GENERATED_FAN_ART, IDOL_POSTS
from dev.settings import ARTWORK_DIRECTORY
from dev.stand_ins.artwork_styles import encode_styled_artwork


async def seed_posts(context: SeedContext) -> None:
    await _seed_idol_posts(context)
    await _seed_fan_art(context)
    await _publish_generated_videos(context)
    await seed_engagement(context, await _spread_post_times(context))


async def _seed_idol_posts(context: SeedContext) -> None:
    for idol_name, suffixes, caption, _ in IDOL_POSTS:
        paths = [f"idols/{idol_name.lower()}-{suffix}.webp" for suffix in suffixes]
        media_ids = [(await store_artwork(context, None, path)).id for path in paths]
        idol = context.idols_by_name[idol_name]
        context.session.add(Post(kind=PostKind.IDOL_POST, idol_id=idol.id, caption=caption, media_ids=media_ids))


async def _seed_fan_art(context: SeedContext) -> None:
    for handle, idol_name, file_name, caption in FAN_ART:
        media = await store_artwork(context, context.users_by_handle[handle], f"fan-art/{file_name}.webp")
        _add_fan_art(context, media, idol_name, caption)

    for handle, idol_name, suffix, style, caption in GENERATED_FAN_ART:
        content = encode_styled_artwork(ARTWORK_DIRECTORY / f"idols/{idol_name.lower()}-{suffix}.webp", style)
        owner_id = context.users_by_handle[handle].id
        image = process_image(BytesIO(content))
        media = await store_media(context.session, context.integrations, owner_id, image, is_ai_generated=True)
        _add_fan_art(context, media, idol_name, caption)


def _add_fan_art(context: SeedContext, media: Media, idol_name: str, caption: str) -> None:
    post = Post(
        kind=PostKind.FAN_ART,
        author_user_id=media.owner_id,
        idol_id=context.idols_by_name[idol_name].id,
        caption=caption,
        media_ids=[media.id],
    )
    context.session.add(post)


async def _publish_generated_videos(context: SeedContext) -> None:
    jobs = await context.session.scalars(
        select(GenJob).where(GenJob.kind == GenJobKind.VIDEO, GenJob.status == GenJobStatus.SUCCEEDED)
    )
    context.session.add_all(
        Post(kind=PostKind.FAN_ART, author_user_id=job.user_id, caption=job.prompt, media_ids=job.result_media_ids)
        for job in jobs
    )


async def _spread_post_times(context: SeedContext) -> list[Post]:
    """Backdate the posts of every seed step over the past days, alternating their kinds."""
    posts = (await context.session.scalars(select(Post).order_by(Post.created_at))).all()
    posts_per_kind = [[post for post in posts if post.kind is kind] for kind in PostKind]
    interleaved_posts = [post for post in chain.from_iterable(zip_longest(*posts_per_kind)) if post]
    now = context.integrations.clock.get_time()
    for index, post in enumerate(interleaved_posts):
        post.created_at = now - timedelta(minutes=12 + 20 * index + 4 * index**2)
    return interleaved_posts
