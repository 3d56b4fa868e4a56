from dev.seed.context import SeedContext


async def seed_party_rooms(context: SeedContext) -> None:
    pass
