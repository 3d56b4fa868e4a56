from datetime import timedelta

from app.models.fanfics import Fanfic
from app.schemas.fanfics import FanficRequest
from app.schemas.story_documents import StoryBlock, StoryInline, StoryParagraph
from app.services.fanfic.fanfic_content import write_fanfic_content
from app.services.fanfic.fanfic_publishing import publish_snapshot
from app.services.fanfic.fanfic_tags import load_tags
from dev.seed.context import SeedContext
from dev.seed.fanfic_texts import SEED_STORIES


async def seed_fanfics(context: SeedContext) -> None:
    session, integrations = context.session, context.integrations
    characters_by_name = context.idols_by_name | context.ocs_by_name
    for index, story in enumerate(SEED_STORIES):
        author = context.users_by_handle[story.author_handle]
        content = FanficRequest(
            title=story.title,
            body_json={"type": "doc", "content": [_parse_block(block) for block in story.blocks]},
            tags=[characters_by_name[name].id for name in story.character_names],
        )
        fanfic = Fanfic(owner_id=author.id)
        write_fanfic_content(fanfic, content, integrations.clock.get_time() - timedelta(hours=2 + index * 19))
        session.add(fanfic)
        if story.is_published:
            tags_by_id = await load_tags(session, integrations, author.id, fanfic.tags)
            await publish_snapshot(session, integrations, author, fanfic, tags_by_id.values())


def _parse_block(markdown: str) -> StoryBlock:
    prefix, text = markdown[:2], markdown[2:]
    if prefix == "# ":
        return {"type": "heading", "attrs": {"level": 2}, "content": [{"type": "text", "text": text}]}
    if prefix == "> ":
        return {"type": "blockquote", "content": [_parse_paragraph(text)]}
    if prefix == "- ":
        paragraphs = map(_parse_paragraph, text.split("\n- "))
        return {"type": "bulletList", "content": [{"type": "listItem", "content": [item]} for item in paragraphs]}
    return _parse_paragraph(markdown)


def _parse_paragraph(markdown: str) -> StoryParagraph:
    content: list[StoryInline] = [
        {"type": "text", "text": text, "marks": [{"type": "italic"}]} if index % 2 else {"type": "text", "text": text}
        for index, text in enumerate(markdown.split("*"))
        if text
    ]
    return {"type": "paragraph", "content": content}
