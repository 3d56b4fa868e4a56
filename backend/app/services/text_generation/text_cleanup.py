"""Turns raw model output into text that may be shown, wherever the chunk boundaries fall."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from app.integrations.text_model import ModelOutput
from app.services.text_generation.sentences import find_last_sentence_end

# Text without a sentence end becomes stable in steps of this many characters.
MAX_UNTERMINATED_LENGTH = 200

# A chat template may put the opening tag in the prompt, so everything before a closing tag is reasoning.
_REASONING_PATTERN = re.compile(r"\A.*</think>|<think>.*", re.DOTALL)
_END_OF_TURN_PATTERN = re.compile(r"<\|\w+\|>|<(?:start|end)_of_turn>|</s>|\[INST\]")
_PARTIAL_TAG_PATTERN = re.compile(r"[<\[][\w/|]{0,20}\Z")
_SEGMENT_START = r"(?:^|(?<=[.!?…*][ ])|(?<=[。！？]))"
_LABEL_DECORATION = r"[ \t*_#\[\]]{0,6}"
_SEGMENT_START_PATTERN = re.compile(_SEGMENT_START + _LABEL_DECORATION, re.MULTILINE)


@dataclass(frozen=True)
class CleanupRules:
    max_length: int
    # A label such as "Mira:" with one of own_names is removed; one with any of user_names ends the text.
    own_names: Sequence[str] = ()
    user_names: Sequence[str] = ()


class OutputBuffer:
    """Accumulates the chunks of one model response."""

    def __init__(self, rules: CleanupRules) -> None:
        self._rules = rules
        self._own_label_patterns = [_compile_label_pattern(name) for name in rules.own_names]
        self._end_patterns = [_END_OF_TURN_PATTERN, *map(_compile_label_pattern, rules.user_names)]
        self._raw_text = ""
        self._text = ""
        self._is_truncated = False
        # True once further chunks cannot change the final text.
        self.is_complete = False

    def append_output(self, output: ModelOutput) -> None:
        # PostgreSQL cannot store U+0000.
        self._raw_text += output.text.replace("\x00", "")
        answer = _REASONING_PATTERN.sub("", self._raw_text).lstrip()
        # The leading label is removed first, because the user and the OC may share a name.
        for pattern in self._own_label_patterns:
            if leading_label := pattern.match(answer):
                answer = answer[leading_label.end() :]

        end_indexes = [match.start() for pattern in self._end_patterns if (match := pattern.search(answer))]
        text = answer[: min(end_indexes, default=None)]
        for pattern in self._own_label_patterns:
            text = pattern.sub("", text)

        self._text = text[: self._rules.max_length]
        self._is_truncated = len(text.rstrip()) > self._rules.max_length or (output.is_truncated and not end_indexes)
        self.is_complete = self._is_truncated or bool(end_indexes)

    def has_prefix(self, prefix: str) -> bool:
        return self._text.startswith(prefix)

    def get_stable_text(self) -> str:
        """Return the whole sentences so far, without a suffix that may become a tag or a speaker label."""
        text = self._remove_partial_label(_PARTIAL_TAG_PATTERN.sub("", self._text))
        unterminated_length = len(text) - find_last_sentence_end(text)
        return text[: len(text) - unterminated_length % MAX_UNTERMINATED_LENGTH].rstrip()

    def get_final_text(self) -> str:
        """Return all the text. Truncated text ends at its last whole sentence, if it has one."""
        sentence_end = find_last_sentence_end(self._text)
        return self._text[:sentence_end] if self._is_truncated and sentence_end else self._text.rstrip()

    def _remove_partial_label(self, text: str) -> str:
        names = [name.casefold() for name in (*self._rules.own_names, *self._rules.user_names)]
        for segment_start in _SEGMENT_START_PATTERN.finditer(text):
            suffix = text[segment_start.end() :].rstrip(" *_]").casefold()
            if suffix and any(name.startswith(suffix) for name in names):
                return text[: segment_start.start()]
        return text


def _compile_label_pattern(name: str) -> re.Pattern[str]:
    """Match "name:", also as "**name:**" or "[name]:", at the start of a line or a sentence."""
    label = rf"{_LABEL_DECORATION}{re.escape(name)}{_LABEL_DECORATION}[:：](?:[*_]+(?=\s|\Z))?\s*"
    return re.compile(_SEGMENT_START + label, re.IGNORECASE | re.MULTILINE)
