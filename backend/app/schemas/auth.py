import unicodedata
from typing import Annotated, Literal

from pydantic import BeforeValidator, EmailStr, StringConstraints

from app.schemas.base import ApiModel
from app.schemas.me import MeResponse


def _normalize_typed_text(value: object) -> object:
    """Trim and lowercase value; NFKC converts the full-width characters of a Japanese keyboard."""
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(_normalize_typed_text)]
Language = Literal["en", "ja"]


class SignInCodeRequest(ApiModel):
    email: Email
    language: Language = "en"


class SignInVerificationRequest(ApiModel):
    email: Email
    code: Annotated[
        str, StringConstraints(min_length=6, max_length=6, pattern=r"^[0-9]+$"), BeforeValidator(_normalize_typed_text)
    ]


class AccessTokenResponse(ApiModel):
    access_token: str


class SignInResponse(AccessTokenResponse):
    user: MeResponse
