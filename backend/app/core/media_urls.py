import hashlib
import hmac
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

_SECONDS_PER_DAY = 86_400


class MediaVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


class MediaUrlSigner:
    def __init__(self, secret: str) -> None:
        self._key = hmac.digest(secret.encode(), b"media-url", "sha256")

    def build_url(self, media_id: UUID, variant: MediaVariant, now: datetime, *, is_evidence: bool) -> str:
        """Return a URL relative to the API root that is constant for a UTC day and valid for 24 to 48 hours."""
        expires = (int(now.timestamp()) // _SECONDS_PER_DAY + 2) * _SECONDS_PER_DAY
        signature = self._compute_signature(media_id, variant, expires, is_evidence)
        url = f"/media/{media_id}/{variant}?expires={expires}&signature={signature}"
        return f"{url}&evidence=true" if is_evidence else url

    def is_signature_valid(
        self, media_id: UUID, variant: MediaVariant, expires: int, signature: str, now: datetime, *, is_evidence: bool
    ) -> bool:
        expected_signature = self._compute_signature(media_id, variant, expires, is_evidence)
        return now.timestamp() < expires and hmac.compare_digest(signature.encode(), expected_signature.encode())

    def _compute_signature(self, media_id: UUID, variant: MediaVariant, expires: int, is_evidence: bool) -> str:
        message = f"{media_id}:{variant}:{expires}:{is_evidence}".encode()
        # Keyed BLAKE2 is a MAC, and is faster than HMAC; a feed page holds about 80 signatures.
        return hashlib.blake2s(message, key=self._key, digest_size=16).hexdigest()
