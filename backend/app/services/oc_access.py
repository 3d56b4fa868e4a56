from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.ocs import Oc
from app.models.users import User


async def get_owned_oc(session: AsyncSession, user: User, oc_id: UUID) -> Oc:
    oc = await session.scalar(select(Oc).where(Oc.id == oc_id, Oc.owner_id == user.id))
    if oc is None:
        raise NotFoundError("Oc", oc_id)
    return oc
