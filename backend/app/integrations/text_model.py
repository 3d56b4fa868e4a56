from typing import Protocol


class TextModel(Protocol):
    pass
