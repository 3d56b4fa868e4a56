from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.users import User
from dev.seed.accounts import seed_accounts
from dev.seed.avatars import seed_avatars
from dev.seed.cards import seed_cards
from dev.seed.context import SeedContext
from dev.seed.fanfics import seed_fanfics
from dev.seed.gen_jobs import seed_gen_jobs
from dev.seed.idols import seed_idols
from dev.seed.notifications import seed_notifications
from dev.seed.oc_messages import seed_oc_messages
from dev.seed.ocs import seed_ocs
from dev.seed.party_rooms import seed_party_rooms
from dev.seed.posts import seed_posts
from dev.seed.reports import seed_reports

SEED_STEPS = [
    seed_accounts,
    seed_avatars,
    seed_idols,
    seed_ocs,
    seed_oc_messages,
    seed_gen_jobs,
    seed_cards,
    seed_fanfics,
    seed_posts,
    seed_party_rooms,
    seed_notifications,
    seed_reports,
]


async def seed_empty_database(session: AsyncSession, integrations: Integrations) -> None:
    """Run SEED_STEPS in one transaction, unless the database already has a user."""
    if await session.scalar(select(User.id).limit(1)):
        return
    context = SeedContext(session, integrations)
    for seed_step in SEED_STEPS:
        await seed_step(context)
        await session.flush()
    await session.commit()
