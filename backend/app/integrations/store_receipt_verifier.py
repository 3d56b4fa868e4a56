from typing import TypeVar
from uuid import UUID

import httpx

from app.core.config import AppStoreSettings, GooglePlaySettings
from app.core.errors import ErrorCode, UnavailableError
from app.integrations.app_store_verifier import AppStoreVerifier
from app.integrations.google_play_client import GooglePlayClient
from app.integrations.receipt_verifier import VerifiedPurchase
from app.schemas.billing import BillingStore, Receipt

AdapterT = TypeVar("AdapterT")


class StoreReceiptVerifier:
    """Dispatches each receipt to the adapter of its store."""

    def __init__(
        self, http_client: httpx.AsyncClient, app_store: AppStoreSettings | None, google_play: GooglePlaySettings | None
    ) -> None:
        self._app_store = AppStoreVerifier(app_store) if app_store else None
        self._google_play = GooglePlayClient(http_client, google_play) if google_play else None

    async def verify_receipt(self, receipt: Receipt, user_id: UUID) -> VerifiedPurchase:
        if receipt.store is BillingStore.APP_STORE:
            return _require_adapter(self._app_store, receipt.store).verify_receipt(receipt, user_id)
        return await _require_adapter(self._google_play, receipt.store).verify_receipt(receipt, user_id)

    async def consume_purchase(self, receipt: Receipt) -> None:
        # Only Google Play purchases require consumption; the app finishes an App Store transaction.
        await _require_adapter(self._google_play, receipt.store).consume_purchase(receipt)


def _require_adapter(adapter: AdapterT | None, store: BillingStore) -> AdapterT:
    if adapter is None:
        raise UnavailableError(
            ErrorCode.STORE_NOT_CONFIGURED, f"Receipts of store {store} require the {store.upper()}_* settings"
        )
    return adapter
