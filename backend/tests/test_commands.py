import asyncio
from contextlib import nullcontext
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from app.commands import run_command
from app.models.media import Media
from tests.factories.idols import create_idol
from tests.factories.media import build_image_bytes
from tests.factories.users import create_user


@pytest.fixture
def execute_command(settings, integrations, session_factory):
    def execute_command(*command_line):
        return asyncio.to_thread(run_command, command_line, settings, lambda: nullcontext(integrations))

    return execute_command


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "image.png"
    path.write_bytes(build_image_bytes(size=(64, 64)))
    return str(path)


async def test_create_idol_adds_it_to_the_directory(execute_command, client, image_path):
    await execute_command("create-idol", "Aria", "--color", "#FF5FA8", "--avatar", image_path, "--banner", image_path)

    [idol] = (await client.get("/idols")).json()["items"]
    assert (idol["name"], idol["signatureColor"]) == ("Aria", "#FF5FA8")
    assert (idol["avatar"]["width"], idol["banner"]["width"]) == (64, 64)


async def test_create_idol_rejects_an_existing_name(execute_command, session):
    await create_idol(session, name="Aria")

    with pytest.raises(SystemExit, match="An idol named aria already exists"):
        await execute_command("create-idol", "aria", "--color", "#FF5FA8")


async def test_create_idol_names_the_invalid_argument(execute_command):
    with pytest.raises(SystemExit, match="color"):
        await execute_command("create-idol", "Aria", "--color", "pink")


async def test_update_idol_keeps_omitted_fields(execute_command, session):
    idol = await create_idol(session, name="Aria", bio="Centre stage")

    await execute_command("update-idol", "Aria", "--new-name", "Arianna")

    await session.refresh(idol)
    assert (idol.name, idol.bio) == ("Arianna", "Centre stage")


async def test_update_idol_releases_the_replaced_avatar(execute_command, session, image_path):
    await execute_command("create-idol", "Aria", "--color", "#FF5FA8", "--avatar", image_path)

    await execute_command("update-idol", "Aria", "--avatar", image_path)

    deletion_flags = await session.scalars(select(Media.deleted_at.is_not(None)).order_by(Media.created_at))
    assert deletion_flags.all() == [True, False]


async def test_set_role_applies_to_the_next_request(execute_command, client, user):
    await execute_command("set-role", user.auth_subject.upper(), "moderator")

    assert (await client.get("/me")).json()["role"] == "moderator"


async def test_set_role_names_an_unknown_email(execute_command):
    with pytest.raises(SystemExit, match=r"User nobody@example\.com was not found"):
        await execute_command("set-role", "nobody@example.com", "moderator")


async def test_lift_suspension_restores_access(execute_command, create_client, session):
    user = await create_user(session, suspended_at=datetime.now(UTC))

    await execute_command("lift-suspension", user.auth_subject)

    assert (await create_client(user).get("/idols")).status_code == 200


async def test_command_prints_its_result(execute_command, user, capsys):
    await execute_command("set-role", user.auth_subject, "moderator")

    assert capsys.readouterr().out == f"Set the role of @{user.handle} to moderator\n"
