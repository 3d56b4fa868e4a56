import zoneinfo
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from app.models.users import UserRole
from app.schemas.base import ApiModel, RequireVisibleCharacter, TrimmedText
from app.schemas.media import MediaResponse

_TIME_ZONE_NAMES = zoneinfo.available_timezones()


def _validate_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Asia/Tokyo")
    return name


class MeResponse(ApiModel):
    id: UUID
    handle: str
    display_name: str
    avatar: MediaResponse | None = None
    bio: str
    auth_subject: str
    role: UserRole
    time_zone: str
    is_profile_complete: bool
    notify_proactive_messages: bool
    notify_replies_and_follows: bool
    notify_finished_jobs: bool
    suspended_at: datetime | None
    deletion_requested_at: datetime | None


class MeUpdateRequest(ApiModel):
    """An omitted or null field keeps its value, except that a null avatarMediaId removes the avatar."""

    handle: (
        Annotated[
            str, StringConstraints(strip_whitespace=True, min_length=3, max_length=20, pattern=r"^[A-Za-z0-9_]+$")
        ]
        | None
    ) = None
    display_name: Annotated[TrimmedText, Field(min_length=1, max_length=40), RequireVisibleCharacter] | None = None
    bio: Annotated[TrimmedText, Field(max_length=300)] | None = None
    avatar_media_id: UUID | None = None
    time_zone: Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)] | None = None
    notify_proactive_messages: bool | None = None
    notify_replies_and_follows: bool | None = None
    notify_finished_jobs: bool | None = None
