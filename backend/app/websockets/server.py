"""The Socket.IO server: authenticates sockets and dispatches client events to their handlers."""

import asyncio
from typing import Any

import socketio
from pydantic import BaseModel, ValidationError
from starlette.datastructures import State

from app.core.access_tokens import AccessTokenClaims
from app.core.config import Settings
from app.core.errors import ApiError, UnauthenticatedError
from app.integrations.container import Integrations
from app.integrations.event_publisher import create_redis_manager, get_user_room_name
from app.schemas.base import ErrorResponse
from app.schemas.validation import build_validation_response
from app.services.accounts import authentication
from app.services.outages import OUTAGE_ERROR_TYPES, OUTAGE_RESPONSE
from app.websockets.party import EVENT_HANDLERS


class Handshake(BaseModel):
    token: str


class UserNamespace(socketio.AsyncNamespace):  # type: ignore[misc]  # python-socketio has no type annotations.
    def __init__(self, app_state: State) -> None:
        """app_state holds integrations and session_factory once the application's lifespan has started."""
        super().__init__("/")
        self._app_state = app_state
        self._claims_by_sid: dict[str, AccessTokenClaims] = {}
        self._expiry_tasks_by_sid: dict[str, asyncio.Task[None]] = {}

    @property
    def _integrations(self) -> Integrations:
        integrations: Integrations = self._app_state.integrations
        return integrations

    async def on_connect(self, sid: str, environ: dict[str, Any], auth: object = None) -> None:
        try:
            claims = await self._authenticate_handshake(auth)
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except OUTAGE_ERROR_TYPES as error:
            raise socketio.exceptions.ConnectionRefusedError(OUTAGE_RESPONSE.code) from error
        await self.enter_room(sid, get_user_room_name(claims.user_id))
        self._claims_by_sid[sid] = claims
        self._expiry_tasks_by_sid[sid] = asyncio.create_task(self._disconnect_at_expiry(sid, claims))

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self._claims_by_sid.pop(sid, None)
        if expiry_task := self._expiry_tasks_by_sid.pop(sid, None):
            expiry_task.cancel()

    async def trigger_event(self, event: str, sid: str, *args: Any) -> Any:
        if event in EVENT_HANDLERS:
            return await self._acknowledge_event(event, sid, *args[:1])
        # A client can emit an event named "disconnect", which must not cancel the expiry of its open socket.
        if sid in self._claims_by_sid and self.server.manager.is_connected(sid, self.namespace):
            return None
        return await super().trigger_event(event, sid, *args)

    async def _authenticate_handshake(self, auth: object) -> AccessTokenClaims:
        try:
            handshake = Handshake.model_validate(auth)
        except ValidationError as error:
            raise UnauthenticatedError("The handshake must hold auth.token") from error
        claims = self._integrations.access_token_codec.decode_token(handshake.token)
        async with self._app_state.session_factory() as session:
            authentication.require_active_account(await authentication.get_token_user(session, claims))
        return claims

    async def _disconnect_at_expiry(self, sid: str, claims: AccessTokenClaims) -> None:
        await asyncio.sleep((claims.expires_at - self._integrations.clock.get_time()).total_seconds())
        # on_disconnect cancels this task; the shield lets the disconnection complete.
        await asyncio.shield(self.disconnect(sid))

    async def _acknowledge_event(self, event_name: str, sid: str, payload: object = None) -> dict[str, Any]:
        """Run the handler of event_name and return {data} or {error: {status, code, message}}."""
        try:
            async with self._app_state.session_factory() as session:
                user = await authentication.get_token_user(session, self._claims_by_sid[sid])
                authentication.require_active_account(user)
                result = await EVENT_HANDLERS[event_name](session, self._integrations, user, payload)
        except ValidationError as error:
            return _build_error_acknowledgement(422, build_validation_response(error.errors()))
        except ApiError as error:
            return _build_error_acknowledgement(error.status_code, ErrorResponse.model_validate(error))
        except OUTAGE_ERROR_TYPES:
            return _build_error_acknowledgement(503, OUTAGE_RESPONSE)
        return {"data": result.model_dump(mode="json") if result else None}


def _build_error_acknowledgement(status_code: int, error: ErrorResponse) -> dict[str, Any]:
    return {"error": {"status": status_code, **error.model_dump(mode="json")}}


def create_socket_app(settings: Settings, app_state: State) -> socketio.ASGIApp:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_redis_manager(settings.redis_url, write_only=False),
        transports=["websocket"],
        # Sockets authenticate with a bearer token, not a cookie, so the Origin header grants nothing.
        cors_allowed_origins="*",
    )
    server.register_namespace(UserNamespace(app_state))
    return socketio.ASGIApp(server, socketio_path=None)
