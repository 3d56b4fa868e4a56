from typing import Protocol

from app.integrations.media_model_input import MediaModelInput


class VideoModel(Protocol):
    async def generate_video(self, model_input: MediaModelInput) -> bytes:
        """Return the unvalidated content of an MP4 file. Raises UnavailableError if the model fails."""
