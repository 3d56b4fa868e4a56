import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

# Each key is a regular expression.
TemplatesByPattern = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class Script:
    """The str.format templates of ScriptedTextModel in one language."""

    sentence_separator: str

    actions_by_personality: TemplatesByPattern
    default_actions: Sequence[str]
    # These take precedence and include their action, because a playful one would not fit.
    supportive_replies_by_topic: TemplatesByPattern
    replies_by_topic: TemplatesByPattern
    # A message without a known topic gets a reaction and a question.
    reactions: Sequence[str]
    questions: Sequence[str]
    proactive_messages: Sequence[str]

    default_story_names: tuple[str, str]
    # For a story that stops in the middle of a sentence.
    sentence_completions: Sequence[str]
    story_openings: Sequence[str]
    events: Sequence[str]
    directed_events: Sequence[str]
    dialogues: Sequence[str]
    story_endings: Sequence[str]


def find_matching_templates(templates_by_pattern: TemplatesByPattern, text: str) -> Sequence[str]:
    """Return the templates of the first pattern that occurs in text, or none."""
    for pattern, templates in templates_by_pattern.items():
        if re.search(pattern, text, re.IGNORECASE):
            return templates
    return []
