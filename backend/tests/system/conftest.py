import asyncio
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import UUID

import pytest
from pydantic import RedisDsn

from app.models.gen_jobs import GenAllowance, GenJobKind
from app.models.users import User
from dev.settings import replace_url_path
from tests.factories.credit_ledger import create_credit_purchase
from tests.factories.rows import insert_row
from tests.gen_job_requests import submit_gen_job
from tests.polling import wait_until
from tests.system.deployment import Deployment
from tests.system.device import build_message_request, open_device, sign_in
from tests.system.polling import TIMEOUT_SECONDS


@pytest.fixture(scope="package")
async def shared_deployment(base_settings, engine, tmp_path_factory, unused_tcp_port_factory):
    """Mark each test module with xdist_group("system"), so that one pytest process runs the only deployment."""
    # With its own Redis database number, the deployment has its own event channel.
    settings = base_settings.model_copy(
        update={"redis_url": RedisDsn(replace_url_path(base_settings.redis_url, "/13"))}
    )
    working_directory = tmp_path_factory.mktemp("deployment")
    async with Deployment(settings, working_directory, unused_tcp_port_factory).run() as deployment:
        yield deployment


@pytest.fixture
async def deployment(shared_deployment, session_factory):
    """Every process is running, on an empty database. The report of a failed test includes the logs."""
    await shared_deployment.start_stopped_processes()
    yield shared_deployment
    shared_deployment.model_server.reset_state()
    print(shared_deployment.read_logs())


@pytest.fixture
async def connect_device(deployment):
    """connect_device(api_url) signs in to a new account; connect_device(api_url, account) reuses account."""
    async with AsyncExitStack() as exit_stack:

        async def connect_device(api_url, account=None):
            return await exit_stack.enter_async_context(open_device(api_url, account or await sign_in(deployment)))

        yield connect_device


@pytest.fixture
async def device(deployment, connect_device):
    return await connect_device(deployment.first_api_url)


@pytest.fixture
async def second_device(deployment, connect_device, device):
    """The account of device, on the second API process."""
    return await connect_device(deployment.second_api_url, device.account)


@pytest.fixture
async def guest_device(deployment, connect_device):
    """Another account, on the second API process."""
    return await connect_device(deployment.second_api_url)


@pytest.fixture
async def paying_device(device, session):
    """device, with 20 credits and no image allowance, so that an image costs 1 credit."""
    user = await session.get_one(User, UUID(device.account["user"]["id"]))
    resets_at = datetime.now(UTC) + timedelta(days=1)
    allowance = GenAllowance(user_id=user.id, kind=GenJobKind.IMAGE, remaining_count=0, resets_at=resets_at)
    await insert_row(session, allowance)
    await create_credit_purchase(session, user, 20)
    return device


@pytest.fixture
async def blocked_job_id(deployment, paying_device):
    """A paid image job whose worker awaits model_server.is_responsive."""
    deployment.model_server.is_responsive.clear()
    job_id = await submit_gen_job(paying_device.http, confirmedCreditCost=1)
    await wait_until(lambda: deployment.model_server.open_image_request_count > 0, TIMEOUT_SECONDS)
    return job_id


@pytest.fixture
async def blocked_reply(deployment, device):
    """An open chat request of device, whose reply awaits model_server.is_responsive after its first sentence."""
    deployment.model_server.is_responsive.clear()
    path = await device.create_chat()
    request = build_message_request("Hello")
    response_task = asyncio.create_task(device.http.post(path, json=request))
    await device.wait_for_event("text_progress")
    yield SimpleNamespace(path=path, request=request, response_task=response_task)
    response_task.cancel()
    await asyncio.gather(response_task, return_exceptions=True)
