from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import OcVisibility
from tests.factories.gen_jobs import create_gen_job
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.party import create_party_message, create_room
from tests.factories.posts import create_comment, create_post
from tests.factories.rows import insert_row


def build_report_request(target_type, row, **overrides):
    return {"targetType": target_type, "targetId": str(row.id), "reason": "Offensive"} | overrides


async def create_report(client, target_type, row, **overrides):
    response = await client.post("/reports", json=build_report_request(target_type, row, **overrides))
    return response.raise_for_status().json()


async def create_report_targets(session, integrations, reporter, author):
    post_media = await create_image_media(session, integrations, author)
    post = await create_post(session, author, caption="Post caption", media_ids=[post_media.id])
    room = await create_room(session, author, [reporter], topic="Room topic")
    reporter_oc = await create_oc(session, reporter)
    reply = OcMessage(oc_id=reporter_oc.id, sender=OcMessageSender.OC, body="Reply body")
    result_media = await create_image_media(session, integrations, reporter, is_ai_generated=True)
    await create_gen_job(session, reporter, [result_media], prompt="Job prompt")
    return {
        "post": post,
        "comment": await create_comment(session, post, author, body="Comment body"),
        "user": author,
        "oc": await create_oc(session, author, visibility=OcVisibility.PUBLIC, backstory="OC backstory"),
        "room": room,
        "room_message": await create_party_message(session, room, author, "Message body"),
        "oc_message": await insert_row(session, reply),
        "gen_result": result_media,
    }
