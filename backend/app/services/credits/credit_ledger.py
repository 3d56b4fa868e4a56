"""The append-only credit ledger. Each source has at most one entry of each kind. The caller commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode
from app.integrations.container import Integrations
from app.models.credit_ledger import CreditEntry, CreditEntryKind
from app.services.accounts.user_locks import lock_user


async def get_credit_balance(session: AsyncSession, user_id: UUID) -> int:
    return await session.scalar(select(func.sum(CreditEntry.amount)).where(CreditEntry.user_id == user_id)) or 0


async def charge_credits(
    session: AsyncSession, integrations: Integrations, user_id: UUID, gen_job_id: UUID, amount: int
) -> None:
    """Subtract amount for gen_job_id. Raises insufficient_credits if amount exceeds the balance."""
    if amount == 0:
        return
    # The row lock serializes concurrent charges, so balance cannot be stale.
    await lock_user(session, user_id)
    balance = await get_credit_balance(session, user_id)
    if amount > balance:
        raise ConflictError(ErrorCode.INSUFFICIENT_CREDITS, f"amount {amount} exceeds the credit balance {balance}")
    await _append_entry(session, integrations, user_id, CreditEntryKind.CHARGE, str(gen_job_id), -amount)


async def refund_credits(
    session: AsyncSession, integrations: Integrations, user_id: UUID, gen_job_id: UUID, amount: int
) -> None:
    """Return amount for gen_job_id. A second refund for the same job has no effect."""
    if amount > 0:
        await _append_entry(session, integrations, user_id, CreditEntryKind.REFUND, str(gen_job_id), amount)


async def grant_credits(
    session: AsyncSession, integrations: Integrations, user_id: UUID, transaction_key: str, amount: int
) -> bool:
    """Add amount for a store transaction. Returns False if transaction_key has already credited any account."""
    return await _append_entry(session, integrations, user_id, CreditEntryKind.PURCHASE, transaction_key, amount)


async def _append_entry(
    session: AsyncSession, integrations: Integrations, user_id: UUID, kind: CreditEntryKind, source_id: str, amount: int
) -> bool:
    now = integrations.clock.get_time()
    inserted_id = await session.scalar(
        insert(CreditEntry)
        .values(user_id=user_id, kind=kind, source_id=source_id, amount=amount, created_at=now)
        .on_conflict_do_nothing(index_elements=[CreditEntry.kind, CreditEntry.source_id])
        .returning(CreditEntry.id)
    )
    return inserted_id is not None
