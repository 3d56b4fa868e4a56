from uuid import uuid4

import pytest

from tests.factories.fanfics import create_fanfic
from tests.factories.idols import create_idol
from tests.factories.ocs import create_oc


@pytest.fixture
async def fanfic(session, user):
    return await create_fanfic(session, user, title="Encore")


async def continue_fanfic(client, fanfic, **overrides):
    request = {"clientRequestId": str(uuid4()), "precedingText": "She left. "} | overrides
    return await client.post(f"/fanfic/{fanfic.id}/continue", json=request)


async def test_continuation_returns_model_text(client, fanfic, integrations):
    integrations.text_model.chunks = ["Then it ", "rained."]

    response = await continue_fanfic(client, fanfic)

    assert response.json() == {"text": "Then it rained."}


async def test_continuation_does_not_modify_story(client, fanfic):
    story_before = (await client.get(f"/fanfic/{fanfic.id}")).json()

    await continue_fanfic(client, fanfic)

    assert (await client.get(f"/fanfic/{fanfic.id}")).json() == story_before


async def test_model_receives_title_untrimmed_text_and_one_line_instruction(client, fanfic, integrations):
    await continue_fanfic(client, fanfic, instruction=" Add a\nstorm ")

    [context] = integrations.text_model.story_contexts
    assert (context.title, context.preceding_text, context.instruction) == ("Encore", "She left. ", "Add a storm")


async def test_model_receives_short_profiles_of_tagged_characters(client, session, user, integrations):
    idol = await create_idol(session, name="Aria", bio="Lead vocalist")
    oc = await create_oc(session, user, traits=["shy", "kind"], backstory="b" * 2_000, memories=["private"])

    await continue_fanfic(client, await create_fanfic(session, user, tags=[idol.id, oc.id]))

    [context] = integrations.text_model.story_contexts
    assert [(character.name, character.description) for character in context.characters] == [
        ("Aria", "Lead vocalist"),
        ("Mira", f"shy, kind; {'b' * 160}"),
    ]


async def test_emoji_at_context_boundary_is_accepted(client, fanfic, integrations):
    preceding_text = "🎤" + "a" * 3_999

    await continue_fanfic(client, fanfic, precedingText=preceding_text)

    assert integrations.text_model.story_contexts[0].preceding_text == preceding_text


async def test_model_receives_last_4000_characters_of_longer_context(client, fanfic, integrations):
    await continue_fanfic(client, fanfic, precedingText="Omitted" + "a" * 4_000)

    assert integrations.text_model.story_contexts[0].preceding_text == "a" * 4_000


async def test_continuation_ends_at_last_sentence_within_800_characters(client, fanfic, integrations):
    sentences = [f"Sentence {index:02} has thirty chars. " for index in range(40)]
    integrations.text_model.chunks = sentences

    response = await continue_fanfic(client, fanfic)

    assert response.json()["text"] == "".join(sentences[:26]).strip()


@pytest.mark.parametrize(("instruction", "expected_status"), [("", 422), ("A rooftop at dawn", 200)])
async def test_empty_story_requires_instruction(client, fanfic, instruction, expected_status):
    response = await continue_fanfic(client, fanfic, precedingText=" \n", instruction=instruction)

    assert response.status_code == expected_status


async def test_unsafe_instruction_is_refused(client, fanfic, integrations):
    integrations.text_safety_filter.flag_substring("forbidden")

    response = await continue_fanfic(client, fanfic, instruction="forbidden")

    assert (response.status_code, response.json()["code"]) == (422, "ai_refused")


async def test_another_user_cannot_continue_story(other_client, fanfic):
    response = await continue_fanfic(other_client, fanfic)

    assert response.status_code == 404
