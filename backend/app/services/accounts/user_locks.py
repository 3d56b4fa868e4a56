from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.users import User


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Hold the row lock of user_id until the transaction ends. Inserts that reference the user are not blocked."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
