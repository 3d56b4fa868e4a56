from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, Entity


class PostKind(StrEnum):
    IDOL_POST = auto()
    FAN_ART = auto()
    OC_SHARE = auto()
    CARD = auto()
    FANFIC = auto()


class PostVisibility(StrEnum):
    PUBLIC = auto()
    # Unpublished by its author, who may publish it again.
    WITHDRAWN = auto()
    # Hidden by a moderator; this state is final.
    HIDDEN = auto()


class Post(Entity):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("client_request_id", "publisher_id"),
        Index(None, "created_at", "id"),
        Index(None, "kind", "created_at", "id"),
        Index(None, "publisher_id", "created_at", "id", postgresql_where=text("visibility = 'public'")),
        Index(None, "publisher_id", "kind", "created_at", "id", postgresql_where=text("visibility = 'public'")),
        Index(None, "idol_id", "kind", "created_at", "id"),
        Index(None, "media_ids", postgresql_using="gin"),
    )

    # Null for an idol post, which outlives the account of the operator who wrote it.
    author_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The author of an idol post, or the subject of fan art.
    idol_id: Mapped[UUID | None] = mapped_column(ForeignKey("idols.id", ondelete="CASCADE"))
    # The user or idol whose followers receive the post.
    publisher_id: Mapped[UUID] = mapped_column(Computed("COALESCE(author_user_id, idol_id)", persisted=True))
    client_request_id: Mapped[UUID | None]
    kind: Mapped[PostKind]
    caption: Mapped[str] = mapped_column(default="")
    media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The Oc, Card or FanficSnapshot that the post publishes.
    ref_id: Mapped[UUID | None] = mapped_column(unique=True)
    visibility: Mapped[PostVisibility] = mapped_column(default=PostVisibility.PUBLIC)
    like_count: Mapped[int] = mapped_column(default=0)
    # Excludes hidden comments.
    comment_count: Mapped[int] = mapped_column(default=0)


class Comment(Entity):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("user_id", "client_request_id"), Index(None, "post_id", "created_at", "id"))

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    body: Mapped[str]
    hidden_at: Mapped[datetime | None]


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
