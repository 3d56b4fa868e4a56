async def test_policy_requires_no_token(create_client, settings):
    response = await create_client().get("/policy")

    assert response.json() == {"contactEmail": settings.contact_email, "deletionGraceDays": 28}
