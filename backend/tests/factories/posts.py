from uuid import uuid4

from app.models.posts import Comment, Post, PostKind
from tests.factories.rows import insert_row


async def create_post(session, author, **overrides):
    return await insert_row(session, Post(**{"author_user_id": author.id, "kind": PostKind.FAN_ART} | overrides))


async def create_idol_post(session, idol, **overrides):
    defaults = {"idol_id": idol.id, "kind": PostKind.IDOL_POST, "caption": "Thank you for tonight!"}
    return await insert_row(session, Post(**defaults | overrides))


async def create_comment(session, post, author, **overrides):
    post.comment_count += 1
    defaults = {"post_id": post.id, "user_id": author.id, "client_request_id": uuid4(), "body": "Lovely colours"}
    return await insert_row(session, Comment(**defaults | overrides))
