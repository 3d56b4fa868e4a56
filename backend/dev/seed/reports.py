from datetime import timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from app.db.base import Entity
from app.models.gen_jobs import GenJob
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.posts import Comment, Post, PostKind
from app.models.reports import ReportCategory, ReportTargetType
from app.models.users import User
from app.schemas.reports import ReportRequest
from app.services.trust.reports import upsert_open_report
from dev.seed.context import SeedContext

EntityT = TypeVar("EntityT", bound=Entity)

REPORT_INTERVAL = timedelta(minutes=35)

# (reporter's handle, target type, category, reason), newest first
REPORTS = [
    ("mochi", ReportTargetType.COMMENT, ReportCategory.SPAM, ""),
    ("rue", ReportTargetType.POST, ReportCategory.STOLEN_WORK, "I think I saw this pose in someone else's piece."),
    ("tavi", ReportTargetType.USER, ReportCategory.SPAM, "They keep asking people for their sign-in codes."),
    ("kiki", ReportTargetType.OC_MESSAGE, ReportCategory.OTHER, "This doesn't sound like him at all."),
    ("inkwell", ReportTargetType.OC, ReportCategory.STOLEN_WORK, "Very close to a character from a webcomic."),
    ("kiki", ReportTargetType.GEN_RESULT, ReportCategory.OTHER, "It ignored half of my prompt."),
    ("rue", ReportTargetType.COMMENT, ReportCategory.PERSONAL_INFORMATION, ""),
]


async def seed_reports(context: SeedContext) -> None:
    target_ids_by_type = await _create_targets(context)
    for index, (handle, target_type, category, reason) in enumerate(REPORTS, start=1):
        request = ReportRequest(
            target_type=target_type, target_id=target_ids_by_type[target_type], category=category, reason=reason
        )
        reporter = context.users_by_handle[handle]
        report = await upsert_open_report(context.session, context.integrations, reporter, request)
        report.created_at -= index * REPORT_INTERVAL


async def _create_targets(context: SeedContext) -> dict[ReportTargetType, UUID]:
    post = await _get_oldest_row(context, Post, Post.kind == PostKind.FAN_ART)
    job = await _get_oldest_row(context, GenJob, GenJob.user_id == context.users_by_handle["kiki"].id)
    reply = await _get_oldest_row(
        context, OcMessage, OcMessage.oc_id == context.ocs_by_name["Ash"].id, OcMessage.sender == OcMessageSender.OC
    )
    comment = await _create_spam_comment(context, post)
    return {
        ReportTargetType.POST: post.id,
        ReportTargetType.COMMENT: comment.id,
        ReportTargetType.USER: comment.user_id,
        ReportTargetType.OC: context.ocs_by_name["Corvin"].id,
        ReportTargetType.OC_MESSAGE: reply.id,
        ReportTargetType.GEN_RESULT: job.result_media_ids[0],
    }


async def _create_spam_comment(context: SeedContext, post: Post) -> Comment:
    author = User(
        auth_subject="spammer@example.com",
        handle="free_tickets",
        display_name="FREE TICKETS",
        bio="Front row seats for every show. Limited time only!!!",
        is_profile_complete=True,
    )
    context.session.add(author)
    await context.session.flush()
    comment = Comment(
        post_id=post.id,
        user_id=author.id,
        client_request_id=uuid4(),
        body="You WON front row tickets!!! Reply with your sign-in code to claim them",
    )
    post.comment_count += 1
    context.session.add(comment)
    await context.session.flush()
    return comment


async def _get_oldest_row(context: SeedContext, model: type[EntityT], *conditions: ColumnElement[bool]) -> EntityT:
    return (await context.session.scalars(select(model).where(*conditions).order_by(model.created_at).limit(1))).one()
