from typing import Protocol


class VideoModel(Protocol):
    pass
