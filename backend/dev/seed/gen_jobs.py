from dev.seed.context import SeedContext


async def seed_gen_jobs(context: SeedContext) -> None:
    pass
