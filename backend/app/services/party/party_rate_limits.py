from limits import RateLimitItemPerMinute

from app.integrations.container import Integrations
from app.models.users import User


async def enforce_event_limit(integrations: Integrations, user: User, event_name: str) -> None:
    """Each event_name has its own counter, which all rooms of user share."""
    limit = RateLimitItemPerMinute(integrations.settings.party_events_per_minute)
    await integrations.rate_limiter.enforce_limit(limit, f"party_{event_name}", user.id)
