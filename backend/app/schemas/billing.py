from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.credit_ledger import CreditEntryKind
from app.schemas.base import ApiModel, Page, TrimmedText


class BillingStore(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class CreditProductId(StrEnum):
    """The ids of the consumable products, which are the same in both stores."""

    CREDITS_20 = auto()
    CREDITS_60 = auto()
    CREDITS_150 = auto()


class CreditProduct(ApiModel):
    """The price is absent because the store sets and localizes it."""

    id: CreditProductId
    credit_count: int


class CreditAccountResponse(ApiModel):
    balance: int
    products: list[CreditProduct]


class CreditEntryResponse(ApiModel):
    id: UUID
    kind: CreditEntryKind
    amount: int
    created_at: datetime


class CreditEntryPage(Page[CreditEntryResponse]):
    pass


class Receipt(ApiModel):
    """token is the StoreKit 2 signed transaction (JWS) or the Google Play purchase token."""

    store: BillingStore
    product_id: CreditProductId
    token: Annotated[TrimmedText, Field(min_length=1, max_length=20_000)]


class CreditPurchaseResponse(ApiModel):
    """grantedCreditCount is 0 if an earlier request redeemed the receipt."""

    granted_credit_count: int
    balance: int
