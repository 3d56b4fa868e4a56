"""Builds each kind of Notification, to pass to add_notification."""

from uuid import UUID

from app.models.gen_jobs import GenJob, GenJobStatus
from app.models.notifications import Notification, NotificationKind
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.party import PartyRoom
from app.models.posts import Comment
from app.schemas.posts import PostResponse


def build_proactive_notification(oc: Oc, message: OcMessage) -> Notification:
    return Notification(
        user_id=oc.owner_id,
        kind=NotificationKind.PROACTIVE_MESSAGE,
        target_id=oc.id,
        oc_message_id=message.id,
        subject=oc.name,
        # A notification cannot display *actions* in italics.
        preview_text=message.body.replace("*", ""),
        media_id=oc.image_media_id,
    )


def build_comment_notification(post_author_id: UUID, post: PostResponse, comment: Comment) -> Notification:
    return Notification(
        user_id=post_author_id,
        kind=NotificationKind.COMMENT,
        target_id=post.id,
        actor_user_id=comment.user_id,
        comment_id=comment.id,
        subject=post.kind,
        preview_text=comment.body,
        media_id=post.media[0].id if post.media else None,
    )


def build_follow_notification(followee_id: UUID, follower_id: UUID) -> Notification:
    return Notification(
        user_id=followee_id, kind=NotificationKind.FOLLOW, target_id=follower_id, actor_user_id=follower_id
    )


def build_gen_job_notification(job: GenJob) -> Notification:
    has_succeeded = job.status is GenJobStatus.SUCCEEDED
    return Notification(
        user_id=job.user_id,
        kind=NotificationKind.GEN_JOB_SUCCEEDED if has_succeeded else NotificationKind.GEN_JOB_FAILED,
        target_id=job.id,
        subject=job.kind,
        preview_text=job.prompt,
        media_id=job.result_media_ids[0] if has_succeeded else None,
    )


def build_room_removal_notification(member_id: UUID, room: PartyRoom) -> Notification:
    return Notification(user_id=member_id, kind=NotificationKind.ROOM_REMOVAL, target_id=room.id, subject=room.name)
