from hashlib import sha256
from uuid import UUID

from app.integrations.receipt_verifier import VerifiedPurchase
from app.schemas.billing import Receipt


class StubReceiptVerifier:
    """Approves every receipt. Each distinct token is one transaction."""

    async def verify_receipt(self, receipt: Receipt, user_id: UUID) -> VerifiedPurchase:
        return VerifiedPurchase(transaction_id=sha256(receipt.token.encode()).hexdigest(), quantity=1)

    async def consume_purchase(self, receipt: Receipt) -> None:
        """No store exists to notify."""
