from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, ForbiddenError
from app.integrations.container import Integrations
from app.models.posts import Post, PostKind
from app.models.users import User, UserRole
from app.services.accounts.authentication import require_role
from app.services.community.cards import unpublish_card
from app.services.community.post_access import get_visible_post
from app.services.community.post_publishing import withdraw_post
from app.services.media.media_references import release_media
from app.services.oc.ocs import unpublish_oc


async def delete_post(session: AsyncSession, integrations: Integrations, user: User, post_id: UUID) -> None:
    """Delete fan art or an idol post. For the other kinds, unpublish the Oc, Card or Fanfic, which user keeps."""
    post = await get_visible_post(session, user, post_id)
    if post.kind is PostKind.IDOL_POST:
        require_role(user, UserRole.IDOL_OPERATOR)
    elif post.author_user_id != user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"Post {post_id} belongs to another user")

    if post.ref_id is None:
        await session.execute(delete(Post).where(Post.id == post_id))
        await release_media(session, integrations, post.media_ids)
        await session.commit()
    elif post.kind is PostKind.OC_SHARE:
        await unpublish_oc(session, integrations, user, post.ref_id)
    elif post.kind is PostKind.CARD:
        await unpublish_card(session, integrations, user, post.ref_id)
    else:
        await withdraw_post(session, post.ref_id)
        await session.commit()
