"""Errors that services raise and that transports report to the client as {code, message}."""

from enum import StrEnum, auto
from typing import ClassVar


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    INVALID_CURSOR = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    REQUEST_IN_PROGRESS = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_SIGN_IN_CODE = auto()
    HANDLE_TAKEN = auto()
    ACCOUNT_SUSPENDED = auto()
    DELETION_PENDING = auto()

    MEDIA_TOO_LARGE = auto()
    MEDIA_RESOLUTION_TOO_HIGH = auto()
    MEDIA_UNSUPPORTED = auto()
    MEDIA_CORRUPT = auto()

    AI_REFUSED = auto()
    SELF_HARM_SUPPORT = auto()
    CONTENT_BLOCKED = auto()
    MODEL_UNAVAILABLE = auto()

    MEMORY_LIMIT = auto()
    MESSAGE_NOT_LATEST = auto()

    ACTIVE_JOB_LIMIT = auto()
    JOB_STATUS_CONFLICT = auto()
    CREDIT_CONFIRMATION_REQUIRED = auto()
    INSUFFICIENT_CREDITS = auto()
    RECEIPT_INVALID = auto()
    PURCHASE_PENDING = auto()
    STORE_NOT_CONFIGURED = auto()

    VERSION_CONFLICT = auto()
    CONTINUATION_PENDING = auto()

    ROOM_FULL = auto()
    ROOM_ACCESS_DENIED = auto()
    INVALID_INVITE_CODE = auto()
    PERSONAS_NOT_ALLOWED = auto()

    HIDDEN_BY_MODERATOR = auto()


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthenticatedError(ApiError):
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422

    def __reduce__(self) -> tuple[type[ApiError], tuple[ErrorCode, str]]:
        """Supports pickling, by which a child process passes the error to its parent."""
        return UnprocessableError, (self.code, self.message)


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)


class UnavailableError(ApiError):
    """A dependency failed; the client may retry the request."""

    status_code = 503
