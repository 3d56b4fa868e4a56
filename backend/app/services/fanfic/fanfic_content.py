"""Writes the content of a story together with the columns that derive from it."""

import hashlib
import re
from datetime import datetime

from app.models.fanfics import Fanfic
from app.schemas.fanfics import FanficRequest
from app.schemas.story_documents import extract_story_text

EXCERPT_LENGTH = 240

# Kana and Han are written without spaces, so each letter counts as one word.
_UNSPACED_LETTERS = r"\u3040-\u30ff\u3400-\u9fff"
_WORD_PATTERN = re.compile(rf"[{_UNSPACED_LETTERS}]|[^\W_][^\s—{_UNSPACED_LETTERS}]*")


def write_fanfic_content(fanfic: Fanfic, content: FanficRequest, now: datetime) -> None:
    text = extract_story_text(content.body_json)
    published_json = content.model_dump_json(include={"title", "body_json", "tags"})
    fanfic.title = content.title
    fanfic.body_json = content.body_json
    fanfic.tags = list(dict.fromkeys(content.tags))
    fanfic.pending_continuation = content.pending_continuation.model_dump() if content.pending_continuation else None
    fanfic.excerpt = _build_excerpt(text)
    fanfic.word_count = len(_WORD_PATTERN.findall(text))
    fanfic.character_count = len(text) - text.count("\n")
    fanfic.content_digest = hashlib.sha256(published_json.encode()).hexdigest()
    fanfic.updated_at = now


def _build_excerpt(text: str) -> str:
    single_line = " ".join(text.split())
    return single_line if len(single_line) <= EXCERPT_LENGTH else f"{single_line[:EXCERPT_LENGTH].rstrip()}…"
