"""The SQL conditions that decide whose content a user sees. Every query over other users' content applies them."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, bindparam, or_, select
from sqlalchemy.orm import aliased

from app.models.blocks import Block
from app.models.users import User

UserIdExpression = SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]

# The viewer of a statement that is built once, at import. Bind it with params(viewer_id=...).
VIEWER_ID = bindparam("viewer_id", type_=Uuid())

# The aliases prevent correlation with an enclosing query over the same tables.
_block = aliased(Block)
_user = aliased(User)
_inactive_user_ids = select(_user.id).where(
    or_(_user.suspended_at.is_not(None), _user.deletion_requested_at.is_not(None))
)


def is_user_active(user_id: UserIdExpression) -> ColumnElement[bool]:
    """True unless user_id is suspended or scheduled for deletion. The caller handles a NULL user_id."""
    return user_id.not_in(_inactive_user_ids)


def is_user_visible(user_id: UserIdExpression, viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    """True if user_id is active, and neither it nor viewer_id blocks the other. The caller handles a NULL user_id."""
    return and_(
        is_user_active(user_id),
        user_id.not_in(select(_block.blocked_id).where(_block.user_id == viewer_id)),
        user_id.not_in(select(_block.user_id).where(_block.blocked_id == viewer_id)),
    )
