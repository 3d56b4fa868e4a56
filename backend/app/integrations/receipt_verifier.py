from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from app.core.errors import ErrorCode, UnprocessableError
from app.schemas.billing import Receipt


@dataclass(frozen=True)
class VerifiedPurchase:
    # Unique within its store.
    transaction_id: str
    quantity: int
    # True if the store expects consume_purchase once the credits are committed.
    requires_consumption: bool = False


class InvalidReceiptError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.RECEIPT_INVALID, message)


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: Receipt, user_id: UUID) -> VerifiedPurchase:
        """Raises InvalidReceiptError unless user_id bought receipt.product_id; purchase_pending if unpaid."""

    async def consume_purchase(self, receipt: Receipt) -> None:
        """Report the delivery to the store. Raises UnavailableError on failure."""
