from tests.factories.media import build_video_bytes


class FakeVideoModel:
    """Returns content, or a placeholder video if that is not set."""

    def __init__(self):
        self.content = None

    async def generate_video(self, model_input):
        return self.content or build_video_bytes()
