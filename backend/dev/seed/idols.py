from dev.seed.context import SeedContext


async def seed_idols(context: SeedContext) -> None:
    pass
