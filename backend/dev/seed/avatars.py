from dev.seed.artwork import store_artwork
from dev.seed.context import SeedContext

AVATAR_PATHS_BY_HANDLE = {
    "kiki": "fan-art/aria-1.webp",
    "mochi": "fan-art/nova-1.webp",
    "tavi": "fan-art/sol-1.webp",
    "inkwell": "fan-art/yuna-1.webp",
}


async def seed_avatars(context: SeedContext) -> None:
    for handle, relative_path in AVATAR_PATHS_BY_HANDLE.items():
        user = context.users_by_handle[handle]
        user.avatar_media_id = (await store_artwork(context, user, relative_path)).id
