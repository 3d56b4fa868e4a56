from dev.seed.context import SeedContext


async def seed_ocs(context: SeedContext) -> None:
    pass
