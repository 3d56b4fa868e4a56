"""The input that the image and video models share."""

import re
import secrets
from collections.abc import Sequence
from dataclasses import dataclass

from app.models.gen_jobs import GenJobStyle

STYLE_DESCRIPTIONS = {
    GenJobStyle.ANIME: "anime key visual, clean line art, vivid cel shading",
    GenJobStyle.PASTEL: "pastel illustration, soft light, low contrast",
    GenJobStyle.MANGA: "black-and-white manga, ink line art, screentone",
    GenJobStyle.RETRO: "1990s anime, warm faded colours, film grain",
}
CONTENT_RULES = "Suitable for all ages. Every character is fully clothed."
MAX_SEED = 2**31

# stable-diffusion.cpp reads parameter overrides from a tag, and LocalAI reads a negative prompt after a vertical bar.
_CONTROL_CHARACTER_PATTERN = re.compile(r"[<>|]")


@dataclass(frozen=True)
class ReferenceImage:
    content: bytes
    mime: str

    def build_multipart_file(self) -> tuple[str, bytes, str]:
        return f"reference.{self.mime.removeprefix('image/')}", self.content, self.mime


@dataclass(frozen=True)
class MediaModelInput:
    prompt: str
    style: GenJobStyle
    oc_appearance: str = ""
    reference_images: Sequence[ReferenceImage] = ()


def build_model_prompt(model_input: MediaModelInput) -> str:
    lines = [f"Scene: {model_input.prompt}"]
    if model_input.oc_appearance:
        lines.append(f"Character: {model_input.oc_appearance}")
    lines += [f"Style: {STYLE_DESCRIPTIONS[model_input.style]}", CONTENT_RULES]
    return _CONTROL_CHARACTER_PATTERN.sub(" ", "\n".join(lines))


def generate_seed() -> int:
    """Some servers default to a constant seed, which would make every result of a prompt identical."""
    return secrets.randbelow(MAX_SEED)
