from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from app.models.cards import Card, CardTemplate
from app.models.posts import PostKind
from app.models.users import User
from app.schemas.cards import CardFields
from app.services.community.post_publishing import publish_post
from dev.seed.artwork import store_artwork
from dev.seed.context import SeedContext


@dataclass(frozen=True)
class CardSeed:
    oc_name: str
    template: CardTemplate
    # A file name under artwork/characters.
    artwork_name: str
    subtitle: str
    quote: str
    is_published: bool = True


CARD_SEEDS = [
    CardSeed("Mira", CardTemplate.HOLO, "mira-space", "Star singer", "Every star is a song I haven’t sung."),
    CardSeed("Pip", CardTemplate.PHOTOCARD, "pip-sakura", "Spring special", "I saved you the last strawberry."),
    CardSeed("Juno", CardTemplate.PROFILE, "juno-city", "Harbour courier", "Last one to the pier buys the snacks!"),
    CardSeed("Ash", CardTemplate.TICKET, "ash-stage", "One night only", "I wrote this one for me.", is_published=False),
    CardSeed("Corvin", CardTemplate.PROFILE, "ash-cafe", "Lantern keeper", "The toll is one true story. I can wait."),
    CardSeed("Comet", CardTemplate.HOLO, "pip-stage", "Live from Saturn", "Your request is only 80 minutes away."),
    CardSeed("Ember", CardTemplate.TICKET, "juno-stage", "Wildfire Tour", "Sing so the back row hears you."),
    CardSeed("Ember", CardTemplate.PHOTOCARD, "juno-sakura", "Day off", "Even a fire needs a slow morning."),
]


async def seed_cards(context: SeedContext) -> None:
    session, integrations = context.session, context.integrations
    for index, seed in enumerate(CARD_SEEDS):
        oc = context.ocs_by_name[seed.oc_name]
        owner = await session.get_one(User, oc.owner_id)
        image = await store_artwork(context, owner, f"characters/{seed.artwork_name}.webp", is_ai_generated=True)
        card = Card(
            id=uuid4(),
            owner_id=owner.id,
            client_request_id=uuid4(),
            oc_id=oc.id,
            template=seed.template,
            media_id=image.id,
            fields=CardFields(title=oc.name, subtitle=seed.subtitle, quote=seed.quote, traits=oc.traits).model_dump(),
            created_at=integrations.clock.get_time() - timedelta(days=7, hours=index),
        )
        if seed.is_published:
            card.published_post_id = (await publish_post(session, integrations, owner, PostKind.CARD, card.id)).id
        session.add(card)
