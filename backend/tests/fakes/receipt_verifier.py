from app.integrations.receipt_verifier import VerifiedPurchase


class FakeReceiptVerifier:
    """Approves every receipt, with its token as the transaction id. Each method raises its error if that is set."""

    def __init__(self):
        self.quantity = 1
        self.verification_error = None
        self.consumption_error = None
        self.consumed_tokens = []

    async def verify_receipt(self, receipt, user_id):
        if self.verification_error:
            raise self.verification_error
        requires_consumption = receipt.token not in self.consumed_tokens
        return VerifiedPurchase(receipt.token, self.quantity, requires_consumption)

    async def consume_purchase(self, receipt):
        if self.consumption_error:
            raise self.consumption_error
        self.consumed_tokens.append(receipt.token)
