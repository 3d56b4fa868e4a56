from datetime import UTC, datetime

from app.db.pagination import DEFAULT_PAGE_SIZE
from tests.factories.media import create_image_media
from tests.factories.oc_messages import build_oc_message, create_chat_history
from tests.factories.ocs import create_oc

PAST_TIME = datetime(2026, 1, 1, tzinfo=UTC)


async def list_ocs(client):
    return (await client.get("/oc")).json()["items"]


async def test_list_ocs_returns_only_own_ocs(client, session, user, other_user):
    await create_oc(session, user, name="Mira")
    await create_oc(session, other_user, name="Juno", visibility="public")

    assert [oc["name"] for oc in await list_ocs(client)] == ["Mira"]


async def test_list_ocs_orders_by_last_activity(client, session, user):
    await create_oc(session, user, name="Recent")
    await create_oc(session, user, name="Idle", last_activity_at=PAST_TIME)

    assert [oc["name"] for oc in await list_ocs(client)] == ["Recent", "Idle"]


async def test_list_ocs_includes_the_last_message(client, session, user):
    oc = await create_oc(session, user)
    await create_chat_history(session, oc, [build_oc_message("First"), build_oc_message("Last", proactive=True)])

    [item] = await list_ocs(client)

    assert (item["lastMessage"]["body"], item["lastMessage"]["proactive"]) == ("Last", True)


async def test_list_ocs_counts_unread_messages_per_oc(client, session, user):
    oc = await create_oc(session, user, name="Mira")
    await create_oc(session, user, name="Juno")
    for read_at in (PAST_TIME, None, None):
        await create_chat_history(session, oc, [build_oc_message("Hi", read_at=read_at)])

    assert {item["name"]: item["unreadCount"] for item in await list_ocs(client)} == {"Mira": 2, "Juno": 0}


async def test_list_ocs_uses_the_first_reference_without_a_main_image(client, session, integrations, user):
    image_ids = [(await create_image_media(session, integrations, user)).id for _ in range(2)]
    await create_oc(session, user, reference_media_ids=image_ids)

    [item] = await list_ocs(client)

    assert item["image"]["id"] == str(image_ids[0])


async def test_list_ocs_continues_from_the_cursor(client, session, user):
    ocs = [await create_oc(session, user) for _ in range(DEFAULT_PAGE_SIZE + 1)]
    first_page = (await client.get("/oc")).json()

    second_page = (await client.get("/oc", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["id"] for item in second_page["items"]] == [str(ocs[0].id)]


async def test_list_ocs_executes_one_statement_after_authentication(client, session, user, sql_statements):
    for _ in range(3):
        await create_chat_history(session, await create_oc(session, user), [build_oc_message("Hi")])

    await list_ocs(client)

    assert len(sql_statements) == 2


async def test_get_oc_unread_count_sums_the_own_ocs(client, session, user, other_user):
    for owner in (user, user, other_user):
        await create_chat_history(session, await create_oc(session, owner), [build_oc_message("Hi", read_at=None)])

    assert (await client.get("/oc/unread-count")).json() == {"unreadCount": 2}
