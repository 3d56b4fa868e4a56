from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations
from app.schemas.policy import PolicyResponse
from app.services.accounts.account_deletion import DELETION_GRACE_PERIOD

router = APIRouter(tags=["policy"])


@router.get("/policy")
async def get_policy(integrations: AppIntegrations) -> PolicyResponse:
    """Requires no token, because the sign-in screen links to the community rules."""
    return PolicyResponse(
        contact_email=integrations.settings.contact_email, deletion_grace_days=DELETION_GRACE_PERIOD.days
    )
