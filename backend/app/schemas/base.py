import unicodedata
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.errors import ErrorCode

# PostgreSQL cannot store U+0000 in text or jsonb.
_NO_NUL_PATTERN = r"^[^\x00]*$"
# The Hangul fillers and the empty Braille pattern render as blanks, although their categories are visible ones.
_BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"
# Control and format characters, combining marks and spaces.
_INVISIBLE_CATEGORIES = ("Cc", "Cf", "Mn", "Zs")


def _require_visible_character(text: str) -> str:
    if all(
        character in _BLANK_CHARACTERS or unicodedata.category(character) in _INVISIBLE_CATEGORIES for character in text
    ):
        raise ValueError("must contain a visible character")
    return text


# Add the length limits with Field(min_length=..., max_length=...); they count code points, after trimming.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=_NO_NUL_PATTERN)]
UntrimmedText = Annotated[str, StringConstraints(pattern=_NO_NUL_PATTERN)]

# Follows the length limits of a name.
RequireVisibleCharacter = AfterValidator(_require_visible_character)
# Keeps the first occurrence of each item of a list.
RemoveDuplicates = AfterValidator(lambda items: list(dict.fromkeys(items)))

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Base class of every request, response and socket payload: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    """Subclass it once per item type, so that the generated TypeScript type has a readable name."""

    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
