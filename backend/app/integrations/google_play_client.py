"""The one-time product calls of the Google Play Developer API, authorized by a service account."""

import asyncio
import time
from enum import IntEnum
from hashlib import sha256
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from app.core.config import GooglePlaySettings
from app.core.errors import ConflictError, ErrorCode, UnavailableError
from app.integrations.receipt_verifier import InvalidReceiptError, VerifiedPurchase
from app.schemas.base import ApiModel
from app.schemas.billing import Receipt

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_AUDIENCE = "https://oauth2.googleapis.com/token"
ASSERTION_LIFETIME_SECONDS = 3_600
ACCESS_TOKEN_RENEWAL_MARGIN_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 5
CONSUME_RETRY_DELAYS_SECONDS = (0.1, 0.4)
UNKNOWN_PURCHASE_STATUS_CODES = (400, 404, 410)


class _ServiceAccount(BaseModel):
    client_email: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class _PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class _ProductPurchase(ApiModel):
    purchase_state: _PurchaseState
    # 0 is unconsumed and 1 is consumed.
    consumption_state: int
    obfuscated_external_account_id: str | None = None
    quantity: int = 1
    # The quantity without its refunded units.
    refundable_quantity: int | None = None


class GooglePlayClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: GooglePlaySettings) -> None:
        self._http_client = http_client
        self._products_url = f"{APPLICATIONS_URL}/{settings.package_name}/purchases/products"
        self._service_account = _ServiceAccount.model_validate_json(settings.service_account_path.read_bytes())
        self._signing_key = jwt.Key.load(self._service_account.private_key.get_secret_value(), "RS256")
        self._access_token = ""
        self._access_token_renewal_time = 0

    async def verify_receipt(self, receipt: Receipt, user_id: UUID) -> VerifiedPurchase:
        purchase = await self._fetch_purchase(receipt)
        quantity = purchase.quantity if purchase.refundable_quantity is None else purchase.refundable_quantity
        if purchase.obfuscated_external_account_id != str(user_id):
            raise InvalidReceiptError(f"obfuscatedExternalAccountId of the purchase must be {user_id}")
        if purchase.purchase_state is _PurchaseState.PENDING:
            raise ConflictError(ErrorCode.PURCHASE_PENDING, "The payment of the purchase is pending")
        if purchase.purchase_state is _PurchaseState.CANCELED or quantity < 1:
            raise InvalidReceiptError("The purchase was canceled or refunded")
        # A purchase token has no length limit, so its digest is the indexed identifier.
        transaction_id = sha256(receipt.token.encode()).hexdigest()
        return VerifiedPurchase(transaction_id, quantity, requires_consumption=purchase.consumption_state == 0)

    async def consume_purchase(self, receipt: Receipt) -> None:
        retry_delays = list(CONSUME_RETRY_DELAYS_SECONDS)
        while True:
            try:
                response = await self._send_request("POST", f"{self._build_purchase_url(receipt)}:consume")
                response.raise_for_status()
                return
            except (httpx.HTTPError, ValidationError) as error:
                if not retry_delays:
                    raise _build_unavailable_error(error) from error
            await asyncio.sleep(retry_delays.pop(0))

    async def _fetch_purchase(self, receipt: Receipt) -> _ProductPurchase:
        try:
            response = await self._send_request("GET", self._build_purchase_url(receipt))
            if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
                raise InvalidReceiptError(f"token is not a Google Play purchase of {receipt.product_id}")
            return _ProductPurchase.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise _build_unavailable_error(error) from error

    def _build_purchase_url(self, receipt: Receipt) -> str:
        return f"{self._products_url}/{receipt.product_id}/tokens/{quote(receipt.token, safe='')}"

    async def _send_request(self, method: str, url: str) -> httpx.Response:
        if time.time() >= self._access_token_renewal_time:
            await self._renew_access_token()
        headers = {"Authorization": f"Bearer {self._access_token}"}
        return await self._http_client.request(method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)

    async def _renew_access_token(self) -> None:
        issued_at = int(time.time())
        claims = {
            "iss": self._service_account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": OAUTH_AUDIENCE,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self._signing_key)
        response = await self._http_client.post(
            self._service_account.token_uri,
            data={"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        token = _TokenResponse.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        self._access_token_renewal_time = issued_at + token.expires_in - ACCESS_TOKEN_RENEWAL_MARGIN_SECONDS


def _build_unavailable_error(error: Exception) -> UnavailableError:
    # The text of an httpx error holds the URL, and with it the purchase token, so it is omitted.
    cause = f"HTTP {error.response.status_code}" if isinstance(error, httpx.HTTPStatusError) else type(error).__name__
    return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, f"The Google Play request failed with {cause}")
