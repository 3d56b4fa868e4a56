from dev.seed.context import SeedContext


async def seed_reports(context: SeedContext) -> None:
    pass
