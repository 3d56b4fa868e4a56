import asyncio

import pytest

from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import OcVisibility
from app.models.posts import PostKind
from tests.factories.cards import create_card
from tests.factories.fanfics import create_snapshot
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.party import create_room
from tests.factories.posts import create_idol_post, create_post
from tests.factories.reports import build_report_request, create_report
from tests.factories.rows import insert_row
from tests.factories.users import create_block, create_user


async def get_queued_report(moderator_client):
    [report] = (await moderator_client.get("/reports")).json()["items"]
    return report


@pytest.mark.parametrize(
    ("target_type", "field_name", "expected_text"),
    [
        ("post", "caption", "Post caption"),
        ("comment", "body", "Comment body"),
        ("user", "title", "Alex"),
        ("oc", "body", "OC backstory"),
        ("room", "body", "Room topic"),
        ("room_message", "body", "Message body"),
        ("oc_message", "body", "Reply body"),
        ("gen_result", "body", "Job prompt"),
    ],
)
async def test_snapshot_holds_the_text_of_the_target(
    client, moderator_client, report_targets, target_type, field_name, expected_text
):
    await create_report(client, target_type, report_targets[target_type])

    assert (await get_queued_report(moderator_client))["snapshot"][field_name] == expected_text


async def test_snapshot_of_a_card_post_holds_the_card(client, moderator_client, session, integrations, other_user):
    media = await create_image_media(session, integrations, other_user)
    card = await create_card(session, other_user, media)

    await create_report(client, "post", await create_post(session, other_user, kind=PostKind.CARD, ref_id=card.id))

    report = await get_queued_report(moderator_client)
    assert (report["snapshot"]["card"]["fields"]["title"], report["media"][0]["id"]) == ("Mira", str(media.id))


async def test_snapshot_of_a_fanfic_post_holds_the_whole_story(client, moderator_client, session, other_user):
    story_text = "She left. " * 500
    story = await create_snapshot(session, other_user, text=story_text)

    await create_report(client, "post", await create_post(session, other_user, kind=PostKind.FANFIC, ref_id=story.id))

    assert (await get_queued_report(moderator_client))["snapshot"]["body"] == story_text


async def test_snapshot_of_an_idol_post_names_the_idol(client, moderator_client, session):
    await create_report(client, "post", await create_idol_post(session, await create_idol(session, name="Aria")))

    assert (await get_queued_report(moderator_client))["snapshot"]["title"] == "Aria"


async def test_snapshot_of_an_oc_omits_its_memories(client, moderator_client, session, other_user):
    oc = await create_oc(session, other_user, visibility=OcVisibility.PUBLIC, memories=["Private memory"])

    await create_report(client, "oc", oc)

    assert "Private memory" not in str(await get_queued_report(moderator_client))


async def test_report_of_an_ai_reply_discloses_only_that_message(client, moderator_client, session, report_targets):
    reply = report_targets["oc_message"]
    await insert_row(session, OcMessage(oc_id=reply.oc_id, sender=OcMessageSender.USER, body="Private message"))

    await create_report(client, "oc_message", reply)

    report = await get_queued_report(moderator_client)
    assert (list(filter(None, report["snapshot"].values())), report["author"]) == (["Reply body"], None)


async def test_snapshot_survives_an_edit(client, other_client, moderator_client, other_user):
    await create_report(client, "user", other_user)

    await other_client.patch("/me", json={"displayName": "Renamed"})

    assert (await get_queued_report(moderator_client))["snapshot"]["title"] == "Alex"


async def test_simultaneous_reports_by_one_reporter_create_one_report(client, other_user):
    reports = await asyncio.gather(*(create_report(client, "user", other_user) for _ in range(5)))

    assert len({report["id"] for report in reports}) == 1


async def test_target_can_be_reported_again_after_a_dismissal(client, moderator_client, other_user):
    first_report = await create_report(client, "user", other_user)
    await moderator_client.post(f"/reports/{first_report['id']}/dismiss")

    second_report = await create_report(client, "user", other_user)

    assert second_report["id"] != first_report["id"]


async def test_block_by_the_author_does_not_prevent_a_report(client, session, user, other_user, report_targets):
    await create_block(session, other_user, user)

    response = await client.post("/reports", json=build_report_request("comment", report_targets["comment"]))

    assert response.status_code == 201


async def test_removal_from_a_room_does_not_prevent_a_report(client, other_client, user, report_targets):
    message = report_targets["room_message"]
    await other_client.delete(f"/rooms/{message.room_id}/members/{user.id}")

    response = await client.post("/reports", json=build_report_request("room_message", message))

    assert response.status_code == 201


async def test_block_by_the_host_does_not_prevent_a_report(client, other_client, user, report_targets):
    await other_client.post(f"/users/{user.id}/block")

    response = await client.post("/reports", json=build_report_request("room_message", report_targets["room_message"]))

    assert response.status_code == 201


@pytest.mark.parametrize("target_type", ["room_message", "oc_message", "gen_result"])
async def test_target_addressed_to_another_user_is_not_found(create_client, session, report_targets, target_type):
    unrelated_client = create_client(await create_user(session))
    request = build_report_request(target_type, report_targets[target_type])

    assert (await unrelated_client.post("/reports", json=request)).status_code == 404


async def test_private_oc_is_not_found(client, session, other_user):
    request = build_report_request("oc", await create_oc(session, other_user))

    assert (await client.post("/reports", json=request)).status_code == 404


async def test_private_room_is_not_found_for_a_non_member(client, session, other_user):
    request = build_report_request("room", await create_room(session, other_user, is_public=False))

    assert (await client.post("/reports", json=request)).status_code == 404


async def test_own_content_cannot_be_reported(other_client, report_targets):
    response = await other_client.post("/reports", json=build_report_request("post", report_targets["post"]))

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(("category", "expected_status"), [("spam", 201), ("other", 422)])
async def test_reason_is_required_only_for_the_category_other(client, other_user, category, expected_status):
    request = build_report_request("user", other_user, category=category, reason="  ")

    assert (await client.post("/reports", json=request)).status_code == expected_status
