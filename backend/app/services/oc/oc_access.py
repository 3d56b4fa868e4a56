from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.ocs import Oc, OcVisibility
from app.models.users import User
from app.services.visibility import is_user_visible


async def get_owned_oc(session: AsyncSession, user: User, oc_id: UUID) -> Oc:
    return await _get_oc(session, select(Oc).where(Oc.owner_id == user.id), oc_id)


async def lock_owned_oc(session: AsyncSession, user: User, oc_id: UUID) -> Oc:
    """Reload the OC and hold its row lock until the transaction ends. Inserts that reference it are not blocked."""
    statement = select(Oc).where(Oc.owner_id == user.id).with_for_update(key_share=True)
    return await _get_oc(session, statement.execution_options(populate_existing=True), oc_id)


async def get_visible_oc(session: AsyncSession, viewer: User, oc_id: UUID) -> Oc:
    """Return an OC that viewer owns, or a public one that is not hidden and whose owner is visible to viewer."""
    is_public = and_(
        Oc.visibility == OcVisibility.PUBLIC, Oc.hidden_at.is_(None), is_user_visible(Oc.owner_id, viewer.id)
    )
    return await _get_oc(session, select(Oc).where(or_(Oc.owner_id == viewer.id, is_public)), oc_id)


async def _get_oc(session: AsyncSession, statement: Select[Oc], oc_id: UUID) -> Oc:
    oc = await session.scalar(statement.where(Oc.id == oc_id))
    if oc is None:
        raise NotFoundError("Oc", oc_id)
    return oc
