"""Captures the content of each ReportTargetType.

A target must be public or addressed to the reporter. Blocks are ignored, so that an author cannot prevent a report by
blocking the reporter; only moderators receive the captured content.
"""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.blocks import Block
from app.models.cards import Card
from app.models.fanfics import FanficSnapshot
from app.models.gen_jobs import GenJob
from app.models.idols import Idol
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import Oc, OcVisibility
from app.models.party import PartyBan, PartyMessage, PartyRoom
from app.models.posts import Comment, Post
from app.models.reports import ReportTargetType
from app.models.users import User
from app.schemas.cards import CardSummary
from app.schemas.reports import ReportSnapshot
from app.schemas.story_documents import extract_story_text
from app.services.community.post_access import IS_POST_PUBLIC
from app.services.party.party_access import is_room_joined


@dataclass(frozen=True)
class CapturedTarget:
    author_id: UUID | None
    snapshot: ReportSnapshot
    media_ids: Sequence[UUID | None] = ()


async def capture_target(
    session: AsyncSession, reporter: User, target_type: ReportTargetType, target_id: UUID
) -> CapturedTarget:
    target = await _CAPTURE_FUNCTIONS[target_type](session, reporter, target_id)
    if target is None:
        raise NotFoundError(f"The {target_type} with targetId", target_id)
    return target


async def _capture_post(session: AsyncSession, reporter: User, post_id: UUID) -> CapturedTarget | None:
    result = await session.execute(
        select(Post, Idol, Oc, Card, FanficSnapshot)
        .outerjoin(Idol, Idol.id == Post.idol_id)
        .outerjoin(Oc, Oc.id == Post.ref_id)
        .outerjoin(Card, Card.id == Post.ref_id)
        .outerjoin(FanficSnapshot, FanficSnapshot.id == Post.ref_id)
        .where(Post.id == post_id, IS_POST_PUBLIC)
    )
    if (row := result.one_or_none()) is None:
        return None
    post, idol, oc, card, story = row

    media_ids = post.media_ids
    if oc:
        snapshot, media_ids = _build_oc_snapshot(oc), oc.profile_media_ids
    elif card:
        snapshot, media_ids = ReportSnapshot(card=CardSummary.model_validate(card)), [card.media_id]
    elif story:
        tag_names = [tag["name"] for tag in story.tags]
        snapshot = ReportSnapshot(title=story.title, body=extract_story_text(story.body_json), tags=tag_names)
    else:
        snapshot = ReportSnapshot(title=idol.name if idol else "")
    snapshot.caption = post.caption
    snapshot.post_kind = post.kind
    return CapturedTarget(post.author_user_id, snapshot, media_ids)


async def _capture_comment(session: AsyncSession, reporter: User, comment_id: UUID) -> CapturedTarget | None:
    comment = await session.scalar(
        select(Comment).join(Post).where(Comment.id == comment_id, Comment.hidden_at.is_(None), IS_POST_PUBLIC)
    )
    return CapturedTarget(comment.user_id, ReportSnapshot(body=comment.body)) if comment else None


async def _capture_user(session: AsyncSession, reporter: User, user_id: UUID) -> CapturedTarget | None:
    user = await session.get(User, user_id)
    if user is None:
        return None
    snapshot = ReportSnapshot(title=user.display_name, handle=user.handle, body=user.bio)
    return CapturedTarget(user.id, snapshot, [user.avatar_media_id])


async def _capture_oc(session: AsyncSession, reporter: User, oc_id: UUID) -> CapturedTarget | None:
    oc = await session.scalar(
        select(Oc).where(Oc.id == oc_id, Oc.visibility == OcVisibility.PUBLIC, Oc.hidden_at.is_(None))
    )
    return CapturedTarget(oc.owner_id, _build_oc_snapshot(oc), oc.profile_media_ids) if oc else None


async def _capture_room(session: AsyncSession, reporter: User, room_id: UUID) -> CapturedTarget | None:
    is_accessible = or_(PartyRoom.is_public, is_room_joined(reporter.id))
    room = await session.scalar(
        select(PartyRoom).where(PartyRoom.id == room_id, PartyRoom.hidden_at.is_(None), is_accessible)
    )
    if room is None:
        return None
    return CapturedTarget(room.host_id, ReportSnapshot(title=room.name, body=room.topic, room_cover=room.cover))


async def _capture_room_message(session: AsyncSession, reporter: User, message_id: UUID) -> CapturedTarget | None:
    # A host who removes or blocks the reporter ends the membership, which must not prevent the report.
    is_accessible = or_(
        is_room_joined(reporter.id),
        exists().where(PartyBan.room_id == PartyRoom.id, PartyBan.user_id == reporter.id),
        exists().where(Block.user_id == PartyRoom.host_id, Block.blocked_id == reporter.id),
    )
    message = await session.scalar(
        select(PartyMessage)
        .join(PartyRoom)
        .where(PartyMessage.id == message_id, PartyMessage.hidden_at.is_(None), is_accessible)
    )
    if message is None:
        return None
    snapshot = ReportSnapshot(title=message.persona_name or "", body=message.body)
    return CapturedTarget(message.user_id, snapshot, [message.persona_media_id])


async def _capture_oc_message(session: AsyncSession, reporter: User, message_id: UUID) -> CapturedTarget | None:
    message = await session.scalar(
        select(OcMessage)
        .join(Oc)
        .where(OcMessage.id == message_id, OcMessage.sender == OcMessageSender.OC, Oc.owner_id == reporter.id)
    )
    # The chat is private, so the snapshot omits the OC and its owner.
    return CapturedTarget(None, ReportSnapshot(body=message.body)) if message else None


async def _capture_gen_result(session: AsyncSession, reporter: User, media_id: UUID) -> CapturedTarget | None:
    job = await session.scalar(
        select(GenJob).where(GenJob.user_id == reporter.id, GenJob.result_media_ids.contains([media_id]))
    )
    return CapturedTarget(None, ReportSnapshot(body=job.prompt), [media_id]) if job else None


def _build_oc_snapshot(oc: Oc) -> ReportSnapshot:
    paragraphs = filter(None, [oc.appearance, oc.backstory, oc.speaking_style, oc.greeting])
    return ReportSnapshot(title=oc.name, body="\n\n".join(paragraphs), tags=oc.traits)


_CAPTURE_FUNCTIONS: dict[ReportTargetType, Callable[[AsyncSession, User, UUID], Awaitable[CapturedTarget | None]]] = {
    ReportTargetType.POST: _capture_post,
    ReportTargetType.COMMENT: _capture_comment,
    ReportTargetType.USER: _capture_user,
    ReportTargetType.OC: _capture_oc,
    ReportTargetType.ROOM: _capture_room,
    ReportTargetType.ROOM_MESSAGE: _capture_room_message,
    ReportTargetType.OC_MESSAGE: _capture_oc_message,
    ReportTargetType.GEN_RESULT: _capture_gen_result,
}
