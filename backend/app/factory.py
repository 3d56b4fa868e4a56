from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.core.config import Settings
from app.db.session import create_database_engine, create_read_session_factory, create_session_factory
from app.integrations.container import IntegrationsFactory
from app.routers.api import api_router
from app.routers.errors import register_error_handlers
from app.websockets.server import create_socket_app


def create_app(settings: Settings, open_integrations: IntegrationsFactory) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size, max_overflow=0)
        app.state.engine = engine
        app.state.session_factory = create_session_factory(engine)
        app.state.read_session_factory = create_read_session_factory(engine)
        async with open_integrations() as integrations:
            app.state.integrations = integrations
            yield
        await engine.dispose()

    app = FastAPI(title="Penlight", lifespan=lifespan)
    register_error_handlers(app)
    app.include_router(api_router)
    app.mount("/socket.io", create_socket_app(settings, app.state))
    return app
