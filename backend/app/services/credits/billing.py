"""Credit products, and the redemption of their store receipts."""

import logging

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import UnavailableError
from app.db.pagination import fetch_scalar_page
from app.db.session import release_connection
from app.integrations.container import Integrations
from app.models.credit_ledger import CreditEntry
from app.models.users import User
from app.schemas.billing import (
    CreditAccountResponse,
    CreditEntryPage,
    CreditEntryResponse,
    CreditProduct,
    CreditProductId,
    CreditPurchaseResponse,
    Receipt,
)
from app.services.credits.credit_ledger import get_credit_balance, grant_credits

logger = logging.getLogger(__name__)

CREDIT_COUNTS_BY_PRODUCT_ID = {
    CreditProductId.CREDITS_20: 20,
    CreditProductId.CREDITS_60: 60,
    CreditProductId.CREDITS_150: 150,
}


async def get_credit_account(session: AsyncSession, user: User) -> CreditAccountResponse:
    products = [
        CreditProduct(id=product_id, credit_count=credit_count)
        for product_id, credit_count in CREDIT_COUNTS_BY_PRODUCT_ID.items()
    ]
    return CreditAccountResponse(balance=await get_credit_balance(session, user.id), products=products)


async def list_credit_entries(session: AsyncSession, user: User, cursor: str | None) -> CreditEntryPage:
    statement = select(CreditEntry).where(CreditEntry.user_id == user.id)
    entries, next_cursor = await fetch_scalar_page(session, statement, (CreditEntry.created_at, CreditEntry.id), cursor)
    return CreditEntryPage(items=list(map(CreditEntryResponse.model_validate, entries)), next_cursor=next_cursor)


async def redeem_receipt(
    session: AsyncSession, integrations: Integrations, user: User, receipt: Receipt
) -> CreditPurchaseResponse:
    await release_connection(session)
    purchase = await integrations.receipt_verifier.verify_receipt(receipt, user.id)

    credit_count = CREDIT_COUNTS_BY_PRODUCT_ID[receipt.product_id] * purchase.quantity
    transaction_key = f"{receipt.store}:{purchase.transaction_id}"
    is_granted = await grant_credits(session, integrations, user.id, transaction_key, credit_count)
    balance = await get_credit_balance(session, user.id)
    await session.commit()

    if purchase.requires_consumption:
        try:
            await integrations.receipt_verifier.consume_purchase(receipt)
        except UnavailableError as error:
            # The store keeps returning an unconsumed purchase to the app, which then submits it again.
            logger.warning("Purchase %s remains unconsumed: %s", transaction_key, error.message)
    return CreditPurchaseResponse(granted_credit_count=credit_count if is_granted else 0, balance=balance)
