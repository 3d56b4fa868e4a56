import asyncio
from uuid import uuid4

from sqlalchemy import event

from app.core.errors import ErrorCode, UnavailableError
from app.integrations.receipt_verifier import InvalidReceiptError
from app.schemas.billing import CreditProductId
from app.services.credits.credit_ledger import charge_credits
from tests.factories.credit_ledger import create_credit_purchase

RECEIPT = {"store": "google_play", "productId": "credits_60", "token": "token-1"}
STORE_OUTAGE_ERROR = UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The store is unreachable")


async def get_balance(client):
    return (await client.get("/credits")).json()["balance"]


async def test_account_lists_every_product(client):
    response = await client.get("/credits")

    assert [product["id"] for product in response.json()["products"]] == list(CreditProductId)


async def test_receipt_adds_the_credits_of_its_product(client, session, user):
    await create_credit_purchase(session, user, amount=5)

    response = await client.post("/credits/purchases", json=RECEIPT)

    assert response.json() == {"grantedCreditCount": 60, "balance": 65}


async def test_quantity_multiplies_the_credits(client, integrations):
    integrations.receipt_verifier.quantity = 3

    await client.post("/credits/purchases", json=RECEIPT)

    assert await get_balance(client) == 180


async def test_concurrent_submissions_of_one_receipt_credit_once(client):
    responses = await asyncio.gather(*(client.post("/credits/purchases", json=RECEIPT) for _ in range(4)))

    assert sorted(response.json()["grantedCreditCount"] for response in responses) == [0, 0, 0, 60]
    assert await get_balance(client) == 60


async def test_receipt_resubmitted_after_a_lost_connection_credits_once(app, client):
    def fail_after_ledger_insert(connection, cursor, statement, *_):
        if statement.startswith("INSERT INTO credit_entries"):
            raise ConnectionResetError

    event.listen(app.state.engine.sync_engine, "after_cursor_execute", fail_after_ledger_insert)
    failed_response = await client.post("/credits/purchases", json=RECEIPT)
    event.remove(app.state.engine.sync_engine, "after_cursor_execute", fail_after_ledger_insert)

    response = await client.post("/credits/purchases", json=RECEIPT)

    assert failed_response.status_code == 503
    assert response.json() == {"grantedCreditCount": 60, "balance": 60}


async def test_redeemed_receipt_does_not_credit_a_second_account(client, other_client):
    await client.post("/credits/purchases", json=RECEIPT)

    await other_client.post("/credits/purchases", json=RECEIPT)

    assert await get_balance(other_client) == 0


async def test_invalid_receipt_adds_no_credits(client, integrations):
    integrations.receipt_verifier.verification_error = InvalidReceiptError("token is invalid")

    response = await client.post("/credits/purchases", json=RECEIPT)

    assert (response.status_code, response.json()["code"]) == (422, "receipt_invalid")
    assert await get_balance(client) == 0


async def test_unknown_product_is_rejected(client):
    response = await client.post("/credits/purchases", json=RECEIPT | {"productId": "credits_9000"})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_failed_consumption_keeps_the_credits(client, integrations):
    integrations.receipt_verifier.consumption_error = STORE_OUTAGE_ERROR

    response = await client.post("/credits/purchases", json=RECEIPT)

    assert response.status_code == 200
    assert await get_balance(client) == 60


async def test_resubmitted_receipt_completes_a_failed_consumption(client, integrations):
    integrations.receipt_verifier.consumption_error = STORE_OUTAGE_ERROR
    await client.post("/credits/purchases", json=RECEIPT)
    integrations.receipt_verifier.consumption_error = None

    await client.post("/credits/purchases", json=RECEIPT)

    assert integrations.receipt_verifier.consumed_tokens == ["token-1"]


async def test_history_lists_entries_newest_first(client, session, integrations, user):
    await create_credit_purchase(session, user, amount=20)
    await charge_credits(session, integrations, user.id, uuid4(), amount=5)
    await session.commit()

    response = await client.get("/credits/entries")

    entries = [(entry["kind"], entry["amount"]) for entry in response.json()["items"]]
    assert entries == [("charge", -5), ("purchase", 20)]


async def test_history_omits_entries_of_other_users(client, session, other_user):
    await create_credit_purchase(session, other_user, amount=20)

    response = await client.get("/credits/entries")

    assert response.json()["items"] == []
