import asyncio
from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from app.integrations.media_model_input import MediaModelInput
from app.models.gen_jobs import GenJob, GenJobKind, GenJobSource, GenJobStatus, GenJobStyle
from app.services.media.image_processing import process_image
from app.services.media.media_store import store_media
from app.services.media.processed_media import ProcessedMedia
from app.services.media.video_processing import process_video
from dev.seed.context import SeedContext
from dev.stand_ins.artwork_selection import select_artwork_paths
from dev.stand_ins.artwork_styles import encode_styled_artwork
from dev.stand_ins.artwork_video_model import encode_artwork_video


@dataclass(frozen=True)
class GenJobSeed:
    oc_name: str
    prompt: str
    age: timedelta
    result_count: int = 1
    kind: GenJobKind = GenJobKind.IMAGE
    style: GenJobStyle = GenJobStyle.ANIME
    source: GenJobSource = GenJobSource.STANDALONE


GEN_JOB_SEEDS = [
    GenJobSeed("Mira", "Rooftop under the stars", timedelta(hours=19, minutes=55), source=GenJobSource.CHAT),
    GenJobSeed("Mira", "A day out: café, beach, city, snow", timedelta(days=2), result_count=4),
    GenJobSeed("Pip", "Pip waves from the stage", timedelta(days=3), kind=GenJobKind.VIDEO),
    GenJobSeed("Juno", "Racing fireflies from forest to snow", timedelta(days=4), result_count=2),
    GenJobSeed("Ash", "Writing the second verse in a quiet café", timedelta(days=5), style=GenJobStyle.MANGA),
    GenJobSeed("Pip", "A picnic under the cherry blossoms", timedelta(days=6), style=GenJobStyle.PASTEL),
    GenJobSeed("Juno", "First shift as a barista", timedelta(days=8), style=GenJobStyle.RETRO),
    GenJobSeed("Ash", "His first concert, on the last day of spring", timedelta(days=9), result_count=2),
]


async def seed_gen_jobs(context: SeedContext) -> None:
    output_lists = await asyncio.gather(*(asyncio.to_thread(_render_outputs, context, seed) for seed in GEN_JOB_SEEDS))
    for seed, outputs in zip(GEN_JOB_SEEDS, output_lists, strict=True):
        oc = context.ocs_by_name[seed.oc_name]
        results = [
            await store_media(context.session, context.integrations, oc.owner_id, output, is_ai_generated=True)
            for output in outputs
        ]
        context.session.add(
            GenJob(
                user_id=oc.owner_id,
                client_request_id=uuid4(),
                oc_id=oc.id,
                kind=seed.kind,
                source=seed.source,
                prompt=seed.prompt,
                style=seed.style,
                result_count=seed.result_count,
                status=GenJobStatus.SUCCEEDED,
                result_media_ids=[media.id for media in results],
                created_at=context.integrations.clock.get_time() - seed.age,
            )
        )


def _render_outputs(context: SeedContext, seed: GenJobSeed) -> list[ProcessedMedia]:
    model_input = MediaModelInput(seed.prompt, seed.style, context.ocs_by_name[seed.oc_name].appearance)
    if seed.kind is GenJobKind.VIDEO:
        return [process_video(BytesIO(encode_artwork_video(model_input)))]
    paths = select_artwork_paths(model_input, seed.result_count)
    return [process_image(BytesIO(encode_styled_artwork(path, seed.style))) for path in paths]
