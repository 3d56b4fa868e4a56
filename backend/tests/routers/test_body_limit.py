from app.routers.api import MAX_JSON_BODY_BYTES


async def test_oversized_json_body_returns_413(create_client):
    request = {"email": "fan@example.com", "padding": "x" * MAX_JSON_BODY_BYTES}

    response = await create_client().post("/auth/code", json=request)

    assert response.status_code == 413
