"""The ProseMirror document of a story. The node and mark types match the schema in frontend/editor."""

import re
from collections.abc import Iterator, Mapping
from typing import Annotated, Any, Literal, NotRequired

from pydantic import AfterValidator, BeforeValidator, Field

# Pydantic rejects typing.TypedDict before Python 3.12.
from typing_extensions import TypedDict

MAX_STORY_LENGTH = 100_000
MAX_STORY_NODE_COUNT = 20_000
MAX_STORY_DEPTH = 20

_UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def _replace_unstorable_characters(value: object) -> object:
    """Replace NUL and lone surrogates with U+FFFD, which keeps every ProseMirror position valid."""
    return _UNSTORABLE_CHARACTER_PATTERN.sub("\ufffd", value) if isinstance(value, str) else value


# One pasted character that PostgreSQL cannot store must not block every later autosave.
ReplaceUnstorableCharacters = BeforeValidator(_replace_unstorable_characters)


class StoryMark(TypedDict):
    type: Literal["bold", "italic", "underline"]


class StoryText(TypedDict):
    type: Literal["text"]
    text: Annotated[str, Field(min_length=1, max_length=MAX_STORY_LENGTH), ReplaceUnstorableCharacters]
    marks: NotRequired[Annotated[list[StoryMark], Field(max_length=3)]]


class StoryHardBreak(TypedDict):
    type: Literal["hardBreak"]
    marks: NotRequired[Annotated[list[StoryMark], Field(max_length=3)]]


StoryInline = Annotated[StoryText | StoryHardBreak, Field(discriminator="type")]


class StoryParagraph(TypedDict):
    type: Literal["paragraph"]
    content: NotRequired[list[StoryInline]]


class StoryHeadingAttributes(TypedDict):
    level: Annotated[int, Field(ge=1, le=6)]


class StoryHeading(TypedDict):
    type: Literal["heading"]
    attrs: StoryHeadingAttributes
    content: NotRequired[list[StoryInline]]


class StoryBlockquote(TypedDict):
    type: Literal["blockquote"]
    content: "StoryBlocks"


class StoryListItem(TypedDict):
    type: Literal["listItem"]
    content: "StoryBlocks"


class StoryBulletList(TypedDict):
    type: Literal["bulletList"]
    content: Annotated[list[StoryListItem], Field(min_length=1)]


StoryBlock = Annotated[StoryParagraph | StoryHeading | StoryBlockquote | StoryBulletList, Field(discriminator="type")]
StoryBlocks = Annotated[list[StoryBlock], Field(min_length=1)]


class StoryDocument(TypedDict):
    type: Literal["doc"]
    content: StoryBlocks


def build_empty_document() -> StoryDocument:
    return {"type": "doc", "content": [{"type": "paragraph"}]}


def extract_story_text(document: Mapping[str, Any]) -> str:
    """Return the plain text of document, with a newline between text blocks and for each hard break."""
    text_blocks = (node for node, _ in _walk_nodes(document) if node["type"] in ("paragraph", "heading"))
    return "\n".join("".join(child.get("text", "\n") for child in node.get("content", ())) for node in text_blocks)


def _walk_nodes(node: Mapping[str, Any], depth: int = 0) -> Iterator[tuple[Mapping[str, Any], int]]:
    yield node, depth
    for child in node.get("content", ()):
        yield from _walk_nodes(child, depth + 1)


def _validate_document_limits(document: StoryDocument) -> StoryDocument:
    node_depths = [depth for _, depth in _walk_nodes(document)]
    if max(node_depths) > MAX_STORY_DEPTH:
        raise ValueError(f"must have a nesting depth of at most {MAX_STORY_DEPTH}")
    if len(node_depths) > MAX_STORY_NODE_COUNT:
        raise ValueError(f"must have at most {MAX_STORY_NODE_COUNT} nodes")
    if len(extract_story_text(document)) > MAX_STORY_LENGTH:
        raise ValueError(f"must have at most {MAX_STORY_LENGTH} characters")
    return document


# JSON Schema has no keywords for these limits, so the editor reads them from an OpenAPI extension.
_LIMITS_EXTENSION = Field(
    json_schema_extra={
        "x-limits": {"maxLength": MAX_STORY_LENGTH, "maxNodeCount": MAX_STORY_NODE_COUNT, "maxDepth": MAX_STORY_DEPTH}
    }
)

BoundedStoryDocument = Annotated[StoryDocument, _LIMITS_EXTENSION, AfterValidator(_validate_document_limits)]
