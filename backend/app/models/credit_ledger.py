from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class CreditEntryKind(StrEnum):
    PURCHASE = auto()
    CHARGE = auto()
    REFUND = auto()


class CreditEntry(Entity):
    """One change to a credit balance. The balance is the sum of amount."""

    __tablename__ = "credit_entries"
    __table_args__ = (UniqueConstraint("kind", "source_id"), Index(None, "user_id", "created_at", "id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[CreditEntryKind]
    # Negative for a charge.
    amount: Mapped[int]
    # The store transaction of a purchase, or the GenJob id of a charge or a refund.
    source_id: Mapped[str]
