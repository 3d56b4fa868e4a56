from datetime import UTC, datetime
from uuid import uuid4

from app.models.fanfics import Fanfic, FanficSnapshot
from app.schemas.fanfics import FanficRequest
from app.services.fanfic.fanfic_content import write_fanfic_content
from tests.factories.rows import insert_row


def build_paragraph(text):
    return {"type": "paragraph", "content": [{"type": "text", "text": text}]}


def build_document(*paragraph_texts):
    return {"type": "doc", "content": [build_paragraph(text) for text in paragraph_texts]}


def build_save_request(text, **overrides):
    return {
        "title": "Encore",
        "bodyJson": build_document(text),
        "baseVersion": 1,
        "draftId": str(uuid4()),
        "draftRevision": 1,
    } | overrides


async def create_fanfic(session, owner, text="She left.", **overrides):
    fanfic = Fanfic(owner_id=owner.id)
    content = FanficRequest(**{"title": "Encore", "body_json": build_document(text)} | overrides)
    write_fanfic_content(fanfic, content, datetime.now(UTC))
    return await insert_row(session, fanfic)


async def create_snapshot(session, owner, **overrides):
    """Creates no post."""
    fanfic = await create_fanfic(session, owner, **overrides)
    column_names = ("title", "body_json", "excerpt", "word_count", "character_count", "content_digest")
    columns = {name: getattr(fanfic, name) for name in column_names}
    return await insert_row(session, FanficSnapshot(fanfic_id=fanfic.id, tags=[], **columns))
