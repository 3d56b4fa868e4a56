from dataclasses import dataclass
from typing import BinaryIO


@dataclass(frozen=True)
class ProcessedMedia:
    content: BinaryIO
    mime: str
    width: int
    height: int
    # WebP; for a video, the poster frame.
    thumbnail: bytes
    duration_sec: float | None = None
