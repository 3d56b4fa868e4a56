"""Keyset pagination in descending (timestamp, id) order."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Integer, Select, SQLColumnExpression, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError

DEFAULT_PAGE_SIZE = 20

SortKey = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]
ColumnTypes = TypeVarTuple("ColumnTypes")
ScalarT = TypeVar("ScalarT")

_cursor_adapter: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


def encode_keyset_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(_cursor_adapter.dump_json((timestamp, row_id))).decode()


def decode_keyset_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = _cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        return timestamp.astimezone(UTC), row_id
    except (ValueError, OverflowError) as error:
        raise UnprocessableError(
            ErrorCode.INVALID_CURSOR, "cursor must be the nextCursor of a previous page"
        ) from error


def build_literal_limit(row_count: int) -> ColumnElement[int]:
    """With a bind parameter as its LIMIT, PostgreSQL plans a prepared statement again on every execution."""
    return literal_column(str(row_count), Integer)


async def fetch_row_page(
    session: AsyncSession,
    statement: Select[*ColumnTypes],
    sort_key: SortKey,
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[tuple[*ColumnTypes]], str | None]:
    """Return the rows of statement that follow cursor, and the cursor of the next page."""
    timestamp_column, id_column = sort_key
    if cursor:
        statement = statement.where(tuple_(timestamp_column, id_column) < decode_keyset_cursor(cursor))
    result = await session.execute(
        statement.add_columns(timestamp_column, id_column)
        .order_by(timestamp_column.desc(), id_column.desc())
        .limit(build_literal_limit(page_size + 1))
    )
    rows = result.all()
    next_cursor = encode_keyset_cursor(*rows[page_size - 1][-2:]) if len(rows) > page_size else None
    return [row[:-2] for row in rows[:page_size]], next_cursor


async def fetch_scalar_page(
    session: AsyncSession,
    statement: Select[ScalarT],
    sort_key: SortKey,
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[ScalarT], str | None]:
    """Equivalent to fetch_row_page for a statement that selects one entity."""
    rows, next_cursor = await fetch_row_page(session, statement, sort_key, cursor, page_size)
    return [scalar for (scalar,) in rows], next_cursor
