"""The arguments of the operator's commands."""

from typing import Annotated

from pydantic import BaseModel, Field, FilePath

from app.models.users import UserRole
from app.schemas.auth import Email
from app.schemas.base import TrimmedText

IdolName = Annotated[TrimmedText, Field(min_length=1, max_length=40)]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class IdolArguments(BaseModel):
    """A field that is None keeps its value."""

    name: IdolName
    new_name: IdolName | None = None
    color: HexColor | None = None
    bio: Annotated[TrimmedText, Field(max_length=300)] | None = None
    avatar: FilePath | None = None
    banner: FilePath | None = None


class UserArguments(BaseModel):
    email: Email


class RoleArguments(UserArguments):
    role: UserRole
