from itertools import product

import pytest

from app.integrations.text_model import StoryCharacter
from app.integrations.text_prompts import build_continuation_prompt, build_proactive_prompt, build_reply_prompt
from tests.factories.oc_messages import build_chat_context, build_oc_message, build_story_context, build_user_message

CHAT_PROMPT_BUILDERS = [build_reply_prompt, build_proactive_prompt]


@pytest.mark.parametrize("build_prompt", CHAT_PROMPT_BUILDERS)
@pytest.mark.parametrize("message_count", range(5))
def test_roles_alternate_for_every_sequence_of_senders(build_prompt, message_count):
    for message_builders in product([build_user_message, build_oc_message], repeat=message_count):
        prompt = build_prompt(build_chat_context([build_message("Text") for build_message in message_builders]))

        roles = [message["role"] for message in prompt]
        assert roles == ["system", "user", *["assistant", "user"] * roles.count("assistant")]


def test_consecutive_oc_messages_are_merged():
    messages = [build_oc_message("Welcome!"), build_oc_message("Any news?"), build_user_message("Yes")]

    prompt = build_reply_prompt(build_chat_context(messages))

    assert prompt[2:] == [{"role": "assistant", "content": "Welcome!\n\nAny news?"}, {"role": "user", "content": "Yes"}]


@pytest.mark.parametrize("build_prompt", CHAT_PROMPT_BUILDERS)
def test_system_message_holds_the_profile_memories_user_name_and_local_time(build_prompt):
    texts_by_field = {"name": "{Mira}", "appearance": "Silver hair", "backstory": "A {star}", "speaking_style": "Soft"}

    system_message, *_ = build_prompt(build_chat_context(traits=["curious"], memories=["Likes tea"], **texts_by_field))

    expected_texts = [*texts_by_field.values(), "curious", "Likes tea", "Sam", "Friday, 2027-01-15 15:04"]
    assert [text for text in expected_texts if text not in system_message["content"]] == []


def test_continuation_prompt_holds_the_title_profiles_story_and_instruction():
    context = build_story_context(characters=[StoryCharacter("Aria", "A soprano")], instruction="Add rain")

    _, user_message = build_continuation_prompt(context)

    assert user_message == {
        "role": "user",
        "content": "Title:\nEncore\n\nCharacters:\n- Aria: A soprano\n\nStory so far:\nShe left.\n\n"
        "Direction from the author:\nAdd rain\n\nWrite the text that comes next.",
    }


def test_continuation_prompt_omits_empty_sections():
    _, user_message = build_continuation_prompt(build_story_context(title=""))

    assert user_message["content"] == "Story so far:\nShe left.\n\nWrite the text that comes next."
