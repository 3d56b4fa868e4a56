"""Verifies StoreKit 2 signed transactions offline, against the configured Apple root certificate."""

from base64 import b64decode
from datetime import datetime
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, PositiveInt

from app.core.config import AppStoreSettings
from app.integrations.receipt_verifier import InvalidReceiptError, VerifiedPurchase
from app.schemas.base import ApiModel
from app.schemas.billing import Receipt

# Apple's root also certifies developers' keys. These extensions identify the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERROR_TYPES = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    ValueError,
)


class _JwsHeader(BaseModel):
    # Base64 DER certificates: leaf, intermediate, root.
    x5c: tuple[str, str, str]


class _Transaction(ApiModel):
    transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    type: str
    quantity: PositiveInt
    signed_date: AwareDatetime
    app_account_token: UUID | None = None
    revocation_date: AwareDatetime | None = None


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root = x509.load_der_x509_certificate(settings.root_certificate_path.read_bytes())

    def verify_receipt(self, receipt: Receipt, user_id: UUID) -> VerifiedPurchase:
        try:
            transaction = self._decode_transaction(receipt.token)
        except _VERIFICATION_ERROR_TYPES as error:
            raise InvalidReceiptError("token is not a transaction signed by the App Store") from error

        for field_name, actual, expected in [
            ("bundleId", transaction.bundle_id, self._settings.bundle_id),
            ("environment", transaction.environment, self._settings.environment),
            ("productId", transaction.product_id, receipt.product_id),
            ("type", transaction.type, "Consumable"),
            ("appAccountToken", transaction.app_account_token, user_id),
        ]:
            if actual != expected:
                raise InvalidReceiptError(f"{field_name} of the transaction must be {expected}")
        if transaction.revocation_date:
            raise InvalidReceiptError("revocationDate of the transaction must be absent")
        return VerifiedPurchase(transaction.transaction_id, transaction.quantity)

    def _decode_transaction(self, token: str) -> _Transaction:
        header = _JwsHeader.model_validate(jwt.get_unverified_header(token))
        # The root in x5c[2] is supplied by the sender, so the configured root replaces it.
        leaf, intermediate = (x509.load_der_x509_certificate(b64decode(entry)) for entry in header.x5c[:2])
        signing_key = self._verify_chain(leaf, intermediate)
        transaction = _Transaction.model_validate(jwt.decode(token, signing_key))
        for certificate in (leaf, intermediate, self._root):
            _require_valid_at(certificate, transaction.signed_date)
        return transaction

    def _verify_chain(self, leaf: x509.Certificate, intermediate: x509.Certificate) -> jwt.Key:
        """Return the public key of leaf, bound to the only algorithm that the App Store uses."""
        intermediate.verify_directly_issued_by(self._root)
        intermediate.extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise ValueError("The intermediate certificate must have the CA flag")
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ValueError("The leaf certificate must hold an elliptic curve key")
        return jwt.Key.load(public_key, "ES256")


def _require_valid_at(certificate: x509.Certificate, signed_date: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
        raise ValueError(f"Certificate {certificate.subject.rfc4514_string()} is not valid at {signed_date}")
