import asyncio
from uuid import uuid4

import pytest

from app.models.posts import PostKind
from tests.factories.posts import create_post
from tests.factories.reports import create_report
from tests.factories.users import create_user


async def list_queue(moderator_client):
    return (await moderator_client.get("/reports")).json()["items"]


@pytest.fixture
async def second_reporter_client(create_client, session):
    return create_client(await create_user(session))


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/reports"), ("POST", "/reports/{id}/hide"), ("POST", "/reports/{id}/dismiss")]
)
async def test_queue_requires_the_moderator_role(client, method, path):
    response = await client.request(method, path.format(id=uuid4()))

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_queue_counts_the_open_reports_on_a_target(client, second_reporter_client, moderator_client, other_user):
    await create_report(client, "user", other_user)
    await create_report(second_reporter_client, "user", other_user)

    assert [report["openReportCount"] for report in await list_queue(moderator_client)] == [2, 2]


async def test_dismiss_closes_only_that_report(client, second_reporter_client, moderator_client, other_user):
    dismissed_report = await create_report(client, "user", other_user)
    open_report = await create_report(second_reporter_client, "user", other_user)

    await moderator_client.post(f"/reports/{dismissed_report['id']}/dismiss")

    assert [report["id"] for report in await list_queue(moderator_client)] == [open_report["id"]]


async def test_hide_closes_the_other_reports_on_the_target(
    second_reporter_client, moderator_client, report_targets, hide_target
):
    await create_report(second_reporter_client, "post", report_targets["post"])
    await create_report(second_reporter_client, "room", report_targets["room"])

    await hide_target("post", report_targets["post"])

    assert [report["targetType"] for report in await list_queue(moderator_client)] == ["room"]


async def test_hiding_an_oc_closes_the_reports_on_its_post(
    client, moderator_client, session, other_user, report_targets, hide_target
):
    post = await create_post(session, other_user, kind=PostKind.OC_SHARE, ref_id=report_targets["oc"].id)
    await create_report(client, "post", post)

    await hide_target("oc", report_targets["oc"])

    assert await list_queue(moderator_client) == []


async def test_closed_report_is_not_found(client, moderator_client, other_user):
    report = await create_report(client, "user", other_user)
    await moderator_client.post(f"/reports/{report['id']}/dismiss")

    assert (await moderator_client.post(f"/reports/{report['id']}/hide")).status_code == 404


async def test_moderator_cannot_dismiss_a_report_on_own_content(client, moderator_client, moderator):
    report = await create_report(client, "user", moderator)

    assert (await moderator_client.post(f"/reports/{report['id']}/dismiss")).status_code == 404


@pytest.mark.parametrize("target_type", ["post", "comment", "oc", "room", "room_message", "oc_message", "gen_result"])
async def test_hide_succeeds_after_the_target_is_deleted(
    client, moderator_client, session, report_targets, target_type
):
    report = await create_report(client, target_type, report_targets[target_type])
    await session.delete(report_targets[target_type])
    await session.commit()

    assert (await moderator_client.post(f"/reports/{report['id']}/hide")).status_code == 204


async def test_simultaneous_hides_decrement_comment_count_once(client, moderator_client, session, report_targets):
    report = await create_report(client, "comment", report_targets["comment"])

    await asyncio.gather(*(moderator_client.post(f"/reports/{report['id']}/hide") for _ in range(3)))

    await session.refresh(report_targets["post"])
    assert report_targets["post"].comment_count == 0


async def test_evidence_is_served_after_its_post_is_deleted(client, other_client, moderator_client, report_targets):
    await create_report(client, "post", report_targets["post"])
    (await other_client.delete(f"/posts/{report_targets['post'].id}")).raise_for_status()

    [report] = await list_queue(moderator_client)

    assert (await moderator_client.get(report["media"][0]["url"])).status_code == 200


async def test_evidence_is_not_served_after_its_report_is_closed(client, moderator_client, report_targets):
    await create_report(client, "post", report_targets["post"])
    [report] = await list_queue(moderator_client)

    await moderator_client.post(f"/reports/{report['id']}/hide")

    assert (await moderator_client.get(report["media"][0]["url"])).status_code == 404


async def test_ordinary_media_signature_does_not_authorize_evidence(client, report_targets):
    post = (await client.get(f"/posts/{report_targets['post'].id}")).json()
    await create_report(client, "post", report_targets["post"])

    assert (await client.get(f"{post['media'][0]['url']}&evidence=true")).status_code == 403


async def test_page_takes_a_fixed_number_of_statements(client, moderator_client, report_targets, sql_statements):
    for target_type, row in report_targets.items():
        await create_report(client, target_type, row)
    sql_statements.clear()

    await moderator_client.get("/reports")

    assert len(sql_statements) == 3
