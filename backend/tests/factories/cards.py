from uuid import uuid4

from app.models.cards import Card, CardTemplate
from tests.factories.rows import insert_row


async def create_card(session, owner, media, **overrides):
    defaults = {
        "owner_id": owner.id,
        "client_request_id": uuid4(),
        "template": CardTemplate.HOLO,
        "media_id": media.id,
        "fields": {"title": "Mira", "subtitle": "", "quote": "", "traits": []},
    }
    return await insert_row(session, Card(**defaults | overrides))
