from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import array


def is_in_any_array(
    row_id: SQLColumnExpression[UUID], array_column: SQLColumnExpression[list[UUID]], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """True if array_column contains row_id in a row that satisfies conditions."""
    # For EXISTS, PostgreSQL expects an early match and scans the table instead of the GIN index of array_column.
    return select(func.count()).where(array_column.contains(array([row_id])), *conditions).scalar_subquery() > 0
