import json
from urllib.parse import parse_qs
from uuid import uuid4

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from app.core.config import GooglePlaySettings
from app.core.errors import ConflictError, ErrorCode, UnavailableError
from app.integrations.receipt_verifier import InvalidReceiptError
from app.integrations.store_receipt_verifier import StoreReceiptVerifier
from app.schemas.billing import Receipt

USER_ID = uuid4()
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN_URI = "https://oauth2.googleapis.com/token"
RECEIPT = Receipt(store="google_play", product_id="credits_20", token="purchase/token")
PURCHASE_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/com.example.penlight"
    "/purchases/products/credits_20/tokens/purchase%2Ftoken"
)


class ScriptedGoogleTransport(httpx.AsyncBaseTransport):
    def __init__(self):
        self.token_requests = []
        self.api_requests = []
        self.token_lifetime_seconds = 3600
        self.purchase = {"purchaseState": 0, "consumptionState": 0, "obfuscatedExternalAccountId": str(USER_ID)}
        # The status codes of the next API responses; 200 once the list is empty.
        self.status_codes = []

    async def handle_async_request(self, request):
        if request.url == TOKEN_URI:
            self.token_requests.append(request)
            return httpx.Response(200, json={"access_token": "access-1", "expires_in": self.token_lifetime_seconds})
        self.api_requests.append(request)
        return httpx.Response(self.status_codes.pop(0) if self.status_codes else 200, json=self.purchase)


@pytest.fixture
def transport():
    return ScriptedGoogleTransport()


@pytest.fixture
def verifier(transport, tmp_path):
    private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    service_account = {"client_email": "server@example.com", "private_key": private_key, "token_uri": TOKEN_URI}
    service_account_path = tmp_path / "service-account.json"
    service_account_path.write_text(json.dumps(service_account))
    settings = GooglePlaySettings(package_name="com.example.penlight", service_account_path=service_account_path)
    return StoreReceiptVerifier(httpx.AsyncClient(transport=transport), app_store=None, google_play=settings)


async def test_purchase_is_requested_by_encoded_token_with_access_token(verifier, transport):
    await verifier.verify_receipt(RECEIPT, USER_ID)

    (request,) = transport.api_requests
    assert (str(request.url), request.headers["Authorization"]) == (PURCHASE_URL, "Bearer access-1")


async def test_assertion_is_signed_by_the_service_account(verifier, transport):
    await verifier.verify_receipt(RECEIPT, USER_ID)

    form = parse_qs(transport.token_requests[0].content.decode())
    claims = jwt.decode(form["assertion"][0], jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"), audience=TOKEN_URI)
    assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
    assert claims["iss"] == "server@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("token_lifetime_seconds", "expected_request_count"), [(3600, 1), (0, 2)])
async def test_access_token_is_cached_for_its_lifetime(
    verifier, transport, token_lifetime_seconds, expected_request_count
):
    transport.token_lifetime_seconds = token_lifetime_seconds

    await verifier.verify_receipt(RECEIPT, USER_ID)
    await verifier.verify_receipt(RECEIPT, USER_ID)

    assert len(transport.token_requests) == expected_request_count


@pytest.mark.parametrize(
    ("fields", "expected_quantity"), [({}, 1), ({"quantity": 3}, 3), ({"quantity": 3, "refundableQuantity": 2}, 2)]
)
async def test_quantity_counts_the_unrefunded_units(verifier, transport, fields, expected_quantity):
    transport.purchase |= fields

    purchase = await verifier.verify_receipt(RECEIPT, USER_ID)

    assert purchase.quantity == expected_quantity


@pytest.mark.parametrize(("consumption_state", "expected"), [(0, True), (1, False)])
async def test_only_unconsumed_purchase_requires_consumption(verifier, transport, consumption_state, expected):
    transport.purchase["consumptionState"] = consumption_state

    purchase = await verifier.verify_receipt(RECEIPT, USER_ID)

    assert purchase.requires_consumption is expected


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"purchaseState": 1}, id="canceled"),
        pytest.param({"refundableQuantity": 0}, id="refunded"),
        pytest.param({"obfuscatedExternalAccountId": str(uuid4())}, id="other account"),
        pytest.param({"obfuscatedExternalAccountId": None}, id="no account"),
    ],
)
async def test_ineligible_purchase_is_rejected(verifier, transport, fields):
    transport.purchase |= fields

    with pytest.raises(InvalidReceiptError):
        await verifier.verify_receipt(RECEIPT, USER_ID)


async def test_unpaid_purchase_is_pending(verifier, transport):
    transport.purchase["purchaseState"] = 2

    with pytest.raises(ConflictError) as error:
        await verifier.verify_receipt(RECEIPT, USER_ID)

    assert error.value.code is ErrorCode.PURCHASE_PENDING


async def test_unknown_token_is_rejected(verifier, transport):
    transport.status_codes = [400]

    with pytest.raises(InvalidReceiptError):
        await verifier.verify_receipt(RECEIPT, USER_ID)


@pytest.mark.parametrize("status_code", [401, 429, 500])
async def test_api_failure_is_retryable(verifier, transport, status_code):
    transport.status_codes = [status_code]

    with pytest.raises(UnavailableError, match=f"HTTP {status_code}"):
        await verifier.verify_receipt(RECEIPT, USER_ID)


async def test_consumption_is_retried_until_it_succeeds(verifier, transport):
    transport.status_codes = [503]

    await verifier.consume_purchase(RECEIPT)

    requests = [(request.method, str(request.url)) for request in transport.api_requests]
    assert requests == [("POST", f"{PURCHASE_URL}:consume")] * 2


async def test_consumption_fails_after_three_attempts(verifier, transport):
    transport.status_codes = [503] * 3

    with pytest.raises(UnavailableError):
        await verifier.consume_purchase(RECEIPT)
