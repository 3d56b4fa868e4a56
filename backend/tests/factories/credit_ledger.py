from uuid import uuid4

from app.models.credit_ledger import CreditEntry, CreditEntryKind
from tests.factories.rows import insert_row


async def create_credit_purchase(session, user, amount):
    entry = CreditEntry(user_id=user.id, kind=CreditEntryKind.PURCHASE, amount=amount, source_id=uuid4().hex)
    return await insert_row(session, entry)
