from dataclasses import replace

import pytest

from app.integrations.text_model import ModelOutput
from app.services.text_generation.text_cleanup import CleanupRules, OutputBuffer

RULES = CleanupRules(max_length=2000, own_names=["Mira"], user_names=["Sam", "User", "J. (Jay)", "さくら"])
# With a partial marker appended, it reaches the length at which text without a sentence end becomes stable.
LONG_CLAUSE = "a" * 197

CLEANUP_CASES = [
    ("Hi!\nSam: I agree", "Hi!"),
    ("Hi!\r\n\r\nsam : I agree. Yes.", "Hi!"),
    ("Hi!\n**Sam:** I agree.", "Hi!"),
    ("Hi!\n[Sam]: I agree.", "Hi!"),
    ("Hi!\n### User: I agree.", "Hi!"),
    ("Hi! Sam: I agree.", "Hi!"),
    ("*waves* Sam: I agree.", "*waves*"),
    ("Hi!\nJ. (Jay): I agree.", "Hi!"),
    ("やあ。さくら：うん。", "やあ。"),
    ("Hi!<|im_end|>\n<|im_start|>user\nYes.", "Hi!"),
    ("Hi! [INST] Yes.", "Hi!"),
    ("Mira: *waves* Hi!", "*waves* Hi!"),
    ("**Mira:** Hi!\nMira: Tea?", "Hi!\nTea?"),
    ("<think>plan</think>Hi", "Hi"),
    ("\n<think>A plan.\nSam: asks. More.</think>\n\nMira: Hi.", "Hi."),
    (f"{LONG_CLAUSE}<think>An unfinished plan.", LONG_CLAUSE),
    ("a\x00b", "ab"),
]
UNCHANGED_TEXTS = [
    "Morning, Sam. Tea?",
    "Hi!\nSam, is that you?",
    "Hi!\nSam",
    "Hi!\nSample: one.",
    "One question, Sam: tea or coffee?",
    "Mira is my name. I <3 tea, and 2 < 3 [really]",
    "안녕🎤\u2028b",
    "One.\n\nTwo.",
]
ALL_CASES = CLEANUP_CASES + [(text, text) for text in UNCHANGED_TEXTS]


def build_buffer(chunks, rules=RULES, is_truncated=False):
    buffer = OutputBuffer(rules)
    for chunk in chunks:
        buffer.append_output(ModelOutput(chunk, is_truncated))
    return buffer


@pytest.mark.parametrize(("raw_text", "expected_text"), ALL_CASES)
def test_final_text_is_the_same_for_every_chunk_boundary(raw_text, expected_text):
    buffers = [build_buffer([raw_text[:index], raw_text[index:]]) for index in range(len(raw_text))]

    assert {buffer.get_final_text() for buffer in buffers} == {expected_text}


@pytest.mark.parametrize(("raw_text", "expected_text"), ALL_CASES)
def test_stable_text_is_always_a_prefix_of_the_final_text(raw_text, expected_text):
    stable_texts = [build_buffer([raw_text[:length]]).get_stable_text() for length in range(len(raw_text) + 1)]

    assert [text for text in stable_texts if not expected_text.startswith(text)] == []


def test_reasoning_without_an_opening_tag_is_removed():
    assert build_buffer(["A plan.</th", "ink>Hi"]).get_final_text() == "Hi"


def test_leading_label_belongs_to_the_oc_when_the_user_shares_its_name():
    buffer = build_buffer(["Mira: Hi!\nMira: I agree."], replace(RULES, user_names=["Mira"]))

    assert buffer.get_final_text() == "Hi!"


@pytest.mark.parametrize(
    ("raw_text", "expected_text"),
    [
        ("No end yet", ""),
        ("One. Tw", "One."),
        ("彼女は笑った。そして", "彼女は笑った。"),
        ("a" * 199, ""),
        ("a" * 250, "a" * 200),
        ("One. " + "a" * 250, "One. " + "a" * 199),
    ],
)
def test_stable_text_ends_at_a_sentence_or_after_200_characters(raw_text, expected_text):
    assert build_buffer([raw_text]).get_stable_text() == expected_text


@pytest.mark.parametrize(
    ("raw_text", "expected_text"),
    [
        ("One. Two", "One."),
        ("One. Two?", "One. Two?"),
        ("“Go!” she sa", "“Go!”"),
        ("*She waves.* And th", "*She waves.*"),
        ("「行こう！」と彼女", "「行こう！」"),
        ("A whole line\nHalf a li", "A whole line"),
        ("Hi. It costs 3.5 cre", "Hi."),
        ("Hi. It costs 3.", "Hi."),
        ("Hi. I met Dr. Ha", "Hi."),
        ("no sentence end at al", "no sentence end at al"),
        ("One. Two *waves* Sam: I ag", "One. Two *waves*"),
    ],
)
def test_truncated_text_ends_at_its_last_whole_sentence(raw_text, expected_text):
    assert build_buffer([raw_text], is_truncated=True).get_final_text() == expected_text


@pytest.mark.parametrize(
    ("raw_text", "expected_text"),
    [("One. Three", "One. Three"), ("One. Eleven", "One."), ("🎤" * 11, "🎤" * 10)],
)
def test_final_text_never_exceeds_max_length(raw_text, expected_text):
    assert build_buffer([raw_text], CleanupRules(max_length=10)).get_final_text() == expected_text
