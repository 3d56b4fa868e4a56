from dev.seed.context import SeedContext


async def seed_cards(context: SeedContext) -> None:
    pass
