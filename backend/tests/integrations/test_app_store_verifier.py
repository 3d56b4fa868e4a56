from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from app.core.config import AppStoreSettings
from app.integrations.receipt_verifier import InvalidReceiptError, VerifiedPurchase
from app.integrations.store_receipt_verifier import StoreReceiptVerifier
from app.schemas.billing import Receipt
from tests.factories.certificate_chains import VALIDITY_END, VALIDITY_START, build_intermediate, build_leaf, build_root

USER_ID = uuid4()
ROOT = build_root()
INTERMEDIATE = build_intermediate(ROOT)
LEAF = build_leaf(INTERMEDIATE)
FOREIGN_LEAF = build_leaf(build_intermediate(build_root()))
ONE_DAY = timedelta(days=1)
SIGNATURE_ERROR_MESSAGE = "not a transaction signed by the App Store"


def build_transaction(signed_date=VALIDITY_START + ONE_DAY, **overrides):
    return {
        "transactionId": "2000000123",
        "bundleId": "com.example.penlight",
        "productId": "credits_20",
        "environment": "Production",
        "type": "Consumable",
        "quantity": 1,
        "signedDate": int(signed_date.timestamp() * 1000),
        "appAccountToken": str(USER_ID),
    } | overrides


@pytest.fixture
def verify_token(tmp_path):
    root_certificate_path = tmp_path / "root.cer"
    root_certificate_path.write_bytes(ROOT.chain[0].public_bytes(Encoding.DER))
    settings = AppStoreSettings(bundle_id="com.example.penlight", root_certificate_path=root_certificate_path)
    verifier = StoreReceiptVerifier(http_client=None, app_store=settings, google_play=None)

    def verify_token(token):
        return verifier.verify_receipt(Receipt(store="app_store", product_id="credits_20", token=token), USER_ID)

    return verify_token


async def test_signed_transaction_yields_its_id_and_quantity(verify_token):
    purchase = await verify_token(LEAF.sign_payload(build_transaction(quantity=2)))

    assert purchase == VerifiedPurchase("2000000123", quantity=2, requires_consumption=False)


async def test_app_account_token_matches_in_uppercase(verify_token):
    purchase = await verify_token(LEAF.sign_payload(build_transaction(appAccountToken=str(USER_ID).upper())))

    assert purchase.transaction_id == "2000000123"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("bundleId", "com.example.other"),
        ("productId", "credits_150"),
        ("environment", "Sandbox"),
        ("type", "Non-Consumable"),
        ("appAccountToken", "00000000-0000-4000-8000-000000000000"),
        ("appAccountToken", None),
        ("revocationDate", 1_600_000_000_000),
    ],
)
async def test_unexpected_field_value_is_rejected(verify_token, field_name, value):
    token = LEAF.sign_payload(build_transaction(**{field_name: value}))

    with pytest.raises(InvalidReceiptError, match=field_name):
        await verify_token(token)


@pytest.mark.parametrize(
    "signer",
    [
        pytest.param(FOREIGN_LEAF, id="other root"),
        pytest.param(replace(FOREIGN_LEAF, chain=[FOREIGN_LEAF.chain[0], *INTERMEDIATE.chain]), id="other issuer"),
        pytest.param(replace(FOREIGN_LEAF, chain=LEAF.chain), id="other signing key"),
        pytest.param(replace(LEAF, chain=LEAF.chain[:2]), id="two certificates"),
        pytest.param(build_leaf(INTERMEDIATE, marker_oid=None), id="leaf without extension"),
        pytest.param(build_leaf(build_intermediate(ROOT, marker_oid=None)), id="intermediate without extension"),
        pytest.param(build_leaf(build_intermediate(ROOT, is_ca=False)), id="intermediate without CA flag"),
    ],
)
async def test_untrusted_signer_is_rejected(verify_token, signer):
    with pytest.raises(InvalidReceiptError, match=SIGNATURE_ERROR_MESSAGE):
        await verify_token(signer.sign_payload(build_transaction()))


@pytest.mark.parametrize("signed_date", [VALIDITY_START - ONE_DAY, VALIDITY_END + ONE_DAY])
async def test_signed_date_outside_certificate_validity_is_rejected(verify_token, signed_date):
    with pytest.raises(InvalidReceiptError, match=SIGNATURE_ERROR_MESSAGE):
        await verify_token(LEAF.sign_payload(build_transaction(signed_date)))


async def test_unsigned_token_with_trusted_chain_is_rejected(verify_token):
    x5c = jwt.get_unverified_header(LEAF.sign_payload({}))["x5c"]
    token = jwt.encode(build_transaction(), key=None, algorithm="none", headers={"x5c": x5c})

    with pytest.raises(InvalidReceiptError, match=SIGNATURE_ERROR_MESSAGE):
        await verify_token(token)


async def test_malformed_token_is_rejected(verify_token):
    with pytest.raises(InvalidReceiptError, match=SIGNATURE_ERROR_MESSAGE):
        await verify_token("not-a-jws")
