from typing import Protocol


class ImageModel(Protocol):
    pass
