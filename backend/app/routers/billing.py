from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.billing import CreditAccountResponse, CreditEntryPage, CreditPurchaseResponse, Receipt
from app.services.credits import billing

router = APIRouter(prefix="/credits", tags=["billing"])


@router.get("")
async def get_credit_account(user: AuthenticatedUser, session: DatabaseSession) -> CreditAccountResponse:
    return await billing.get_credit_account(session, user)


@router.get("/entries")
async def list_credit_entries(
    user: AuthenticatedUser, session: DatabaseSession, cursor: Cursor = None
) -> CreditEntryPage:
    return await billing.list_credit_entries(session, user, cursor)


@router.post("/purchases", responses=build_error_responses(409))
async def redeem_receipt(
    receipt: Receipt, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> CreditPurchaseResponse:
    return await billing.redeem_receipt(session, integrations, user, receipt)
