from collections.abc import AsyncGenerator
from typing import Protocol

from app.integrations.media_model_input import MediaModelInput


class ImageModel(Protocol):
    def generate_images(self, model_input: MediaModelInput, image_count: int) -> AsyncGenerator[bytes, None]:
        """Yield the unvalidated content of each image as it completes. Raises UnavailableError if the model fails."""
