from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

VALIDITY_START = datetime(2020, 1, 1, tzinfo=UTC)
VALIDITY_END = datetime(2022, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class CertifiedKey:
    private_key: ec.EllipticCurvePrivateKey
    # The certificate of private_key, followed by those of its issuers.
    chain: list[x509.Certificate]

    def sign_payload(self, payload):
        x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in self.chain]
        return jwt.encode(payload, jwt.Key.load(self.private_key, "ES256"), headers={"x5c": x5c})


def build_root():
    return _build_certified_key("Root", issuer=None, is_ca=True, marker_oid=None)


def build_intermediate(issuer, is_ca=True, marker_oid="1.2.840.113635.100.6.2.1"):
    return _build_certified_key("Intermediate", issuer, is_ca, marker_oid)


def build_leaf(issuer, marker_oid="1.2.840.113635.100.6.11.1"):
    return _build_certified_key("Leaf", issuer, is_ca=False, marker_oid=marker_oid)


def _build_certified_key(common_name, issuer, is_ca, marker_oid):
    private_key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.chain[0].subject if issuer else subject,
        subject_name=subject,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALIDITY_START,
        not_valid_after=VALIDITY_END,
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(issuer.private_key if issuer else private_key, SHA256())
    return CertifiedKey(private_key, [certificate, *(issuer.chain if issuer else [])])
