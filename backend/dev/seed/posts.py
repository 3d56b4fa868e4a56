from dev.seed.context import SeedContext


async def seed_posts(context: SeedContext) -> None:
    pass
