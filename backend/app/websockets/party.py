"""Handlers of the client events in schemas.events.ClientEvents. Each validates its payload and calls one service."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.users import User
from app.schemas.base import ApiModel

EventHandler = Callable[[AsyncSession, Integrations, User, object], Awaitable[ApiModel | None]]

EVENT_HANDLERS: dict[str, EventHandler] = {}
