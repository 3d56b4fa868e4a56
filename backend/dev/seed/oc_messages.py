from dev.seed.context import SeedContext


async def seed_oc_messages(context: SeedContext) -> None:
    pass
