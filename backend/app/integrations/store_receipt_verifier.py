import httpx

from app.core.config import AppStoreSettings, GooglePlaySettings


class StoreReceiptVerifier:
    def __init__(
        self, http_client: httpx.AsyncClient, app_store: AppStoreSettings | None, google_play: GooglePlaySettings | None
    ) -> None:
        self._http_client = http_client
