async def test_health_needs_no_token(create_client):
    response = await create_client().get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unknown_route_returns_not_found_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
