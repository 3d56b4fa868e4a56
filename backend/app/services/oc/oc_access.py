from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.ocs import Oc, OcVisibility
from app.models.users import User
from app.services.visibility import VIEWER_ID, is_user_visible

_IS_OWNED = Oc.owner_id == VIEWER_ID
_IS_PUBLIC = and_(Oc.visibility == OcVisibility.PUBLIC, Oc.hidden_at.is_(None), is_user_visible(Oc.owner_id, VIEWER_ID))

_SELECT_OC = select(Oc).where(Oc.id == bindparam("oc_id"))
_SELECT_OWNED_OC = _SELECT_OC.where(_IS_OWNED)
_LOCK_OWNED_OC = _SELECT_OWNED_OC.with_for_update(key_share=True).execution_options(populate_existing=True)
_SELECT_VISIBLE_OC = _SELECT_OC.where(or_(_IS_OWNED, _IS_PUBLIC))


async def get_owned_oc(session: AsyncSession, user: User, oc_id: UUID) -> Oc:
    return await _get_oc(session, _SELECT_OWNED_OC, user, oc_id)


async def lock_owned_oc(session: AsyncSession, user: User, oc_id: UUID) -> Oc:
    """Reload the OC and hold its row lock until the transaction ends. Inserts that reference it are not blocked."""
    return await _get_oc(session, _LOCK_OWNED_OC, user, oc_id)


async def get_visible_oc(session: AsyncSession, viewer: User, oc_id: UUID) -> Oc:
    """Return an OC that viewer owns, or a public one that is not hidden and whose owner is visible to viewer."""
    return await _get_oc(session, _SELECT_VISIBLE_OC, viewer, oc_id)


async def _get_oc(session: AsyncSession, statement: Select[Oc], viewer: User, oc_id: UUID) -> Oc:
    oc = await session.scalar(statement, {"viewer_id": viewer.id, "oc_id": oc_id})
    if oc is None:
        raise NotFoundError("Oc", oc_id)
    return oc
