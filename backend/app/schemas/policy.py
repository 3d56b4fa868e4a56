from app.schemas.base import ApiModel


class PolicyResponse(ApiModel):
    contact_email: str
    # The number of days from a deletion request to the purge.
    deletion_grace_days: int
