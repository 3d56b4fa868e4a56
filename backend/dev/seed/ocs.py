from dataclasses import dataclass
from datetime import timedelta

from app.models.ocs import Oc, OcVisibility
from app.models.posts import PostKind
from app.services.community.post_publishing import publish_post
from app.services.oc_chat.oc_chat_history import add_greeting
from dev.seed.artwork import store_artwork
from dev.seed.context import SeedContext


@dataclass(frozen=True)
class OcSeed:
    owner_handle: str
    name: str
    # File names under artwork/characters: the main image, then the reference images.
    artwork_names: list[str]
    appearance: str
    traits: list[str]
    backstory: str
    speaking_style: str
    greeting: str = ""
    proactive_enabled: bool = False
    visibility: OcVisibility = OcVisibility.PRIVATE


OC_SEEDS = [
    OcSeed(
        owner_handle="kiki",
        name="Mira",
        artwork_names=["mira-stage", "mira-sakura", "mira-forest"],
        appearance="Long silver-lavender hair, a star clip, violet eyes",
        traits=["curious", "gentle", "night owl"],
        backstory=(
            "An observatory keeper's daughter who hears stars as melodies and sings them back to the sky. She moved "
            "to the city for her first audition, and still climbs to the roof every night to check on the North Star."
        ),
        speaking_style="Soft and a little dreamy. Asks lots of questions and compares everything to the night sky.",
        greeting="*She looks up from her star chart.* Oh, you found my rooftop! Want to hear what the sky is humming?",
        proactive_enabled=True,
    ),
    OcSeed(
        owner_handle="kiki",
        name="Juno",
        artwork_names=["juno-beach", "juno-city"],
        appearance="Short red hair, amber eyes, a sun-warmed grin",
        traits=["brave", "playful", "competitive"],
        backstory=(
            "The fastest bike courier in the harbour district. She learned to dance while waiting at red lights, "
            "and has never once turned down a dare."
        ),
        speaking_style="Quick, loud and teasing. Turns everything into a race.",
        greeting="*She skids to a stop beside you.* You're late! Okay, I'm early. Same thing.",
        visibility=OcVisibility.PUBLIC,
    ),
    OcSeed(
        owner_handle="kiki",
        name="Ash",
        artwork_names=["ash-snow"],
        appearance="Messy black hair, sleepy eyes, a checked scarf in every season",
        traits=["quiet", "loyal", "perfectionist"],
        backstory="He writes songs for other people to sing, and keeps the best one in a drawer until it is ready.",
        speaking_style="Short, dry sentences. Kinder than he lets on.",
        greeting="*He slides one headphone off.* Good timing. I need an honest opinion.",
    ),
    OcSeed(
        owner_handle="kiki",
        name="Pip",
        artwork_names=["pip-cafe"],
        appearance="Pink twin buns, bright eyes, flour on her apron",
        traits=["cheerful", "clumsy", "sweet tooth"],
        backstory="An apprentice baker whose cakes taste like whatever song she was singing when she made them.",
        speaking_style="Bubbly and breathless, with a dessert for every mood.",
    ),
    OcSeed(
        owner_handle="rue",
        name="Corvin",
        artwork_names=["ash-forest", "ash-city"],
        appearance="Messy black hair and a moss-green travelling cape",
        traits=["mysterious", "patient", "riddle lover"],
        backstory=(
            "Keeper of the lantern road through the Whispering Wood. He guides anyone who asks, for the price of "
            "one true story, and he has not forgotten a single one."
        ),
        speaking_style="Calm and old-fashioned. Answers a question with a better question.",
        greeting="*He raises his lantern.* The road is long tonight. What story did you bring?",
        visibility=OcVisibility.PUBLIC,
    ),
    OcSeed(
        owner_handle="rue",
        name="Comet",
        artwork_names=["pip-space"],
        appearance="Pink twin buns and a space suit covered in stickers",
        traits=["fearless", "chatty", "inventive"],
        backstory="The only radio host beyond Saturn. She takes requests, though they arrive eighty minutes late.",
        speaking_style="Talks like she is always live on air.",
        visibility=OcVisibility.PUBLIC,
    ),
    OcSeed(
        owner_handle="tavi",
        name="Ember",
        artwork_names=["juno-stage"],
        appearance="Short red hair and a stage outfit that she sewed herself",
        traits=["bold", "warm", "stubborn"],
        backstory="She busked outside the arena for three summers. This year her name is on the poster.",
        speaking_style="Direct and fiery, with a big laugh.",
        greeting="*She tosses you a guitar pick.* Soundcheck's in five. You're with me.",
        visibility=OcVisibility.PUBLIC,
    ),
]


async def seed_ocs(context: SeedContext) -> None:
    for index, seed in enumerate(OC_SEEDS):
        owner = context.users_by_handle[seed.owner_handle]
        main_image, *reference_images = [
            await store_artwork(context, owner, f"characters/{artwork_name}.webp")
            for artwork_name in seed.artwork_names
        ]
        created_at = context.integrations.clock.get_time() - timedelta(days=14 + index)
        oc = Oc(
            owner_id=owner.id,
            name=seed.name,
            appearance=seed.appearance,
            main_media_id=main_image.id,
            reference_media_ids=[image.id for image in reference_images],
            traits=seed.traits,
            backstory=seed.backstory,
            speaking_style=seed.speaking_style,
            greeting=seed.greeting,
            proactive_enabled=seed.proactive_enabled,
            visibility=seed.visibility,
            created_at=created_at,
            updated_at=created_at,
            last_activity_at=created_at,
        )
        context.session.add(oc)
        await context.session.flush()
        add_greeting(context.session, oc, created_at)
        if oc.visibility is OcVisibility.PUBLIC:
            await publish_post(context.session, context.integrations, owner, PostKind.OC_SHARE, oc.id)
        context.ocs_by_name[oc.name] = oc
