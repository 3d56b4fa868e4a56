from uuid import UUID

from sqlalchemy import ColumnElement, and_

from app.models.posts import Comment
from app.services.visibility import UserIdExpression, is_user_visible


def is_comment_visible(viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    return and_(Comment.hidden_at.is_(None), is_user_visible(Comment.user_id, viewer_id))
