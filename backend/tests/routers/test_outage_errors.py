import asyncpg
import sqlalchemy.exc
from sqlalchemy import event


async def test_statement_during_postgresql_shutdown_returns_503(app, client):
    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute")
    def raise_shutdown_error(*_):
        driver_error = asyncpg.InternalClientError("cannot switch to state 12; another operation (2) is in progress")
        raise sqlalchemy.exc.InternalError(None, None, driver_error)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
