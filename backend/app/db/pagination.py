"""Keyset pagination in descending (timestamp, id) order."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from functools import cached_property
from typing import Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError

DEFAULT_PAGE_SIZE = 20

SortKey = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]
ColumnTypes = TypeVarTuple("ColumnTypes")
ScalarT = TypeVar("ScalarT")

# The subqueries hide the values from the planner, which then reuses one plan for every page.
CURSOR_KEY = tuple_(
    select(bindparam("cursor_time", type_=DateTime(timezone=True))).scalar_subquery(),
    select(bindparam("cursor_id", type_=Uuid())).scalar_subquery(),
)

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


class PageQuery(Generic[*ColumnTypes]):
    """Building a large statement takes longer than executing it, so a frequent list builds its PageQuery at import."""

    def __init__(self, statement: Select[*ColumnTypes], sort_key: SortKey, page_size: int = DEFAULT_PAGE_SIZE) -> None:
        timestamp_column, id_column = sort_key
        self._sort_key = sort_key
        self._page_size = page_size
        self._first_page_statement = (
            statement.add_columns(timestamp_column, id_column)
            .order_by(timestamp_column.desc(), id_column.desc())
            .limit(build_literal_limit(page_size + 1))
        )

    @cached_property
    def _next_page_statement(self) -> Select[*tuple[Any, ...]]:
        return self._first_page_statement.where(tuple_(*self._sort_key) < CURSOR_KEY)

    async def fetch_page(
        self, session: AsyncSession, cursor: str | None, **parameters: object
    ) -> tuple[list[tuple[*ColumnTypes]], str | None]:
        """Return the rows that follow cursor, and the cursor of the next page. parameters holds bind values."""
        if cursor:
            parameters["cursor_time"], parameters["cursor_id"] = decode_keyset_cursor(cursor)
        result = await session.execute(self._next_page_statement if cursor else self._first_page_statement, parameters)
        rows = result.all()
        page_rows = rows[: self._page_size]
        next_cursor = encode_keyset_cursor(*page_rows[-1][-2:]) if len(rows) > self._page_size else None
        return [row[:-2] for row in page_rows], next_cursor


async def fetch_row_page(
    session: AsyncSession,
    statement: Select[*ColumnTypes],
    sort_key: SortKey,
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[tuple[*ColumnTypes]], str | None]:
    """Equivalent to PageQuery.fetch_page for a statement that is built for one request."""
    return await PageQuery(statement, sort_key, page_size).fetch_page(session, cursor)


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
