from app.models.ocs import Oc
from tests.factories.rows import insert_row


async def create_oc(session, owner, **overrides):
    return await insert_row(session, Oc(**{"owner_id": owner.id, "name": "Mira"} | overrides))
