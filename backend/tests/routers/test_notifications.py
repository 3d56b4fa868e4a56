from datetime import UTC, datetime

import pytest

from app.models.notifications import NotificationKind
from tests.factories.media import create_image_media
from tests.factories.notifications import send_notification
from tests.factories.users import create_block, create_user


async def get_notifications(client):
    return (await client.get("/notifications")).json()["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread")).json()["unreadCount"]


async def test_notify_event_carries_the_notification_and_the_unread_count(
    connect_socket, session, integrations, user, other_user
):
    await send_notification(session, integrations, user)
    socket = await connect_socket(user)

    await send_notification(session, integrations, user, actor=other_user)

    [event] = await socket.wait_for_payloads("notify")
    assert (event["notification"]["actor"]["handle"], event["unreadCount"]) == (other_user.handle, 2)


async def test_pages_list_every_notification_once_newest_first(client, session, integrations, user):
    notifications = [await send_notification(session, integrations, user) for _ in range(21)]

    first_page = (await client.get("/notifications")).json()
    second_page = (await client.get("/notifications", params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(notification.id) for notification in reversed(notifications)]


async def test_list_omits_notifications_of_other_users(client, session, integrations, other_user):
    await send_notification(session, integrations, other_user)

    assert await get_notifications(client) == []


@pytest.mark.parametrize(
    ("preference", "kind"),
    [
        ("notifyProactiveMessages", NotificationKind.PROACTIVE_MESSAGE),
        ("notifyRepliesAndFollows", NotificationKind.COMMENT),
        ("notifyRepliesAndFollows", NotificationKind.FOLLOW),
        ("notifyFinishedJobs", NotificationKind.GEN_JOB_SUCCEEDED),
        ("notifyFinishedJobs", NotificationKind.GEN_JOB_FAILED),
    ],
)
async def test_disabled_preference_suppresses_its_kind(client, session, integrations, user, preference, kind):
    await client.patch("/me", json={preference: False})

    await send_notification(session, integrations, user, kind=kind)

    assert await get_notifications(client) == []
    assert integrations.event_publisher.get_payloads(user, "notify") == []


async def test_own_action_sends_no_notification(session, integrations, user):
    assert await send_notification(session, integrations, user, actor=user) is None


async def test_blocked_actor_sends_no_notification(session, integrations, user, other_user):
    await create_block(session, user, other_user)

    assert await send_notification(session, integrations, user, actor=other_user) is None


async def test_account_scheduled_for_deletion_receives_no_notification(session, integrations):
    recipient = await create_user(session, deletion_requested_at=datetime.now(UTC))

    assert await send_notification(session, integrations, recipient) is None


async def test_block_by_the_actor_hides_earlier_notifications(client, session, integrations, user, other_user):
    await send_notification(session, integrations, user, actor=other_user)

    await create_block(session, other_user, user)

    assert (await get_notifications(client), await get_unread_count(client)) == ([], 0)


async def test_long_preview_text_is_truncated(client, session, integrations, user):
    await send_notification(session, integrations, user, preview_text="🎤" * 500)

    assert (await get_notifications(client))[0]["previewText"] == "🎤" * 200


async def test_read_without_target_marks_every_notification(client, session, integrations, user):
    await send_notification(session, integrations, user)
    await send_notification(session, integrations, user)

    response = await client.post("/notifications/read", json={})

    assert response.json() == {"unreadCount": 0}


async def test_read_with_target_marks_only_that_target(client, session, integrations, user):
    older_notification = await send_notification(session, integrations, user)
    await send_notification(session, integrations, user)

    await client.post("/notifications/read", json={"targetId": str(older_notification.target_id)})

    assert [item["isRead"] for item in await get_notifications(client)] == [False, True]


async def test_read_leaves_other_users_unread(client, other_client, session, integrations, other_user):
    await send_notification(session, integrations, other_user)

    await client.post("/notifications/read", json={})

    assert await get_unread_count(other_client) == 1


async def test_page_takes_a_fixed_number_of_statements(client, session, integrations, user, sql_statements):
    for _ in range(3):
        media = await create_image_media(session, integrations, user)
        await send_notification(session, integrations, user, actor=await create_user(session), media_id=media.id)
    sql_statements.clear()

    await client.get("/notifications")

    assert len(sql_statements) == 3


async def test_notification_reports_whether_the_recipient_follows_its_actor(
    client, session, integrations, user, other_user
):
    await send_notification(session, integrations, user, actor=await create_user(session))
    await send_notification(session, integrations, user, actor=other_user)

    await client.post(f"/users/{other_user.id}/follow")

    assert [item["isActorFollowed"] for item in await get_notifications(client)] == [True, False]
