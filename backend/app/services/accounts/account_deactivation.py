"""The effects that a suspension and a deletion request have in common.

services.visibility hides the account's content, and services.accounts.authentication refuses its requests.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.services.generation.gen_job_transitions import cancel_active_gen_jobs
from app.services.party.party_departures import Departure, leave_all_rooms, publish_departures


async def end_account_activity(session: AsyncSession, integrations: Integrations, user_id: UUID) -> list[Departure]:
    """Cancel the jobs and room memberships of user_id. The caller commits, then calls publish_deactivation."""
    await cancel_active_gen_jobs(session, integrations, user_id)
    return await leave_all_rooms(session, user_id)


async def publish_deactivation(integrations: Integrations, user_id: UUID, departures: list[Departure]) -> None:
    await integrations.event_publisher.disconnect_user(user_id)
    await publish_departures(integrations, departures)
