import json

import pytest

from tests.factories.fanfics import build_document, build_paragraph, create_fanfic
from tests.factories.idols import create_idol
from tests.factories.ocs import create_oc


def build_nested_quotes(quote_count):
    block = build_paragraph("Echo")
    for _ in range(quote_count):
        block = {"type": "blockquote", "content": [block]}
    return block


async def test_title_alone_creates_empty_story(client):
    response = await client.post("/fanfic", json={"title": "Encore"})

    assert response.status_code == 201
    assert response.json()["bodyJson"] == {"type": "doc", "content": [{"type": "paragraph"}]}


async def test_every_node_and_mark_type_round_trips(client):
    marks = [{"type": "bold"}, {"type": "italic"}, {"type": "underline"}]
    blocks = [
        {"type": "heading", "attrs": {"level": 2}, "content": [{"type": "text", "text": "One"}]},
        {"type": "paragraph", "content": [{"type": "text", "text": "Loud", "marks": marks}, {"type": "hardBreak"}]},
        {"type": "paragraph"},
        {"type": "blockquote", "content": [build_paragraph("Quoted")]},
        {"type": "bulletList", "content": [{"type": "listItem", "content": [build_paragraph("Item")]}]},
    ]
    created = await client.post("/fanfic", json={"title": "", "bodyJson": {"type": "doc", "content": blocks}})

    response = await client.get(f"/fanfic/{created.json()['id']}")

    assert response.json()["bodyJson"]["content"] == blocks


@pytest.mark.parametrize("text", ["  spaces  ", "</script><img src=x onerror=alert(1)>", "🎤" * 100_000], ids=len)
async def test_story_text_is_stored_verbatim(client, text):
    response = await client.post("/fanfic", json={"title": "", "bodyJson": build_document(text)})

    assert response.json()["bodyJson"] == build_document(text)


async def test_nul_and_lone_surrogate_are_replaced(client):
    content = json.dumps({"title": "\ud83c", "bodyJson": build_document("a\x00b\ud83c")})

    response = await client.post("/fanfic", content=content, headers={"Content-Type": "application/json"})

    assert (response.json()["title"], response.json()["bodyJson"]) == ("\ufffd", build_document("a\ufffdb\ufffd"))


@pytest.mark.parametrize(
    "block",
    [
        {"type": "image", "attrs": {"src": "x"}},
        {"type": "paragraph", "content": [{"type": "text", "text": "a", "marks": [{"type": "link"}]}]},
        {"type": "text", "text": "outside a paragraph"},
        {"type": "bulletList", "content": []},
    ],
)
async def test_block_outside_schema_is_rejected(client, block):
    response = await client.post("/fanfic", json={"title": "", "bodyJson": {"type": "doc", "content": [block]}})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("blocks", "expected_message"),
    [
        ([build_paragraph("a" * 50_000)] * 2, "bodyJson: must have at most 100000 characters"),
        ([{"type": "paragraph"}] * 20_000, "bodyJson: must have at most 20000 nodes"),
        ([build_nested_quotes(19)], "bodyJson: must have a nesting depth of at most 20"),
    ],
)
async def test_document_over_limit_is_rejected(client, blocks, expected_message):
    response = await client.post("/fanfic", json={"title": "", "bodyJson": {"type": "doc", "content": blocks}})

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


@pytest.mark.parametrize(("text", "expected_count"), [("“It’s over,” she said—twice. * * *", 5), ("彼女は笑った。", 6)])
async def test_word_count_follows_script(client, text, expected_count):
    response = await client.post("/fanfic", json={"title": "", "bodyJson": build_document(text)})

    assert response.json()["wordCount"] == expected_count


async def test_character_count_omits_line_breaks(client):
    response = await client.post("/fanfic", json={"title": "", "bodyJson": build_document("笑った。", "🎤 ok")})

    assert response.json()["characterCount"] == 8


async def test_tags_keep_request_order(client, session, user):
    oc, idol = await create_oc(session, user), await create_idol(session)

    response = await client.post("/fanfic", json={"title": "", "tags": [str(oc.id), str(idol.id)]})

    assert [(tag["kind"], tag["name"]) for tag in response.json()["tags"]] == [("oc", oc.name), ("idol", idol.name)]


async def test_oc_of_another_user_is_not_tagged(client, session, other_user):
    oc = await create_oc(session, other_user)

    response = await client.post("/fanfic", json={"title": "", "tags": [str(oc.id)]})

    assert response.json()["tags"] == []


async def test_library_lists_own_stories_by_last_edit(client, session, user, other_user):
    await create_fanfic(session, user, title="Older")
    await create_fanfic(session, user, title="Newer")
    await create_fanfic(session, other_user)

    response = await client.get("/fanfic")

    assert [item["title"] for item in response.json()["items"]] == ["Newer", "Older"]


async def test_library_statement_count_is_independent_of_story_count(client, session, user, sql_statements):
    for _ in range(10):
        await create_fanfic(session, user, tags=[(await create_oc(session, user)).id])
    sql_statements.clear()

    await client.get("/fanfic")

    # The user, the page, the idols and the OCs.
    assert len(sql_statements) == 4


async def test_deleted_story_is_not_found(client, session, user):
    fanfic = await create_fanfic(session, user)

    await client.delete(f"/fanfic/{fanfic.id}")

    assert (await client.get(f"/fanfic/{fanfic.id}")).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("DELETE", "/publication")])
async def test_story_of_another_user_is_not_found(other_client, session, user, method, suffix):
    fanfic = await create_fanfic(session, user)

    response = await other_client.request(method, f"/fanfic/{fanfic.id}{suffix}")

    assert response.status_code == 404
