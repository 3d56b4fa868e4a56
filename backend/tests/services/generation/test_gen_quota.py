import asyncio
from datetime import datetime, timedelta

import pytest

from app.models.gen_jobs import GenAllowance, GenJobKind
from tests.factories.credit_ledger import create_credit_purchase
from tests.factories.rows import insert_row
from tests.gen_job_requests import get_quota, get_remaining_count, post_gen_job, run_on_worker, submit_gen_job


@pytest.fixture(autouse=True)
def set_time_to_next_noon(integrations):
    """Keeps a test that runs at midnight UTC within one allowance."""
    integrations.clock.set_time(integrations.clock.get_time().replace(hour=12) + timedelta(days=1))


@pytest.fixture
def set_quota(session, integrations, user):
    async def set_quota(remaining_count, credit_balance=0, kind=GenJobKind.IMAGE):
        resets_at = integrations.clock.get_time() + timedelta(hours=1)
        await insert_row(
            session, GenAllowance(user_id=user.id, kind=kind, remaining_count=remaining_count, resets_at=resets_at)
        )
        await create_credit_purchase(session, user, credit_balance)

    return set_quota


async def get_credit_balance(client):
    return (await get_quota(client))["creditBalance"]


async def test_new_account_has_20_images_and_3_videos(client):
    assert (await get_remaining_count(client, "image"), await get_remaining_count(client, "video")) == (20, 3)


async def test_allowance_is_counted_per_result_and_kind(client):
    await submit_gen_job(client, resultCount=4)

    assert (await get_remaining_count(client, "image"), await get_remaining_count(client, "video")) == (16, 3)


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_resets_at"),
    [
        ("Asia/Tokyo", "2030-01-10T14:00Z", "2030-01-10T15:00:00Z"),
        ("America/New_York", "2030-01-10T02:30Z", "2030-01-10T05:00:00Z"),
        ("America/New_York", "2030-07-10T04:30Z", "2030-07-11T04:00:00Z"),
    ],
)
async def test_reset_time_is_local_midnight(client, integrations, time_zone, now, expected_resets_at):
    await client.patch("/me", json={"timeZone": time_zone})
    integrations.clock.set_time(datetime.fromisoformat(now))

    assert (await get_quota(client))["image"]["resetsAt"] == expected_resets_at


async def test_allowance_is_full_after_reset(client, integrations, set_quota):
    await set_quota(remaining_count=0)

    integrations.clock.advance_time(timedelta(hours=1))

    assert await get_remaining_count(client) == 20


async def test_first_day_of_daylight_saving_time_has_its_own_reset(client, integrations):
    await client.patch("/me", json={"timeZone": "America/New_York"})
    integrations.clock.set_time(datetime.fromisoformat("2030-03-09T17:00Z"))
    await submit_gen_job(client)

    integrations.clock.advance_time(timedelta(days=1))

    assert (await get_quota(client))["image"]["resetsAt"] == "2030-03-11T04:00:00Z"


async def test_moving_to_later_date_grants_no_allowance(client):
    await submit_gen_job(client, resultCount=4)

    await client.patch("/me", json={"timeZone": "Pacific/Kiritimati"})

    assert await get_remaining_count(client) == 16


async def test_changing_time_zone_after_reset_cannot_shorten_next_day(client, integrations):
    integrations.clock.set_time(datetime.fromisoformat("2030-01-10T23:30Z"))
    await submit_gen_job(client)
    integrations.clock.advance_time(timedelta(hours=1))

    # The local time there is 23:30.
    await client.patch("/me", json={"timeZone": "Atlantic/Azores"})

    assert (await get_quota(client))["image"]["resetsAt"] == "2030-01-12T01:00:00Z"


async def test_deleting_job_grants_no_allowance(client, session_factory, integrations):
    job_id = await submit_gen_job(client)
    await run_on_worker(session_factory, integrations, job_id)

    (await client.delete(f"/gen/{job_id}")).raise_for_status()

    assert await get_remaining_count(client) == 19


async def test_allowance_is_spent_before_credits(client, set_quota):
    await set_quota(remaining_count=3, credit_balance=10)

    await submit_gen_job(client, resultCount=4, confirmedCreditCost=4)

    assert (await get_remaining_count(client), await get_credit_balance(client)) == (0, 9)


async def test_video_costs_five_credits(client, set_quota):
    await set_quota(remaining_count=0, credit_balance=12, kind=GenJobKind.VIDEO)

    await submit_gen_job(client, kind="video", confirmedCreditCost=5)

    assert await get_credit_balance(client) == 7


@pytest.mark.parametrize("confirmed_credit_cost", [0, 1])
async def test_unconfirmed_cost_is_not_charged(client, set_quota, confirmed_credit_cost):
    await set_quota(remaining_count=0, credit_balance=10)

    response = await post_gen_job(client, resultCount=2, confirmedCreditCost=confirmed_credit_cost)

    assert (response.status_code, response.json()["code"]) == (409, "credit_confirmation_required")
    assert await get_credit_balance(client) == 10


async def test_insufficient_credits_leave_allowance_unspent(client, set_quota):
    await set_quota(remaining_count=1, credit_balance=2)

    response = await post_gen_job(client, resultCount=4, confirmedCreditCost=3)

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_credits")
    assert await get_remaining_count(client) == 1


@pytest.mark.parametrize(("remaining_count", "credit_balance"), [(2, 0), (0, 2), (1, 1)])
async def test_simultaneous_requests_never_overspend(client, set_quota, remaining_count, credit_balance):
    await set_quota(remaining_count, credit_balance)

    responses = await asyncio.gather(*(post_gen_job(client, confirmedCreditCost=1) for _ in range(10)))

    assert sum(response.is_success for response in responses) == 2
    assert (await get_remaining_count(client), await get_credit_balance(client)) == (0, 0)


async def test_simultaneous_cancellations_refund_once(client, set_quota):
    await set_quota(remaining_count=1, credit_balance=10)
    job_id = await submit_gen_job(client, resultCount=4, confirmedCreditCost=3)

    await asyncio.gather(*(client.post(f"/gen/{job_id}/cancel") for _ in range(5)))

    assert (await get_remaining_count(client), await get_credit_balance(client)) == (1, 10)


async def test_missing_result_refunds_credits_before_allowance(client, session_factory, integrations, set_quota):
    await set_quota(remaining_count=2, credit_balance=2)
    job_id = await submit_gen_job(client, resultCount=4, confirmedCreditCost=2)
    integrations.image_model.scripted_outputs = [b"not an image"]

    await run_on_worker(session_factory, integrations, job_id)

    assert (await get_remaining_count(client), await get_credit_balance(client)) == (0, 1)


async def test_refund_after_reset_does_not_increase_new_allowance(client, integrations):
    job_id = await submit_gen_job(client, resultCount=4)
    integrations.clock.advance_time(timedelta(days=1))
    await submit_gen_job(client)

    await client.post(f"/gen/{job_id}/cancel")

    assert await get_remaining_count(client) == 19
