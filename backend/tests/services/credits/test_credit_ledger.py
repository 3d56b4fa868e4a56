import asyncio
from uuid import uuid4

import pytest

from app.core.errors import ConflictError, ErrorCode
from app.services.credits.credit_ledger import charge_credits, get_credit_balance, refund_credits
from tests.factories.credit_ledger import create_credit_purchase


async def test_charge_reduces_the_balance(session, integrations, user):
    await create_credit_purchase(session, user, amount=5)

    await charge_credits(session, integrations, user.id, uuid4(), amount=2)

    assert await get_credit_balance(session, user.id) == 3


async def test_charge_above_the_balance_is_refused(session, integrations, user):
    await create_credit_purchase(session, user, amount=1)

    with pytest.raises(ConflictError) as error:
        await charge_credits(session, integrations, user.id, uuid4(), amount=2)

    assert error.value.code is ErrorCode.INSUFFICIENT_CREDITS


async def test_concurrent_charges_never_overspend(session, session_factory, integrations, user):
    await create_credit_purchase(session, user, amount=5)

    async def charge_two_credits():
        async with session_factory.begin() as charge_session:
            await charge_credits(charge_session, integrations, user.id, uuid4(), amount=2)

    await asyncio.gather(*(charge_two_credits() for _ in range(8)), return_exceptions=True)

    assert await get_credit_balance(session, user.id) == 1


async def test_repeated_refund_counts_once(session, integrations, user):
    gen_job_id = uuid4()
    await create_credit_purchase(session, user, amount=5)
    await charge_credits(session, integrations, user.id, gen_job_id, amount=2)

    await refund_credits(session, integrations, user.id, gen_job_id, amount=2)
    await refund_credits(session, integrations, user.id, gen_job_id, amount=2)

    assert await get_credit_balance(session, user.id) == 5
