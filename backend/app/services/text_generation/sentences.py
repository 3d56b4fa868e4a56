"""Sentence boundaries in model text."""

import re

_SENTENCE_END_PATTERN = re.compile(
    r"""
    (?<!\bMr)(?<!\bMrs)(?<!\bMs)(?<!\bDr)   # A title's period ends no sentence,
    (?!(?<=\d)\.\Z)                         # and a final "3." may continue as "3.5".
    [.!?…]+ ["'”’)*_]* (?=\s|\Z)
    | [。！？]+ [」』）”*]*
    | \S (?=[ \t\r]*\n)
    """,
    re.VERBOSE,
)


def find_last_sentence_end(text: str) -> int:
    """Return the index after the last whole sentence or line of text, or 0 if there is none."""
    return max((match.end() for match in _SENTENCE_END_PATTERN.finditer(text)), default=0)
