from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from app.core.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(days=30)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessTokenClaims:
    user_id: UUID
    role: str
    token_version: int
    expires_at: datetime


class AccessTokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, _ALGORITHM)

    def encode_token(self, claims: AccessTokenClaims) -> str:
        payload = {
            "sub": str(claims.user_id),
            "role": claims.role,
            "ver": claims.token_version,
            "exp": claims.expires_at,
        }
        return jwt.encode(payload, self._key, _ALGORITHM)

    def decode_token(self, access_token: str) -> AccessTokenClaims:
        try:
            payload = jwt.decode(access_token, self._key, [_ALGORITHM], {"require": ["sub", "role", "ver", "exp"]})
        except jwt.InvalidTokenError as error:
            raise UnauthenticatedError("The bearer token is invalid or expired") from error
        return AccessTokenClaims(
            user_id=UUID(payload["sub"]),
            role=payload["role"],
            token_version=payload["ver"],
            expires_at=datetime.fromtimestamp(payload["exp"], UTC),
        )
