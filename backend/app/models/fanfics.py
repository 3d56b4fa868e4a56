from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity, get_utc_time


class StoryEntity(Entity):
    """The columns that a draft and its published snapshot have in common."""

    __abstract__ = True

    title: Mapped[str]
    body_json: Mapped[Mapping[str, Any]] = mapped_column(JSONB)
    # Derived from body_json, so that lists never load it.
    excerpt: Mapped[str]
    word_count: Mapped[int]
    # Code points, without line breaks.
    character_count: Mapped[int] = mapped_column(server_default="0")
    # A hash of the title, the body and the tag ids.
    content_digest: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_time)


class Fanfic(StoryEntity):
    """The owner's private draft."""

    __tablename__ = "fanfics"
    __table_args__ = (Index(None, "owner_id", "updated_at", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The ids of idols and of the owner's OCs, in display order.
    tags: Mapped[list[UUID]] = mapped_column(default=list)
    pending_continuation: Mapped[dict[str, Any] | None]
    version: Mapped[int] = mapped_column(default=1)
    # The device draft that wrote this version, and its revision at that time.
    draft_id: Mapped[UUID | None]
    draft_revision: Mapped[int] = mapped_column(default=0)
    # True from the version conflict that created the row until its first edit.
    is_conflict_copy: Mapped[bool] = mapped_column(default=False)


class FanficSnapshot(StoryEntity):
    """The published copy of a Fanfic. Post.ref_id holds the snapshot's id, because clients choose Fanfic ids."""

    __tablename__ = "fanfic_snapshots"

    fanfic_id: Mapped[UUID] = mapped_column(ForeignKey("fanfics.id", ondelete="CASCADE"), unique=True)
    # {kind, id, name} objects; the names are the ones that passed the safety filter.
    tags: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
