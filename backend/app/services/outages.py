"""Classifies failures of PostgreSQL and Redis, which every transport reports as retryable."""

import asyncpg
import redis.exceptions
import sqlalchemy.exc

from app.core.errors import ErrorCode
from app.schemas.base import ErrorResponse

OUTAGE_ERROR_TYPES: tuple[type[Exception], ...] = (
    # asyncpg raises it unwrapped for a refused connection, an unreachable host or a failed DNS lookup.
    OSError,
    asyncpg.CannotConnectNowError,
    asyncpg.TooManyConnectionsError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    sqlalchemy.exc.InterfaceError,
    # asyncpg raises it on a connection that has received the shutdown notice of PostgreSQL but is not closed yet.
    sqlalchemy.exc.InternalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)

OUTAGE_RESPONSE = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="A backing service is unavailable")
