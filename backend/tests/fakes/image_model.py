import asyncio

from tests.factories.media import build_image_bytes


class FakeImageModel:
    """Yields placeholder images. Clearing is_responsive blocks it until the event is set again."""

    def __init__(self):
        self.model_inputs = []
        # Consumed in order before the placeholders: bytes are yielded, and an exception is raised.
        self.scripted_outputs = []
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    async def generate_images(self, model_input, image_count):
        self.model_inputs.append(model_input)
        await self.is_responsive.wait()
        for _ in range(image_count):
            output = self.scripted_outputs.pop(0) if self.scripted_outputs else build_image_bytes()
            if isinstance(output, Exception):
                raise output
            yield output
