import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.sign_in_codes import SignInCode
from tests.factories.users import build_access_token

EMAIL = "fan@example.com"


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def request_code(anonymous_client, integrations):
    async def request_code(email=EMAIL):
        await anonymous_client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", integrations.email_sender.emails[-1].body).group()

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post("/auth/verify", json={"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def build_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def test_first_sign_in_creates_account_with_incomplete_profile(request_code, verify_code, anonymous_client):
    verification = await verify_code(await request_code())

    response = await anonymous_client.get("/me", headers=build_headers(verification.json()["accessToken"]))

    assert (response.json()["authSubject"], response.json()["isProfileComplete"]) == (EMAIL, False)


async def test_sign_in_returns_existing_account(request_code, verify_code, user):
    response = await verify_code(await request_code(user.auth_subject), user.auth_subject)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("typed_email", [" Fan@Example.com ", "ｆａｎ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
async def test_email_is_normalized(request_code, verify_code, typed_email):
    response = await verify_code(await request_code(typed_email), EMAIL)

    assert response.json()["user"]["authSubject"] == EMAIL


async def test_code_request_does_not_reveal_whether_account_exists(anonymous_client, user):
    known = await anonymous_client.post("/auth/code", json={"email": user.auth_subject})
    unknown = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")


async def test_email_uses_requested_language(anonymous_client, integrations):
    await anonymous_client.post("/auth/code", json={"email": EMAIL, "language": "ja"})

    assert integrations.email_sender.emails[0].subject == "Penlightのログインコード"


async def test_malformed_email_error_names_the_field(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "fan.example.com"})

    assert response.json()["code"] == "validation_failed"
    assert response.json()["message"].startswith("email: ")


async def test_code_is_stored_hashed(request_code, session):
    await request_code()

    assert re.fullmatch(r"[0-9a-f]{64}", await session.scalar(select(SignInCode.code_hash)))


async def test_code_succeeds_once_under_concurrent_use(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 422)])
async def test_code_expires_after_ten_minutes(
    request_code, verify_code, integrations, elapsed_minutes, expected_status
):
    code = await request_code()
    integrations.clock.advance_time(timedelta(minutes=elapsed_minutes))

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("incorrect_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(request_code, verify_code, incorrect_attempt_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code(build_incorrect_code(code)) for _ in range(incorrect_attempt_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_code_requests_are_limited_per_address(anonymous_client, settings):
    settings.sign_in_codes_per_address_per_hour = 5

    responses = [await anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_code_requests_are_limited_per_ip(anonymous_client, settings):
    settings.sign_in_requests_per_ip_per_hour = 2

    responses = [
        await anonymous_client.post("/auth/code", json={"email": f"fan{index}@example.com"}) for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_renewed_token_has_full_lifetime(client, integrations):
    response = await client.post("/auth/renew")

    claims = integrations.access_token_codec.decode_token(response.json()["accessToken"])
    assert claims.expires_at > integrations.clock.get_time() + timedelta(days=29)


async def test_expired_token_returns_401(anonymous_client, integrations, user):
    access_token = build_access_token(integrations, user, lifetime=timedelta(seconds=-1))

    response = await anonymous_client.get("/me", headers=build_headers(access_token))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")
