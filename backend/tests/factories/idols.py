from uuid import uuid4

from app.models.idols import Idol
from tests.factories.rows import insert_row


async def create_idol(session, **overrides):
    defaults = {"name": f"Idol {uuid4().hex[:8]}", "signature_color": "#FF5FA8"}
    return await insert_row(session, Idol(**defaults | overrides))
