from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.errors import ErrorCode

# PostgreSQL cannot store U+0000 in text or jsonb.
_NO_NUL_PATTERN = r"^[^\x00]*$"

# Add the length limits with Field(min_length=..., max_length=...); they count code points, after trimming.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=_NO_NUL_PATTERN)]
UntrimmedText = Annotated[str, StringConstraints(pattern=_NO_NUL_PATTERN)]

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
