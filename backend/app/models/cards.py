from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class CardTemplate(StrEnum):
    HOLO = auto()
    PHOTOCARD = auto()
    TICKET = auto()
    PROFILE = auto()


class Card(Entity):
    __tablename__ = "cards"
    __table_args__ = (UniqueConstraint("owner_id", "client_request_id"), Index(None, "owner_id", "created_at", "id"))

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    oc_id: Mapped[UUID | None] = mapped_column(ForeignKey("ocs.id", ondelete="SET NULL"), index=True)
    template: Mapped[CardTemplate]
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)
    # The content of schemas.cards.CardFields.
    fields: Mapped[dict[str, Any]]
    published_post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="SET NULL"), index=True)
