from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity, get_utc_time


class OcVisibility(StrEnum):
    PRIVATE = auto()
    PUBLIC = auto()


class Oc(Entity):
    __tablename__ = "ocs"
    __table_args__ = (
        Index(None, "owner_id", "last_activity_at", "id"),
        Index(None, "reference_media_ids", postgresql_using="gin"),
        Index(None, "former_main_media_ids", postgresql_using="gin"),
        UniqueConstraint("owner_id", "client_request_id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID | None]
    name: Mapped[str]
    appearance: Mapped[str] = mapped_column(default="")
    main_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    reference_media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Uploaded main images that were replaced. They remain in the gallery that the owner sees.
    former_main_media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    traits: Mapped[list[str]] = mapped_column(default=list)
    backstory: Mapped[str] = mapped_column(default="")
    speaking_style: Mapped[str] = mapped_column(default="")
    greeting: Mapped[str] = mapped_column(default="")
    # Visible to the owner only, whatever the visibility.
    memories: Mapped[list[str]] = mapped_column(default=list)
    proactive_enabled: Mapped[bool] = mapped_column(default=False)
    visibility: Mapped[OcVisibility] = mapped_column(default=OcVisibility.PRIVATE)
    # The time of the chat's last message, even after Clear chat, or of the OC's creation.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_utc_time)
    last_proactive_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_time)

    @hybrid_property
    def image_media_id(self) -> UUID | None:
        """The image that represents the OC: main_media_id, else the first reference image."""
        return self.main_media_id or next(iter(self.reference_media_ids), None)

    @image_media_id.inplace.expression
    @classmethod
    def _build_image_media_id_expression(cls) -> ColumnElement[UUID | None]:
        # PostgreSQL arrays start at index 1.
        return func.coalesce(cls.main_media_id, cls.reference_media_ids[1])

    @property
    def profile_media_ids(self) -> list[UUID]:
        """The main image, if any, and the reference images."""
        return [media_id for media_id in (self.main_media_id, *self.reference_media_ids) if media_id]
