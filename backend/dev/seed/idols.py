from app.models.idols import Idol
from dev.seed.artwork import store_artwork
from dev.seed.context import SeedContext

# (name, signature color, bio)
IDOLS = [
    ("Aria", "#FF5FA8", "Centre stage, twin tails, zero chill. If you can see my penlight, I can see yours."),
    ("Ren", "#4DA3FF", "I write songs on the last train home. Quiet off stage, loud on it."),
    ("Sol", "#FFC53D", "Your daily dose of sunshine. Dance captain, snack captain, beach enthusiast."),
    ("Yuna", "#A98BFF", "Midnight ballads and too much tea. New single out on Friday."),
    ("Nova", "#4FE3C1", "Producer, synth collector and undefeated rhythm game champion."),
    ("Haru", "#FF7F66", "Youngest member, biggest appetite. Learning latte art between rehearsals."),
]


async def seed_idols(context: SeedContext) -> None:
    for name, signature_color, bio in IDOLS:
        avatar = await store_artwork(context, None, f"idols/{name.lower()}-avatar.webp")
        banner = await store_artwork(context, None, f"idols/{name.lower()}-banner.webp")
        idol = Idol(
            name=name, signature_color=signature_color, bio=bio, avatar_media_id=avatar.id, banner_media_id=banner.id
        )
        context.session.add(idol)
        context.idols_by_name[name] = idol
