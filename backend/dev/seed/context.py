from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.idols import Idol
from app.models.ocs import Oc
from app.models.users import User


@dataclass(frozen=True)
class SeedContext:
    """Passes the rows of each seed step to the later steps."""

    session: AsyncSession
    integrations: Integrations
    users_by_handle: dict[str, User] = field(default_factory=dict)
    ocs_by_name: dict[str, Oc] = field(default_factory=dict)
    idols_by_name: dict[str, Idol] = field(default_factory=dict)
