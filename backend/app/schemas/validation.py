from collections.abc import Sequence

from pydantic_core import ErrorDetails

from app.core.errors import ErrorCode
from app.schemas.base import ErrorResponse


def build_validation_response(details: Sequence[ErrorDetails]) -> ErrorResponse:
    """Describe the first entry of details by its innermost field name and the violated constraint."""
    field_names = [segment for segment in details[0]["loc"] if isinstance(segment, str)]
    field_name = field_names[-1] if field_names else "payload"
    constraint = details[0]["msg"].removeprefix("Value error, ")
    return ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=f"{field_name}: {constraint}")
