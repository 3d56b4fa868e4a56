from tests.polling import wait_until


async def test_hidden_ai_reply_leaves_its_chat(client, report_targets, hide_target):
    reply = report_targets["oc_message"]

    await hide_target("oc_message", reply)

    assert (await client.get(f"/oc/{reply.oc_id}/messages")).json()["items"] == []


async def test_hidden_result_leaves_its_job(client, report_targets, hide_target):
    await hide_target("gen_result", report_targets["gen_result"])

    [job] = (await client.get("/gen")).json()["items"]
    assert job["results"] == []


async def test_hidden_room_message_is_announced_to_the_members(integrations, user, report_targets, hide_target):
    await hide_target("room_message", report_targets["room_message"])

    [event] = integrations.event_publisher.get_payloads(user, "message_hidden")
    assert event.message_id == report_targets["room_message"].id


async def test_hidden_room_is_announced_to_its_members(integrations, user, report_targets, hide_target):
    await hide_target("room", report_targets["room"])

    [event] = integrations.event_publisher.get_payloads(user, "room_departure")
    assert event.room_id == report_targets["room"].id


async def test_suspended_user_is_refused(other_client, other_user, hide_target):
    await hide_target("user", other_user)

    response = await other_client.get("/feed")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_suspension_disconnects_the_sockets_of_the_user(connect_socket, other_user, hide_target):
    socket = await connect_socket(other_user)

    await hide_target("user", other_user)

    await wait_until(lambda: not socket.connected)
    assert not socket.connected


async def test_suspension_transfers_hosted_rooms(client, user, other_user, report_targets, hide_target):
    await hide_target("user", other_user)

    assert (await client.get(f"/rooms/{report_targets['room'].id}")).json()["hostId"] == str(user.id)
