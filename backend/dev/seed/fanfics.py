from dev.seed.context import SeedContext


async def seed_fanfics(context: SeedContext) -> None:
    pass
