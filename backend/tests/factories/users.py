from datetime import UTC, datetime, timedelta
from uuid import uuid4

from app.core.access_tokens import AccessTokenClaims
from app.models.blocks import Block
from app.models.users import User
from tests.factories.rows import insert_row


async def create_user(session, **overrides):
    handle = f"user_{uuid4().hex[:8]}"
    defaults = {
        "auth_subject": f"{handle}@example.com",
        "handle": handle,
        "display_name": "Test User",
        "is_profile_complete": True,
    }
    return await insert_row(session, User(**defaults | overrides))


async def create_block(session, blocker, blocked):
    return await insert_row(session, Block(user_id=blocker.id, blocked_id=blocked.id))


def build_access_token(integrations, user, lifetime=timedelta(hours=1)):
    claims = AccessTokenClaims(user.id, user.role, user.token_version, datetime.now(UTC) + lifetime)
    return integrations.access_token_codec.encode_token(claims)
