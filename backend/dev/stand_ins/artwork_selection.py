"""Selects the character artwork that is closest to a prompt."""

import re
import zlib
from pathlib import Path

from app.integrations.media_model_input import MediaModelInput
from dev.settings import ARTWORK_DIRECTORY

HAIR_COLOR_PATTERNS_BY_CHARACTER = {
    "mira": r"\b(silver|lavender|white|gr[ae]y|purple|violet|lilac|platinum|blonde?)\b|[銀白紫金]",
    "juno": r"\b(red|crimson|scarlet|ginger|orange|auburn|copper|brown)\b|[赤茶]",
    "ash": r"\b(black|raven|navy|blue|teal|green)\b|[黒青緑]",
    "pip": r"\b(pink|rose|peach|magenta|strawberry)\b|ピンク|桃",
}
WORD_PATTERNS_BY_SCENE = {
    "stage": r"\b(stage|concert|sing|idol|debut|encore|spotlight|danc)|ステージ|ライブ",
    "cafe": r"\b(caf[eé]|coffee|tea\b|latte|bakery|barista|cake|parfait)|カフェ",
    "sakura": r"\b(sakura|blossom|spring|school|picnic|flower|petal)|桜|春",
    "snow": r"\b(snow|winter|aurora|scarf|christmas)|雪|冬",
    "beach": r"\b(beach|sea\b|ocean|summer|sunset|island)|海|夏",
    "space": r"\b(space|stars?\b|starry|planet|galaxy|moon|astronaut)|星|宇宙",
    "forest": r"\b(forest|woods|firefl|fantasy|fairy|camp)|森",
    "city": r"\b(city|street|neon|night|festival|outfit)|街|祭",
}
# Limits the colour search to the words before "hair", so that "red eyes, black hair" selects black.
HAIR_PHRASE_PATTERN = re.compile(r"(?:[\w-]+ ){1,3}(?:hair|buns?|bob|ponytail|braids?|curls)\b", re.IGNORECASE)


def select_artwork_paths(model_input: MediaModelInput, path_count: int) -> list[Path]:
    """Return path_count distinct scenes of one character, starting with the scenes that the prompt mentions."""
    description = model_input.oc_appearance or model_input.prompt
    hair_phrase = HAIR_PHRASE_PATTERN.search(description)
    [character, *_] = _rank_keys(HAIR_COLOR_PATTERNS_BY_CHARACTER, hair_phrase[0] if hair_phrase else description)
    scenes = _rank_keys(WORD_PATTERNS_BY_SCENE, model_input.prompt)[:path_count]
    return [ARTWORK_DIRECTORY / "characters" / f"{character}-{scene}.webp" for scene in scenes]


def _rank_keys(patterns_by_key: dict[str, str], text: str) -> list[str]:
    """Sort the keys by descending match count. A checksum of text breaks ties, so equal texts rank equally."""

    def get_score(key: str) -> tuple[int, int]:
        return len(re.findall(patterns_by_key[key], text, re.IGNORECASE)), zlib.crc32(f"{key}{text}".encode())

    return sorted(patterns_by_key, key=get_score, reverse=True)
