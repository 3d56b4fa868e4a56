"""Requests that the generation tests share."""

from uuid import UUID, uuid4

from app.services.generation.gen_job_runner import run_gen_job


async def post_gen_job(client, **overrides):
    defaults = {"clientRequestId": str(uuid4()), "kind": "image", "prompt": "First snow", "style": "anime"}
    return await client.post("/gen", json=defaults | overrides)


async def submit_gen_job(client, **overrides):
    """Create a queued job and return its id."""
    response = await post_gen_job(client, **overrides)
    return UUID(response.raise_for_status().json()["id"])


async def run_on_worker(session_factory, integrations, job_id):
    async with session_factory() as session:
        await run_gen_job(session, integrations, job_id)


async def get_gen_job(client, job_id):
    return (await client.get(f"/gen/{job_id}")).json()


async def get_quota(client):
    return (await client.get("/gen/quota")).json()


async def get_remaining_count(client, kind="image"):
    return (await get_quota(client))[kind]["remainingCount"]
