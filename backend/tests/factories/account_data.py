from datetime import UTC, datetime

from app.models.gen_jobs import GenAllowance, GenJobKind
from app.models.oc_messages import OcMessage, OcMessageSender, ProactiveDelivery
from app.models.party import PartyBan, PartyMember
from app.models.posts import Like
from app.models.sign_in_codes import SignInCode
from app.schemas.reports import ReportRequest
from app.services.trust.reports import create_report
from tests.factories.cards import create_card
from tests.factories.credit_ledger import create_credit_purchase
from tests.factories.fanfics import create_snapshot
from tests.factories.follows import create_idol_follow, create_user_follow
from tests.factories.gen_jobs import create_gen_job
from tests.factories.media import create_image_media
from tests.factories.notifications import send_notification
from tests.factories.ocs import create_oc
from tests.factories.party import create_party_message, create_room
from tests.factories.posts import create_comment, create_post
from tests.factories.reports import build_report_request
from tests.factories.rows import insert_row
from tests.factories.users import create_block


async def create_owned_rows(session, integrations, user):
    now = datetime.now(UTC)
    media = await create_image_media(session, integrations, user)
    user.avatar_media_id = media.id
    oc = await create_oc(session, user, main_media_id=media.id)
    await create_post(session, user, media_ids=[media.id])
    await create_card(session, user, media, oc_id=oc.id)
    await create_gen_job(session, user, [media], oc_id=oc.id)
    await create_snapshot(session, user)
    await create_credit_purchase(session, user, 20)
    await create_room(session, user)
    await insert_row(session, OcMessage(oc_id=oc.id, sender=OcMessageSender.OC, body="Hello"))
    await insert_row(session, ProactiveDelivery(user_id=user.id))
    await insert_row(session, GenAllowance(user_id=user.id, kind=GenJobKind.IMAGE, remaining_count=1, resets_at=now))
    await insert_row(session, SignInCode(email=user.auth_subject, code_hash="", expires_at=now))


async def create_interactions(session, user, idol, post, room):
    await create_idol_follow(session, user, idol)
    post.like_count += 1
    await insert_row(session, Like(post_id=post.id, user_id=user.id))
    await create_comment(session, post, user)
    await create_comment(session, post, user)
    await create_party_message(session, room, user)
    await insert_row(session, PartyMember(room_id=room.id, user_id=user.id))
    await insert_row(session, PartyBan(room_id=room.id, user_id=user.id))


async def create_mutual_relations(session, integrations, first_user, second_user):
    for actor, target in [(first_user, second_user), (second_user, first_user)]:
        await create_user_follow(session, actor, target)
        await send_notification(session, integrations, target, actor)
        await create_report(session, integrations, actor, ReportRequest(**build_report_request("user", target)))
    await create_block(session, first_user, second_user)
    await create_block(session, second_user, first_user)
