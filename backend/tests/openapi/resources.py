from pydantic.alias_generators import to_camel

from app.models.posts import PostKind
from app.schemas.reports import ReportRequest
from app.services.trust.reports import create_report
from tests.factories.cards import create_card
from tests.factories.fanfics import create_snapshot
from tests.factories.gen_jobs import create_gen_job
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media
from tests.factories.oc_messages import build_oc_message, build_user_message, create_chat_history
from tests.factories.ocs import create_oc
from tests.factories.party import create_party_message, create_room
from tests.factories.posts import create_comment, create_post
from tests.factories.reports import build_report_request, create_report_targets
from tests.factories.users import create_user


async def create_resources(session, integrations, user, path):
    """Create one row of each kind that user can access, and return the ids by parameter and body field name."""
    member = await create_user(session)
    media = await create_image_media(session, integrations, user)
    idol = await create_idol(session)
    oc = await create_oc(session, user)
    user_message = build_user_message("Hello")
    reply = build_oc_message("Hi", client_request_id=user_message.client_request_id, versions=["Hi", "Hey"])
    await create_chat_history(session, oc, [user_message, reply])
    room = await create_room(session, user, [member])
    room_message = await create_party_message(session, room, member)
    post = await create_post(session, user)
    snapshot = await create_snapshot(session, user)
    await create_post(session, user, kind=PostKind.FANFIC, ref_id=snapshot.id)
    report_targets = await create_report_targets(session, integrations, user, member)
    report_request = ReportRequest(**build_report_request("post", report_targets["post"]))
    ids = {
        "card_id": (await create_card(session, user, media)).id,
        "comment_id": (await create_comment(session, post, user)).id,
        "fanfic_id": snapshot.fanfic_id,
        "idol_id": idol.id,
        "invite_code": room.invite_code,
        "job_id": (await create_gen_job(session, user)).id,
        "main_media_id": media.id,
        "avatar_media_id": media.id,
        "media_id": media.id,
        "media_ids": media.id,
        "message_id": room_message.id if path.startswith("/rooms") else reply.id,
        "oc_id": oc.id,
        "post_id": post.id,
        "reference_media_ids": media.id,
        "replaces_message_id": user_message.id,
        "report_id": (await create_report(session, integrations, user, report_request)).id,
        "room_id": room.id,
        "snapshot_id": snapshot.id,
        "tags": idol.id,
        "user_id": member.id,
        **{f"{target_type}_target_id": row.id for target_type, row in report_targets.items()},
    }
    return ids | {to_camel(name): row_id for name, row_id in ids.items()}
