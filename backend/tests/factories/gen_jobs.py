from uuid import uuid4

from app.models.gen_jobs import GenJob, GenJobKind, GenJobStatus, GenJobStyle
from tests.factories.rows import insert_row


async def create_gen_job(session, owner, results=(), **overrides):
    """Insert a job that succeeded with results, or a queued job if results is empty."""
    defaults = {
        "user_id": owner.id,
        "client_request_id": uuid4(),
        "kind": GenJobKind.IMAGE,
        "prompt": "A rooftop under the stars",
        "style": GenJobStyle.ANIME,
        "status": GenJobStatus.SUCCEEDED if results else GenJobStatus.QUEUED,
        "result_count": len(results) or 1,
        "result_media_ids": [media.id for media in results],
    }
    return await insert_row(session, GenJob(**defaults | overrides))
