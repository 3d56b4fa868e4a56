import socket

import asyncpg
import pytest
import sqlalchemy.exc
from sqlalchemy import event


async def test_statement_during_postgresql_shutdown_returns_503(app, client):
    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute")
    def raise_shutdown_error(*_):
        driver_error = asyncpg.InternalClientError("cannot switch to state 12; another operation (2) is in progress")
        raise sqlalchemy.exc.InternalError(None, None, driver_error)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "error",
    [
        OSError("Multiple exceptions: Connect call failed ('::1', 5432), Connect call failed ('127.0.0.1', 5432)"),
        socket.gaierror(socket.EAI_NONAME, "Name or service not known"),
        asyncpg.TooManyConnectionsError("too many clients already"),
    ],
    ids=["dual_stack_host", "dns", "connection_limit"],
)
async def test_failed_postgresql_connection_returns_503(app, client, error):
    @event.listens_for(app.state.engine.sync_engine, "do_connect")
    def raise_connection_error(*_):
        raise error

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
